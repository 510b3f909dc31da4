import {
  getNextDose,
  listDoseHistory,
  type DoseLoggingContext,
  type LocalDate,
} from '@evenstep/core';
import { countDoseLogsOfAmount, listDoseTimes, listLatestDoseLogs } from '../../db/doseLogs.ts';
import { getProfile } from '../../db/profiles.ts';
import { defineQuery } from '../../db/query.ts';
import { listRecords } from '../../db/records.ts';
import { treatmentQuery } from '../../db/treatment.ts';
import type { Database } from '../../services/databaseFiles/DatabaseFiles.ts';

/** Reads whole rows only for the latest logs, so that a long history adds little time. */
export function readOneTapContext(database: Database): DoseLoggingContext {
  return {
    ...treatmentQuery.loadResult(database),
    enabledSites: getProfile(database).enabledSites,
    doseLogs: listLatestDoseLogs(database),
  };
}

export const nextDoseQuery = defineQuery(
  [...treatmentQuery.sources, 'doseLog', 'profile'],
  (database, today: LocalDate) =>
    getNextDose({ ...readOneTapContext(database), doseTimes: listDoseTimes(database) }, today),
);

export const doseCountQuery = defineQuery(['doseLog'], countDoseLogsOfAmount);

export const doseHistoryQuery = defineQuery(
  ['medication', 'doseSchedule', 'doseLog'],
  (database, today: LocalDate) => ({
    medications: listRecords(database, 'medication'),
    entries: listDoseHistory({
      schedules: listRecords(database, 'doseSchedule'),
      doseLogs: listRecords(database, 'doseLog'),
      today,
    }),
  }),
);
