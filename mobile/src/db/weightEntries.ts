import type { DateRange, WeightEntry } from '@evenstep/core';
import { between, desc, sql } from 'drizzle-orm';
import type { Database } from '../services/databaseFiles/DatabaseFiles.ts';
import { cacheStatement } from './cacheStatement.ts';
import { getRecordColumns } from './recordTables.ts';
import { weightEntries } from './schema/progress.ts';

const { date, source } = weightEntries;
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

/** Returns the manual entry when the latest date has both sources. */
export function findLatestWeightEntry(database: Database): WeightEntry | null {
  return getLatestStatement(database).get() ?? null;
}

/** Returns the entries of both sources, oldest first; `listDailyWeights` keeps one a date. */
export function listWeightEntriesInRange(database: Database, range: DateRange): WeightEntry[] {
  return getRangeStatement(database).all({ ...range });
}
