import type { WorkoutPlan } from '@evenstep/core';
import { eq } from 'drizzle-orm';
import type { Database } from '../services/databaseFiles/DatabaseFiles.ts';
import { cacheStatement } from './cacheStatement.ts';
import { getRecordColumns } from './recordTables.ts';
import { workoutPlans } from './schema/workouts.ts';

const getActiveStatement = cacheStatement((database) =>
  database
    .select(getRecordColumns(workoutPlans))
    .from(workoutPlans)
    .where(eq(workoutPlans.status, 'active'))
    .prepare(),
);

export function listActivePlans(database: Database): WorkoutPlan[] {
  return getActiveStatement(database).all();
}
