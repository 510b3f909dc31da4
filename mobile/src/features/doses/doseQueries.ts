import { getNextDose, listDoseHistory, type LocalDate } from '@evenstep/core';
import { defineQuery } from '../../db/query.ts';
import { listRecords } from '../../db/records.ts';
import { doseLoggingQuery } from '../../db/treatment.ts';

export const nextDoseQuery = defineQuery(doseLoggingQuery.sources, (database, today: LocalDate) =>
  getNextDose(doseLoggingQuery.loadResult(database), today),
);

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
