import type { z } from 'zod';
import type { SyncedRecord } from './fields.ts';
import { foodItemSchema, mealSchema } from './food.ts';
import { profileSchema } from './profile.ts';
import {
  healthDailySchema,
  milestoneSchema,
  reportLogSchema,
  symptomSchema,
  weightEntrySchema,
} from './progress.ts';
import {
  doseLevelSchema,
  doseLogSchema,
  doseScheduleSchema,
  medicationSchema,
} from './treatment.ts';
import { plannedExerciseSchema, setLogSchema, workoutPlanSchema } from './workouts.ts';

/** Every record type of an account. Sync, export and account deletion iterate over this registry. */
export const RECORD_SCHEMAS = {
  profile: profileSchema,
  medication: medicationSchema,
  doseSchedule: doseScheduleSchema,
  doseLevel: doseLevelSchema,
  doseLog: doseLogSchema,
  weightEntry: weightEntrySchema,
  symptom: symptomSchema,
  meal: mealSchema,
  foodItem: foodItemSchema,
  workoutPlan: workoutPlanSchema,
  plannedExercise: plannedExerciseSchema,
  setLog: setLogSchema,
  healthDaily: healthDailySchema,
  milestone: milestoneSchema,
  reportLog: reportLogSchema,
};

export type RecordType = keyof typeof RECORD_SCHEMAS;

export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS) as RecordType[];

/** A record without `id` and `updatedAt`. */
export type RecordFields<Type extends RecordType> = z.output<(typeof RECORD_SCHEMAS)[Type]>;

export type RecordOfType<Type extends RecordType> = SyncedRecord<(typeof RECORD_SCHEMAS)[Type]>;

/** Every record of one account, by type. */
export type AccountRecords = { [Type in RecordType]: RecordOfType<Type>[] };
