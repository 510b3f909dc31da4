import type { DatedWeight, DateRange, LocalDate, WeightEntry, WeightSource } from '@evenstep/core';
import { and, between, desc, eq, gte, min, ne, sql } from 'drizzle-orm';
import type { Database } from '../services/databaseFiles/DatabaseFiles.ts';
import { cacheStatement } from './cacheStatement.ts';
import { getRecordColumns } from './recordTables.ts';
import { weightEntries } from './schema/progress.ts';

const { date, weightKg, source } = weightEntries;
const RECORD_SELECTION = getRecordColumns(weightEntries);
const IS_IN_RANGE = between(date, sql.placeholder('startDate'), sql.placeholder('endDate'));

// "manual" sorts after "health".
const MANUAL_FIRST = desc(source);

const getLatestStatement = cacheStatement((database) =>
  database
    .select(RECORD_SELECTION)
    .from(weightEntries)
    .orderBy(desc(date), MANUAL_FIRST)
    .limit(1)
    .prepare(),
);

const getRangeStatement = cacheStatement((database) =>
  database.select(RECORD_SELECTION).from(weightEntries).where(IS_IN_RANGE).orderBy(date).prepare(),
);

const getFirstManualStatement = cacheStatement((database) =>
  database
    .select(RECORD_SELECTION)
    .from(weightEntries)
    .where(and(eq(source, 'manual'), ne(weightEntries.id, sql.placeholder('excludedId'))))
    .orderBy(date)
    .limit(1)
    .prepare(),
);

const getFirstDateStatement = cacheStatement((database) =>
  database
    .select({ date: min(date) })
    .from(weightEntries)
    .prepare(),
);

const getLowestWeightStatement = cacheStatement((database) =>
  database
    .select({ weightKg: min(weightKg) })
    .from(weightEntries)
    .prepare(),
);

const getDatedWeightsStatement = cacheStatement((database) =>
  database
    .select({ date, weightKg, source })
    .from(weightEntries)
    .where(gte(date, sql.placeholder('startDate')))
    .orderBy(date)
    .prepare(),
);

/** Returns the manual entry when the latest date has both sources. */
export function findLatestWeightEntry(database: Database): WeightEntry | null {
  return getLatestStatement(database).get() ?? null;
}

/** Returns the entries of both sources, oldest first; `listDailyWeights` keeps one a date. */
export function listWeightEntriesInRange(database: Database, range: DateRange): WeightEntry[] {
  return getRangeStatement(database).all({ ...range });
}

export function findFirstManualWeightEntry(
  database: Database,
  excludedId = '',
): WeightEntry | null {
  return getFirstManualStatement(database).get({ excludedId }) ?? null;
}

export function findFirstWeightDate(database: Database): LocalDate | null {
  return getFirstDateStatement(database).get()?.date ?? null;
}

export function findLowestWeightKg(database: Database): number | null {
  return getLowestWeightStatement(database).get()?.weightKg ?? null;
}

/** Reads raw rows, because Drizzle's row mapping dominates the time for a long history. */
export function listDatedWeightsSince(database: Database, startDate: LocalDate): DatedWeight[] {
  const rows = getDatedWeightsStatement(database).values({ startDate }) as [
    LocalDate,
    number,
    WeightSource,
  ][];
  return rows.map((row) => ({ date: row[0], weightKg: row[1], source: row[2] }));
}
