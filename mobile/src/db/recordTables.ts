import type { RecordOfType, RecordType } from '@evenstep/core';
import { getTableColumns } from 'drizzle-orm';
import { foodItems, meals } from './schema/food.ts';
import { profiles } from './schema/profile.ts';
import {
  healthDailies,
  milestones,
  reportLogs,
  symptoms,
  weightEntries,
} from './schema/progress.ts';
import { doseLevels, doseLogs, doseSchedules, medications } from './schema/treatment.ts';
import { plannedExercises, setLogs, workoutPlans } from './schema/workouts.ts';

/** The `satisfies` clause fails to compile when a table lacks a field of its record type. */
export const RECORD_TABLES = {
  profile: profiles,
  medication: medications,
  doseSchedule: doseSchedules,
  doseLevel: doseLevels,
  doseLog: doseLogs,
  weightEntry: weightEntries,
  symptom: symptoms,
  meal: meals,
  foodItem: foodItems,
  workoutPlan: workoutPlans,
  plannedExercise: plannedExercises,
  setLog: setLogs,
  healthDaily: healthDailies,
  milestone: milestones,
  reportLog: reportLogs,
} satisfies { [Type in RecordType]: { $inferSelect: RecordOfType<Type> } };

export type RecordTable = (typeof RECORD_TABLES)[RecordType];

/** Returns the selection that reads a record without its local sync state. */
export function getRecordColumns<Table extends RecordTable>(
  table: Table,
): Omit<Table['_']['columns'], 'isPending' | 'rejectionReason'> {
  const { isPending, rejectionReason, ...recordColumns } = getTableColumns(table);
  return recordColumns;
}
