import type { RecordType } from '@evenstep/core';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { instant } from '../db/columns.ts';
import { defineRecordTable, syncColumns } from './defineRecordTable.ts';

export const profileTable = defineRecordTable('profiles', {
  displayName: text(),
  birthYear: integer(),
  sex: text(),
  heightCm: doublePrecision(),
  startWeightKg: doublePrecision(),
  startWeightDate: date(),
  goalWeightKg: doublePrecision(),
  unitSystem: text().notNull(),
  fitnessLevel: text(),
  equipment: text().array(),
  location: text(),
  proteinTargetG: doublePrecision(),
  calorieTargetKcal: doublePrecision(),
  enabledSites: text().array().notNull(),
});

export const medicationTable = defineRecordTable('medications', {
  name: text().notNull(),
  productId: text(),
  form: text().notNull(),
  reminderTime: text().notNull(),
});

export const doseScheduleTable = defineRecordTable('dose_schedules', {
  medicationId: text().notNull(),
  scheduleType: text().notNull(),
  doseWeekdays: integer().array().notNull(),
  intervalDays: integer(),
  startDate: date().notNull(),
  endDate: date(),
  pauseReason: text(),
});

export const doseLevelTable = defineRecordTable('dose_levels', {
  medicationId: text().notNull(),
  amountMg: doublePrecision().notNull(),
  startDate: date().notNull(),
  changeReason: text(),
  note: text(),
});

export const doseLogTable = defineRecordTable('dose_logs', {
  medicationId: text().notNull(),
  takenAt: instant().notNull(),
  utcOffsetMinutes: integer().notNull(),
  amountMg: doublePrecision().notNull(),
  site: text(),
  note: text(),
});

export const weightEntryTable = defineRecordTable('weight_entries', {
  date: date().notNull(),
  weightKg: doublePrecision().notNull(),
  source: text().notNull(),
});

export const symptomTable = defineRecordTable('symptoms', {
  type: text().notNull(),
  customText: text(),
  severity: integer().notNull(),
  occurredAt: instant().notNull(),
  utcOffsetMinutes: integer().notNull(),
  note: text(),
});

export const mealTable = defineRecordTable('meals', {
  eatenAt: instant().notNull(),
  utcOffsetMinutes: integer().notNull(),
  method: text().notNull(),
  photoPath: text(),
});

export const foodItemTable = defineRecordTable('food_items', {
  mealId: text().notNull(),
  itemIndex: integer().notNull(),
  name: text().notNull(),
  grams: doublePrecision(),
  kcal: doublePrecision().notNull(),
  proteinG: doublePrecision().notNull(),
  carbsG: doublePrecision().notNull(),
  fatG: doublePrecision().notNull(),
  barcode: text(),
});

export const workoutPlanTable = defineRecordTable('workout_plans', {
  name: text().notNull(),
  createdAt: instant().notNull(),
  weeks: integer().notNull(),
  daysPerWeek: integer().notNull(),
  status: text().notNull(),
});

export const plannedExerciseTable = defineRecordTable('planned_exercises', {
  planId: text().notNull(),
  day: integer().notNull(),
  exerciseIndex: integer().notNull(),
  exerciseId: text().notNull(),
  name: text().notNull(),
  sets: integer().notNull(),
  repMin: integer().notNull(),
  repMax: integer().notNull(),
  targetWeightKg: doublePrecision().notNull(),
});

export const setLogTable = defineRecordTable('set_logs', {
  plannedExerciseId: text().notNull(),
  sessionDate: date().notNull(),
  setIndex: integer().notNull(),
  reps: integer().notNull(),
  weightKg: doublePrecision().notNull(),
});

export const healthDailyTable = defineRecordTable('health_dailies', {
  date: date().notNull(),
  steps: integer(),
  sleepMinutes: integer(),
  hrvMs: doublePrecision(),
  hrvMethod: text(),
  restingHr: integer(),
});

export const milestoneTable = defineRecordTable('milestones', {
  kind: text().notNull(),
  achievedAt: instant().notNull(),
  shown: boolean().notNull(),
});

export const reportLogTable = defineRecordTable('report_logs', {
  createdAt: instant().notNull(),
  startDate: date().notNull(),
  endDate: date().notNull(),
});

export const tombstoneTable = pgTable(
  'tombstones',
  { ...syncColumns, recordType: text().$type<RecordType>().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.recordType, table.id] }),
    index().on(table.userId, table.version),
  ],
);
