import type { RecordFields, RecordType } from '@evenstep/core';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { RecordTable } from './defineRecordTable.ts';
import * as tables from './recordTables.ts';

type TableRegistry = {
  [Type in RecordType]: RecordTable & Record<keyof RecordFields<Type>, PgColumn>;
};

/** A record type without a table, or a field without a column, is a type error here. */
export const RECORD_TABLES: Record<RecordType, RecordTable> = {
  profile: tables.profileTable,
  medication: tables.medicationTable,
  doseSchedule: tables.doseScheduleTable,
  doseLevel: tables.doseLevelTable,
  doseLog: tables.doseLogTable,
  weightEntry: tables.weightEntryTable,
  symptom: tables.symptomTable,
  meal: tables.mealTable,
  foodItem: tables.foodItemTable,
  workoutPlan: tables.workoutPlanTable,
  plannedExercise: tables.plannedExerciseTable,
  setLog: tables.setLogTable,
  healthDaily: tables.healthDailyTable,
  milestone: tables.milestoneTable,
  reportLog: tables.reportLogTable,
} satisfies TableRegistry;
