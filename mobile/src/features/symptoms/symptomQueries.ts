import type { LocalDate } from '@evenstep/core';
import { defineQuery } from '../../db/query.ts';
import { listLatestSymptoms, listSymptomsInRange } from '../../db/symptoms.ts';

export const TIMELINE_ROW_COUNT = 4;

export const latestSymptomsQuery = defineQuery(['symptom'], listLatestSymptoms);

/** Newest first. */
export const symptomsOfDateQuery = defineQuery(['symptom'], (database, date: LocalDate) =>
  listSymptomsInRange(database, { startDate: date, endDate: date }).reverse(),
);
