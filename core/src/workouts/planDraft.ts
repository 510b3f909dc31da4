import { z } from 'zod';
import {
  FITNESS_LEVELS,
  plannedExerciseSchema,
  profileSchema,
  toSaveWrite,
  WORKOUT_LOCATIONS,
  workoutPlanSchema,
  type RecordWrite,
  type WorkoutPlan,
} from '../records/index.ts';

/** The body of `POST /ai/plan`, and the form that produces it. */
export const planRequestSchema = z.object({
  fitnessLevel: profileSchema.shape.fitnessLevel.pipe(
    z.enum(FITNESS_LEVELS, 'Choose your fitness level.'),
  ),
  location: profileSchema.shape.location.pipe(
    z.enum(WORKOUT_LOCATIONS, 'Choose where you work out.'),
  ),
  equipment: profileSchema.shape.equipment.unwrap(),
});
export type PlanRequest = z.output<typeof planRequestSchema>;

const draftExerciseSchema = plannedExerciseSchema.omit({
  planId: true,
  day: true,
  exerciseIndex: true,
});
export type DraftExercise = z.output<typeof draftExerciseSchema>;

/** A plan that is not stored yet: a beginner routine or the response of `POST /ai/plan`. */
export const planDraftSchema = workoutPlanSchema.pick({ name: true, weeks: true }).extend({
  days: z.array(z.object({ exercises: z.array(draftExerciseSchema) })),
});
export type PlanDraft = z.output<typeof planDraftSchema>;

export function createArchivePlanWrites(activePlans: WorkoutPlan[]): RecordWrite[] {
  return activePlans.map((plan) => toSaveWrite('workoutPlan', { ...plan, status: 'archived' }));
}

/** Stores `draft` as the active plan. `activePlans` are archived, and keep their set logs. */
export function createAcceptPlanWrites(input: {
  draft: PlanDraft;
  planId: string;
  activePlans: WorkoutPlan[];
  now: Date;
}): RecordWrite[] {
  const { draft, planId, activePlans, now } = input;
  return [
    ...createArchivePlanWrites(activePlans.filter(({ id }) => id !== planId)),
    toSaveWrite('workoutPlan', {
      id: planId,
      name: draft.name,
      createdAt: now.toISOString(),
      weeks: draft.weeks,
      daysPerWeek: draft.days.length,
      status: 'active',
    }),
    ...draft.days.flatMap(({ exercises }, dayIndex) =>
      exercises.map((exercise, exerciseIndex) =>
        toSaveWrite('plannedExercise', {
          ...exercise,
          id: `${planId}:${dayIndex + 1}:${exerciseIndex}`,
          planId,
          day: dayIndex + 1,
          exerciseIndex,
        }),
      ),
    ),
  ];
}
