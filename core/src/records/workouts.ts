import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  localDateSchema,
  nameSchema,
  type SyncedRecord,
} from './fields.ts';

const PLAN_STATUSES = ['active', 'archived'] as const;

const REPS_MESSAGE = 'Enter a whole number of reps from 0 to 200.';

const repsSchema = z.int(REPS_MESSAGE).min(0, REPS_MESSAGE).max(200, REPS_MESSAGE);
const liftedWeightKgSchema = z.number().min(0).max(1000, 'Enter at most 1,000 kg (2,204 lb).');

export const workoutPlanSchema = z.object({
  name: nameSchema,
  createdAt: instantSchema,
  weeks: z.int().min(1).max(52),
  daysPerWeek: z.int().min(2).max(6),
  status: z.enum(PLAN_STATUSES),
});
export type WorkoutPlan = SyncedRecord<typeof workoutPlanSchema>;

export const plannedExerciseSchema = z.object({
  planId: idSchema,
  /** The workout day within each week, from 1. */
  day: z.int().min(1).max(6),
  /** The exercise's position in its day, from 0. */
  exerciseIndex: z.int().min(0).max(7),
  /** The id in the exercise catalog. */
  exerciseId: idSchema,
  name: nameSchema,
  sets: z.int().min(1).max(10),
  repMin: repsSchema,
  repMax: repsSchema,
  targetWeightKg: liftedWeightKgSchema,
});
export type PlannedExercise = SyncedRecord<typeof plannedExerciseSchema>;

export const setLogSchema = z.object({
  plannedExerciseId: idSchema,
  sessionDate: localDateSchema,
  setIndex: z.int().min(0).max(9),
  reps: repsSchema,
  weightKg: liftedWeightKgSchema,
});
export type SetLog = SyncedRecord<typeof setLogSchema>;
