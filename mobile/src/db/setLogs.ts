import type { LocalDate, SetLog } from '@evenstep/core';
import { and, count, desc, eq, max, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../services/databaseFiles/DatabaseFiles.ts';
import { cacheStatement } from './cacheStatement.ts';
import { getRecordColumns } from './recordTables.ts';
import { plannedExercises, setLogs } from './schema/workouts.ts';

/** The set logs that share a plan day and a date. */
interface LoggedWorkout {
  planId: string;
  day: number;
  sessionDate: LocalDate;
  setCount: number;
}

const IS_SET_OF_EXERCISE = eq(setLogs.plannedExerciseId, plannedExercises.id);
const IS_IN_PLAN = eq(plannedExercises.planId, sql.placeholder('planId'));

function prepareWorkoutsStatement(
  database: Database,
  condition?: SQL,
): { all(values?: { planId: string }): LoggedWorkout[] } {
  const { planId, day } = plannedExercises;
  return database
    .select({ planId, day, sessionDate: setLogs.sessionDate, setCount: count() })
    .from(plannedExercises)
    .innerJoin(setLogs, IS_SET_OF_EXERCISE)
    .where(condition)
    .groupBy(planId, day, setLogs.sessionDate)
    .orderBy(desc(setLogs.sessionDate), desc(day))
    .prepare();
}

const getAllWorkoutsStatement = cacheStatement(prepareWorkoutsStatement);
const getPlanWorkoutsStatement = cacheStatement((database) =>
  prepareWorkoutsStatement(database, IS_IN_PLAN),
);

const getDayStatement = cacheStatement((database) =>
  database
    .select(getRecordColumns(setLogs))
    .from(plannedExercises)
    .innerJoin(setLogs, IS_SET_OF_EXERCISE)
    .where(and(IS_IN_PLAN, eq(plannedExercises.day, sql.placeholder('day'))))
    .prepare(),
);

const getLatestDateStatement = cacheStatement((database) =>
  database
    .select({ date: max(setLogs.sessionDate) })
    .from(setLogs)
    .prepare(),
);

/** Newest first. */
export function listAllWorkouts(database: Database): LoggedWorkout[] {
  return getAllWorkoutsStatement(database).all();
}

export function listPlanWorkouts(database: Database, planId: string): LoggedWorkout[] {
  return getPlanWorkoutsStatement(database).all({ planId });
}

export function listPlanDaySetLogs(database: Database, planId: string, day: number): SetLog[] {
  return getDayStatement(database).all({ planId, day });
}

export function findLatestSessionDate(database: Database): LocalDate | null {
  return getLatestDateStatement(database).get()?.date ?? null;
}
