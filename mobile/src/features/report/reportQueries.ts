import {
  countSectionRecords,
  findFirstTreatmentDate,
  findLastReportDate,
  type DateRange,
  type LocalDate,
  type ReportRangeContext,
  type ReportRecords,
} from '@evenstep/core';
import { listHealthDailiesInRange } from '../../db/healthDailies.ts';
import { listMealsInRange } from '../../db/meals.ts';
import { getProfile } from '../../db/profiles.ts';
import { defineQuery } from '../../db/query.ts';
import { listRecords } from '../../db/records.ts';
import { defineSetting } from '../../db/settings.ts';
import { listSymptomsInRange } from '../../db/symptoms.ts';
import type { Database } from '../../services/databaseFiles/DatabaseFiles.ts';

/** The name on the last report, which can be more formal than the profile's. */
export const patientNameSetting = defineSetting<string | null>('reportPatientName', null);

export function readReportRecords(database: Database, range: DateRange): ReportRecords {
  const { meals, foodItems } = listMealsInRange(database, range);
  return {
    profile: getProfile(database),
    medication: listRecords(database, 'medication'),
    doseSchedule: listRecords(database, 'doseSchedule'),
    doseLevel: listRecords(database, 'doseLevel'),
    doseLog: listRecords(database, 'doseLog'),
    weightEntry: listRecords(database, 'weightEntry'),
    symptom: listSymptomsInRange(database, range),
    meal: meals,
    foodItem: foodItems,
    healthDaily: listHealthDailiesInRange(database, range),
  };
}

export const sectionCountsQuery = defineQuery(
  ['doseLog', 'weightEntry', 'symptom', 'meal', 'foodItem', 'healthDaily'],
  (database: Database, startDate: LocalDate, endDate: LocalDate) => {
    const range = { startDate, endDate };
    return countSectionRecords(readReportRecords(database, range), range);
  },
);

export const rangeContextQuery = defineQuery(
  ['doseLevel', 'doseLog', 'reportLog'],
  (database: Database, today: LocalDate): ReportRangeContext => ({
    today,
    treatmentStartDate: findFirstTreatmentDate({
      doseLevel: listRecords(database, 'doseLevel'),
      doseLog: listRecords(database, 'doseLog'),
    }),
    lastReportDate: findLastReportDate(listRecords(database, 'reportLog'), today),
  }),
);
