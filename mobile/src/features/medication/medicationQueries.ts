import {
  listDoseHistory,
  listDosePeriods,
  summarizeSymptoms,
  type LocalDate,
} from '@evenstep/core';
import { defineQuery } from '../../db/query.ts';
import { listRecords } from '../../db/records.ts';
import { listSymptomsInRange } from '../../db/symptoms.ts';
import { treatmentQuery } from '../../db/treatment.ts';

export const chartedTreatmentQuery = defineQuery(
  [...treatmentQuery.sources, 'doseLog'],
  (database, today: LocalDate) => {
    const history = {
      ...treatmentQuery.loadResult(database),
      doseLogs: listRecords(database, 'doseLog'),
      today,
    };
    return { ...history, doseHistory: listDoseHistory(history) };
  },
);

/** The periods are newest first. */
export const dosePeriodsQuery = defineQuery(
  [...chartedTreatmentQuery.sources, 'weightEntry', 'symptom'],
  (database, today: LocalDate) => {
    const treatment = treatmentQuery.loadResult(database);
    const periods = listDosePeriods({
      ...treatment,
      doseLogs: listRecords(database, 'doseLog'),
      weightEntries: listRecords(database, 'weightEntry'),
      symptoms: listRecords(database, 'symptom'),
      today,
    });
    const namesById = new Map(treatment.medications.map(({ id, name }) => [id, name]));
    return {
      periods: periods
        .map((period) => ({ ...period, medicationName: namesById.get(period.level.medicationId) }))
        .reverse(),
      hasSwitch: periods.some(({ change }) => change === 'switch'),
    };
  },
);

export type NamedDosePeriod = ReturnType<typeof dosePeriodsQuery.loadResult>['periods'][number];

export const periodSymptomsQuery = defineQuery(
  ['symptom'],
  (database, startDate: LocalDate, endDate: LocalDate) =>
    summarizeSymptoms({
      symptoms: listSymptomsInRange(database, { startDate, endDate }),
      doseLogs: [],
    }),
);
