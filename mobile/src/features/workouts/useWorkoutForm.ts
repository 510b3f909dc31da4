import {
  createWorkoutTextSchema,
  formatWorkoutTitle,
  hasWorkoutInput,
  listExerciseTargets,
  restoreWorkoutText,
  toWorkoutText,
  type ExerciseTarget,
  type LocalDate,
  type SetLog,
  type SetTextFormat,
  type WorkoutResult,
  type WorkoutText,
} from '@evenstep/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Database } from '../../services/databaseFiles/DatabaseFiles.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { useProfile, useSession } from '../session/index.ts';
import { useToday } from '../time/index.ts';
import { isSamePlanDay, useSaveWorkoutDraft, workoutDraftsSetting } from './useWorkoutDrafts.ts';
import { planDayQuery } from './workoutQueries.ts';
import type { WorkoutKey } from './workoutRoutes.ts';

interface WorkoutSnapshot {
  title: string;
  format: SetTextFormat;
  /** For a logged workout, the targets that applied on its date. */
  targets: ExerciseTarget[];
  editedLogs: SetLog[];
  occupiedDates: LocalDate[];
  defaultValues: WorkoutText;
}

function loadSnapshot(
  database: Database,
  key: WorkoutKey,
  format: SetTextFormat,
  today: LocalDate,
): WorkoutSnapshot {
  const { planId, day, sessionDate: editedDate } = key;
  const { exercises, setLogs } = planDayQuery.loadResult(database, planId, day);
  const editedLogs = setLogs.filter(({ sessionDate }) => sessionDate === editedDate);
  const targets = listExerciseTargets({
    exercises,
    setLogs: setLogs.filter(({ sessionDate }) => !editedDate || sessionDate < editedDate),
    unitSystem: format.unitSystem,
  });
  const text = toWorkoutText({ sessionDate: editedDate ?? today, targets, editedLogs, format });
  const draft = workoutDraftsSetting
    .loadResult(database)
    .find((candidate) => isSamePlanDay(candidate, key));
  return {
    title: formatWorkoutTitle(day, exercises),
    format,
    targets,
    editedLogs,
    occupiedDates: setLogs.map((log) => log.sessionDate).filter((date) => date !== editedDate),
    defaultValues: draft && !editedDate ? restoreWorkoutText(text, draft, format) : text,
  };
}

/** Reads the workout once, so that a sync cannot change the form. A new one is saved as a draft. */
export function useWorkoutForm(
  key: WorkoutKey,
): WorkoutSnapshot & { form: UseFormReturn<WorkoutText, unknown, WorkoutResult> } {
  const { database } = useSession();
  const { decimalSeparator } = useServices().locale;
  const { unitSystem } = useProfile();
  const today = useToday();
  const saveDraft = useSaveWorkoutDraft(key);
  const [snapshot] = useState(() =>
    loadSnapshot(database, key, { unitSystem, decimalSeparator }, today),
  );

  const { title, format, occupiedDates, defaultValues } = snapshot;
  // After a westward flight, a workout's own date can be later than today.
  const latestDate = defaultValues.sessionDate > today ? defaultValues.sessionDate : today;
  const form = useForm({
    defaultValues,
    resolver: zodResolver(createWorkoutTextSchema({ format, latestDate, occupiedDates })),
  });

  useEffect(() => {
    if (key.sessionDate) return;
    return form.subscribe({
      formState: { values: true },
      callback: ({ values: text }) =>
        saveDraft(hasWorkoutInput(text, format) ? { title, text, format } : null),
    });
  }, [form, key.sessionDate, saveDraft, title, format]);

  return { ...snapshot, form };
}
