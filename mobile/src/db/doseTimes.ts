import type { DoseLog, Instant } from '@evenstep/core';
import { gte, lte, max, sql } from 'drizzle-orm';
import type { Database } from '../services/databaseFiles/DatabaseFiles.ts';
import { cacheStatement } from './cacheStatement.ts';
import { doseLogs } from './schema/treatment.ts';

const { takenAt, utcOffsetMinutes } = doseLogs;
const INSTANT = sql.placeholder('instant');

const getStatements = cacheStatement((database) => ({
  previous: database
    .select({ takenAt: max(takenAt) })
    .from(doseLogs)
    .where(lte(takenAt, INSTANT))
    .prepare(),
  since: database
    .select({ takenAt, utcOffsetMinutes })
    .from(doseLogs)
    .where(gte(takenAt, INSTANT))
    .prepare(),
}));

/** Returns the time of the last dose at or before `instant`, and of every later dose. */
export function listDoseTimesFrom(
  database: Database,
  instant: Instant,
): Pick<DoseLog, 'takenAt' | 'utcOffsetMinutes'>[] {
  const { previous, since } = getStatements(database);
  const rows = since.values({ instant: previous.get({ instant })?.takenAt ?? instant }) as [
    Instant,
    number,
  ][];
  return rows.map((row) => ({ takenAt: row[0], utcOffsetMinutes: row[1] }));
}
