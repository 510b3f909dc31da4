import type { DateRange, HealthDaily } from '@evenstep/core';
import { between, sql } from 'drizzle-orm';
import type { Database } from '../services/databaseFiles/DatabaseFiles.ts';
import { cacheStatement } from './cacheStatement.ts';
import { getRecordColumns } from './recordTables.ts';
import { healthDailies } from './schema/progress.ts';

const getRangeStatement = cacheStatement((database) =>
  database
    .select(getRecordColumns(healthDailies))
    .from(healthDailies)
    .where(between(healthDailies.date, sql.placeholder('startDate'), sql.placeholder('endDate')))
    .orderBy(healthDailies.date)
    .prepare(),
);

/** Returns the oldest day first. */
export function listHealthDailiesInRange(database: Database, range: DateRange): HealthDaily[] {
  return getRangeStatement(database).all({ ...range }) as HealthDaily[];
}
