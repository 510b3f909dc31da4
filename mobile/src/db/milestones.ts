import { getLocalDate, type LocalDate } from '@evenstep/core';
import { min } from 'drizzle-orm';
import type { Database } from '../services/databaseFiles/DatabaseFiles.ts';
import { cacheStatement } from './cacheStatement.ts';
import { doseLogs } from './schema/treatment.ts';
import { setLogs } from './schema/workouts.ts';

const getFirstDoseStatement = cacheStatement((database) =>
  database
    .select({ takenAt: doseLogs.takenAt, utcOffsetMinutes: doseLogs.utcOffsetMinutes })
    .from(doseLogs)
    .orderBy(doseLogs.takenAt)
    .limit(1)
    .prepare(),
);

const getFirstWorkoutStatement = cacheStatement((database) =>
  database
    .select({ date: min(setLogs.sessionDate) })
    .from(setLogs)
    .prepare(),
);

export function findFirstDoseDate(database: Database): LocalDate | null {
  const log = getFirstDoseStatement(database).get();
  return log ? getLocalDate(log.takenAt, log.utcOffsetMinutes) : null;
}

export function findFirstWorkoutDate(database: Database): LocalDate | null {
  return getFirstWorkoutStatement(database).get()?.date ?? null;
}
