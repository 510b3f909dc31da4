import {
  getChartRange,
  MIN_RECORD_DATE,
  summarizeSymptomPatterns,
  type ChartRangePreset,
  type LocalDate,
} from '@evenstep/core';
import { listDoseTimesFrom } from '../../db/doseLogs.ts';
import { defineQuery } from '../../db/query.ts';
import { listLatestSymptoms, listSymptomsInRange } from '../../db/symptoms.ts';

export const TIMELINE_ROW_COUNT = 4;

export const latestSymptomsQuery = defineQuery(['symptom'], listLatestSymptoms);

/** Newest first. */
export const symptomsOfDateQuery = defineQuery(['symptom'], (database, date: LocalDate) =>
  listSymptomsInRange(database, { startDate: date, endDate: date }).reverse(),
);

export const symptomPatternsQuery = defineQuery(
  ['symptom', 'doseLog'],
  (database, preset: ChartRangePreset, today: LocalDate) => {
    const symptoms = listSymptomsInRange(
      database,
      getChartRange({ preset, firstDate: MIN_RECORD_DATE, today }),
    );
    const doseLogs = symptoms[0] ? listDoseTimesFrom(database, symptoms[0].occurredAt) : [];
    return summarizeSymptomPatterns({ symptoms, doseLogs });
  },
);
