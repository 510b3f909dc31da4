import { z } from 'zod';
import { roundNumber } from '../numbers/index.ts';
import { workoutPlanSchema, type Equipment } from '../records/index.ts';
import { listAvailableExercises } from './exerciseCatalog.ts';
import type { DraftExercise, PlanDraft } from './planDraft.ts';

export const PLAN_LIMITS = {
  days: { min: 2, max: 6 },
  exercises: { min: 3, max: 8 },
  sets: { min: 1, max: 6 },
  reps: { min: 1, max: 30 },
  targetWeightKg: { min: 0, max: 200 },
} as const;

const { days, exercises, sets, reps, targetWeightKg } = PLAN_LIMITS;

const exerciseOutlineSchema = z
  .object({
    exerciseId: z.string(),
    sets: z.int().min(sets.min).max(sets.max),
    repMin: z.int().min(reps.min),
    repMax: z.int().max(reps.max),
    targetWeightKg: z.number().min(targetWeightKg.min).max(targetWeightKg.max),
  })
  .refine(({ repMin, repMax }) => repMin <= repMax, 'Expected repMin to be at most repMax');

function createExerciseSchema(equipment: readonly Equipment[]): z.ZodType<DraftExercise> {
  const availableExercises = listAvailableExercises(equipment);
  return exerciseOutlineSchema.transform((outline, context) => {
    const exercise = availableExercises.find(({ id }) => id === outline.exerciseId);
    if (!exercise) {
      context.addIssue(`exerciseId "${outline.exerciseId}" is not an available exercise`);
      return z.NEVER;
    }
    const weightKg = exercise.isWeighted ? roundNumber(outline.targetWeightKg, 2) : 0;
    return { ...outline, name: exercise.name, targetWeightKg: weightKg };
  });
}

function hasUniqueExercises(dayExercises: DraftExercise[]): boolean {
  return new Set(dayExercises.map(({ exerciseId }) => exerciseId)).size === dayExercises.length;
}

/**
 * Returns the schema of a plan that a user with `equipment` can follow. Its output has the
 * catalog's exercise names, and 0 kg for each exercise that takes no weight.
 */
export function createPlanRulesSchema(equipment: readonly Equipment[]): z.ZodType<PlanDraft> {
  const daySchema = z.object({
    exercises: z
      .array(createExerciseSchema(equipment))
      .min(exercises.min)
      .max(exercises.max)
      .refine(hasUniqueExercises, 'Expected each exerciseId at most once a day'),
  });
  return workoutPlanSchema
    .pick({ name: true, weeks: true })
    .extend({ days: z.array(daySchema).min(days.min).max(days.max) });
}
