import { INJECTION_SITES, type DoseLog, type Instant, type TimedDoseLog } from '@evenstep/core';
import { and, count, desc, eq, gte, lte, max, sql } from 'drizzle-orm';
import type { Database } from '../services/databaseFiles/DatabaseFiles.ts';
import { cacheStatement } from './cacheStatement.ts';
import { getRecordColumns } from './recordTables.ts';
import { doseLogs } from './schema/treatment.ts';

const getTimesStatement = cacheStatement((database) =>
  database
    .select({
      json: sql<string>`json_group_array(json_array(${doseLogs.id}, ${doseLogs.takenAt}, ${doseLogs.utcOffsetMinutes}))`,
    })
    .from(doseLogs)
    .prepare(),
);

const getLatestAtSiteStatement = cacheStatement((database) =>
  database
    .select(getRecordColumns(doseLogs))
    .from(doseLogs)
    .where(sql`${doseLogs.site} is ${sql.placeholder('site')}`)
    .orderBy(desc(doseLogs.takenAt))
    .limit(1)
    .prepare(),
);

const getCountStatement = cacheStatement((database) =>
  database
    .select({ logCount: count() })
    .from(doseLogs)
    .where(
      and(
        eq(doseLogs.medicationId, sql.placeholder('medicationId')),
        eq(doseLogs.amountMg, sql.placeholder('amountMg')),
      ),
    )
    .prepare(),
);

/** Returns the time of every log. One JSON value leaves SQLite faster than one row for each log. */
export function listDoseTimes(database: Database): TimedDoseLog[] {
  const rows: [string, string, number][] = JSON.parse(
    getTimesStatement(database).get()?.json ?? '[]',
  );
  return rows.map(([id, takenAt, utcOffsetMinutes]) => ({ id, takenAt, utcOffsetMinutes }));
}

/** Returns the latest log at each site, and the latest one without a site. */
export function listLatestDoseLogs(database: Database): DoseLog[] {
  return [...INJECTION_SITES, null].flatMap((site) =>
    getLatestAtSiteStatement(database).all({ site }),
  );
}

export function countDoseLogsOfAmount(
  database: Database,
  medicationId: string,
  amountMg: number,
): number {
  return getCountStatement(database).get({ medicationId, amountMg })?.logCount ?? 0;
}

const INSTANT = sql.placeholder('instant');

const getTimesFromStatements = cacheStatement((database) => ({
  previous: database
    .select({ takenAt: max(doseLogs.takenAt) })
    .from(doseLogs)
    .where(lte(doseLogs.takenAt, INSTANT))
    .prepare(),
  since: database
    .select({ takenAt: doseLogs.takenAt, utcOffsetMinutes: doseLogs.utcOffsetMinutes })
    .from(doseLogs)
    .where(gte(doseLogs.takenAt, INSTANT))
    .prepare(),
}));

/** Returns the time of the last dose at or before `instant`, and of every later dose. */
export function listDoseTimesFrom(
  database: Database,
  instant: Instant,
): Pick<DoseLog, 'takenAt' | 'utcOffsetMinutes'>[] {
  const { previous, since } = getTimesFromStatements(database);
  const rows = since.values({ instant: previous.get({ instant })?.takenAt ?? instant }) as [
    Instant,
    number,
  ][];
  return rows.map((row) => ({ takenAt: row[0], utcOffsetMinutes: row[1] }));
}
