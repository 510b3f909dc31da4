import type { AccountRecords, ReportRecords } from '../src/index.ts';
import {
  createDoseLevel,
  createMedication,
  createProfile,
  createWeeklySchedule,
} from './factories.ts';

/** Each given type replaces that of a user on 0.25 mg from Monday 2027-01-04, with nothing logged. */
export function createReportRecords(records: Partial<AccountRecords> = {}): ReportRecords {
  return {
    medication: [createMedication()],
    doseSchedule: [createWeeklySchedule()],
    doseLevel: [createDoseLevel()],
    doseLog: [],
    weightEntry: [],
    symptom: [],
    meal: [],
    foodItem: [],
    healthDaily: [],
    ...records,
    profile: records.profile?.[0] ?? createProfile(),
  };
}
