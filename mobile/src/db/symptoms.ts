import {
  getInstantBounds,
  getLocalEpochDay,
  toEpochDay,
  type DateRange,
  type Symptom,
} from '@evenstep/core';
import { between, desc, sql } from 'drizzle-orm';
import type { Database } from '../services/databaseFiles/DatabaseFiles.ts';
import { cacheStatement } from './cacheStatement.ts';
import { getRecordColumns } from './recordTables.ts';
import { symptoms } from './schema/progress.ts';

const { occurredAt } = symptoms;
const RECORD_SELECTION = getRecordColumns(symptoms);

const getRangeStatement = cacheStatement((database) =>
  database
    .select(RECORD_SELECTION)
    .from(symptoms)
    .where(between(occurredAt, sql.placeholder('earliest'), sql.placeholder('latest')))
    .orderBy(occurredAt)
    .prepare(),
);

const getLatestStatement = cacheStatement((database) =>
  database
    .select(RECORD_SELECTION)
    .from(symptoms)
    .orderBy(desc(occurredAt))
    .limit(sql.placeholder('limit'))
    .prepare(),
);

/** Returns the newest first. SQLite reads a negative `limit` as no limit. */
export function listLatestSymptoms(database: Database, limit = -1): Symptom[] {
  return getLatestStatement(database).all({ limit });
}

/** Returns the symptoms whose own local date is in `range`, oldest first. */
export function listSymptomsInRange(database: Database, range: DateRange): Symptom[] {
  const startDay = toEpochDay(range.startDate);
  const endDay = toEpochDay(range.endDate);
  return getRangeStatement(database)
    .all(getInstantBounds(range))
    .filter((symptom) => {
      const day = getLocalEpochDay(symptom.occurredAt, symptom.utcOffsetMinutes);
      return day >= startDay && day <= endDay;
    });
}
