import {
  getHealthRange,
  getWeightEntryId,
  type HealthImportState,
  type LocalDate,
} from '@evenstep/core';
import { listHealthDailiesInRange } from '../../db/healthDailies.ts';
import { defineQuery } from '../../db/query.ts';
import { defineSetting } from '../../db/settings.ts';
import { getRecordKey, readSyncStates } from '../../db/syncState.ts';
import type { Database } from '../../services/databaseFiles/DatabaseFiles.ts';
import type { HealthAccess } from '../../services/healthStore/HealthStore.ts';

/** The access at the last reading. Null while disconnected, when the store is never read. */
export const healthAccessSetting = defineSetting<HealthAccess | null>('healthAccess', null);

export const healthImportSetting = defineSetting<HealthImportState | null>('healthImport', null);

export const recentHealthDaysQuery = defineQuery(['healthDaily'], (database, today: LocalDate) =>
  listHealthDailiesInRange(database, getHealthRange(today)),
);

/** Returns those of `dates` that have an imported weight, or the tombstone of one. */
export function listImportedWeightDates(database: Database, dates: LocalDate[]): LocalDate[] {
  const references = dates.map((date) => ({
    date,
    type: 'weightEntry' as const,
    id: getWeightEntryId({ date, source: 'health' }),
  }));
  const states = readSyncStates(database, references);
  return references.filter((entry) => states.has(getRecordKey(entry))).map(({ date }) => date);
}
