import { z } from 'zod';
import type { LocalDate } from '../dates/index.ts';
import {
  FUTURE_LOG_MESSAGE,
  getSetLogId,
  localDateSchema,
  toDeleteWrite,
  toSaveWrite,
  type RecordFields,
  type RecordWrite,
  type SetLog,
} from '../records/index.ts';
import type { ExerciseTarget } from './exerciseTargets.ts';
import {
  convertSetText,
  createSetTextSchema,
  isSetDone,
  isSetWeightEdited,
  toSetText,
  type SetText,
  type SetTextFormat,
} from './setText.ts';

export interface WorkoutText {
  sessionDate: LocalDate;
  exercises: { plannedExerciseId: string; sets: SetText[] }[];
}

export interface WorkoutResult {
  sessionDate: LocalDate;
  /** Only the sets that are done. */
  sets: RecordFields<'setLog'>[];
}

/** Returns one row for each planned set: its log in `editedLogs`, or else the target weight. */
export function toWorkoutText(input: {
  sessionDate: LocalDate;
  targets: ExerciseTarget[];
  editedLogs: SetLog[];
  format: SetTextFormat;
}): WorkoutText {
  const { sessionDate, targets, editedLogs, format } = input;
  const exercises = targets.map(
    ({ plannedExercise: { id: plannedExerciseId, sets }, weightKg }) => ({
      plannedExerciseId,
      sets: Array.from({ length: sets }, (_, setIndex) => {
        const logId = getSetLogId({ plannedExerciseId, sessionDate, setIndex });
        const log = editedLogs.find(({ id }) => id === logId);
        return log
          ? toSetText(String(log.reps), log.weightKg, format)
          : toSetText('', weightKg, format);
      }),
    }),
  );
  return { sessionDate, exercises };
}

export function countWorkoutSets({ exercises }: Pick<WorkoutText, 'exercises'>): {
  doneCount: number;
  totalCount: number;
} {
  const sets = exercises.flatMap((exercise) => exercise.sets);
  return { doneCount: sets.filter(isSetDone).length, totalCount: sets.length };
}

export function countSkippedExercises({ exercises }: WorkoutText): number {
  return exercises.filter(({ sets }) => !sets.some(isSetDone)).length;
}

function hasSetInput(set: SetText, format: SetTextFormat): boolean {
  return isSetDone(set) || isSetWeightEdited(set, format);
}

export function hasWorkoutInput({ exercises }: WorkoutText, format: SetTextFormat): boolean {
  return exercises.some(({ sets }) => sets.some((set) => hasSetInput(set, format)));
}

/** Applies the rows that the user entered in `saved`. The other rows keep their current targets. */
export function restoreWorkoutText(
  defaults: WorkoutText,
  saved: { text: WorkoutText; format: SetTextFormat },
  format: SetTextFormat,
): WorkoutText {
  const exercises = defaults.exercises.map(({ plannedExerciseId, sets }) => {
    const savedExercise = saved.text.exercises.find(
      (exercise) => exercise.plannedExerciseId === plannedExerciseId,
    );
    const restoredSets = sets.map((set, setIndex) => {
      const savedSet = savedExercise?.sets[setIndex];
      return savedSet && hasSetInput(savedSet, saved.format)
        ? convertSetText(savedSet, saved.format, format)
        : set;
    });
    return { plannedExerciseId, sets: restoredSets };
  });
  const { sessionDate } = countWorkoutSets(saved.text).doneCount > 0 ? saved.text : defaults;
  return { sessionDate, exercises };
}

/** Returns the reps that one tap records: last time's, within the range, or `repMin` at a new weight. */
export function getDefaultReps(
  { plannedExercise, weightKg, lastSets }: ExerciseTarget,
  setIndex: number,
): number {
  const { repMin, repMax } = plannedExercise;
  const lastSet = lastSets.find((set) => set.setIndex === setIndex && set.weightKg >= weightKg);
  return Math.min(Math.max(lastSet?.reps ?? repMin, repMin), repMax);
}

export function createWorkoutTextSchema(options: {
  format: SetTextFormat;
  latestDate: LocalDate;
  /** The dates of the plan day's other workouts, whose set logs have the same ids. */
  occupiedDates: LocalDate[];
}): z.ZodType<WorkoutResult, WorkoutText> {
  return z
    .object({
      sessionDate: localDateSchema
        .refine((date) => date <= options.latestDate, FUTURE_LOG_MESSAGE)
        .refine(
          (date) => !options.occupiedDates.includes(date),
          'This workout is already logged on that date. Choose another date.',
        ),
      exercises: z.array(
        z.object({
          plannedExerciseId: z.string(),
          sets: z.array(createSetTextSchema(options.format)),
        }),
      ),
    })
    .transform(({ sessionDate, exercises }) => ({
      sessionDate,
      sets: exercises.flatMap(({ plannedExerciseId, sets }) =>
        sets.flatMap((set, setIndex) =>
          set ? { ...set, plannedExerciseId, sessionDate, setIndex } : [],
        ),
      ),
    }));
}

/** Saves `sets`, and deletes each of `editedLogs` that was cleared or moved to another date. */
export function createWorkoutWrites(
  sets: RecordFields<'setLog'>[],
  editedLogs: SetLog[],
): RecordWrite[] {
  const savedIds = new Set(sets.map(getSetLogId));
  return [
    ...editedLogs
      .filter(({ id }) => !savedIds.has(id))
      .map(({ id }) => toDeleteWrite('setLog', id)),
    ...sets.map((set) => toSaveWrite('setLog', { ...set, id: getSetLogId(set) })),
  ];
}
