import type { DoseLoggingContext, Treatment } from '@evenstep/core';
import type { Database } from '../services/databaseFiles/DatabaseFiles.ts';
import { getProfile } from './profiles.ts';
import { defineQuery } from './query.ts';
import { listRecords } from './records.ts';

export const treatmentQuery = defineQuery(
  ['medication', 'doseSchedule', 'doseLevel'],
  (database: Database): Treatment => ({
    medications: listRecords(database, 'medication'),
    schedules: listRecords(database, 'doseSchedule'),
    levels: listRecords(database, 'doseLevel'),
  }),
);

export const doseLoggingQuery = defineQuery(
  [...treatmentQuery.sources, 'doseLog', 'profile'],
  (database: Database): DoseLoggingContext => ({
    ...treatmentQuery.loadResult(database),
    doseLogs: listRecords(database, 'doseLog'),
    enabledSites: getProfile(database).enabledSites,
  }),
);
