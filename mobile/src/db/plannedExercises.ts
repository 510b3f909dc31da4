import type { PlannedExercise } from '@evenstep/core';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../services/databaseFiles/DatabaseFiles.ts';
import { cacheStatement } from './cacheStatement.ts';
import { getRecordColumns } from './recordTables.ts';
import { plannedExercises } from './schema/workouts.ts';

const getPlanStatement = cacheStatement((database) =>
  database
    .select(getRecordColumns(plannedExercises))
    .from(plannedExercises)
    .where(eq(plannedExercises.planId, sql.placeholder('planId')))
    .orderBy(plannedExercises.day, plannedExercises.exerciseIndex)
    .prepare(),
);

/** Sorted by day, then by position in the day. */
export function listPlannedExercises(database: Database, planId: string): PlannedExercise[] {
  return getPlanStatement(database).all({ planId });
}
