import {
  addDays,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  SYMPTOM_TYPES,
  type LocalDate,
} from '@evenstep/core';
import {
  createDoseLevel,
  createDoseLog,
  createMedication,
  createWeeklySchedule,
} from '@evenstep/core/test';
import { createLongHistory } from '../../server/dev/sampleAccounts/index.ts';
import type { ReportCase } from './printReport.ts';

const DAY_COUNT = 400;
const SWITCH_DAYS_AGO = 150;

/**
 * Returns a report with everything that lengthens page 1: pounds, a switch, pauses, a planned
 * level, every dose status and every symptom type. Every text repeats `text` to its length limit.
 */
export function createWorstCase(today: LocalDate, text: string): ReportCase {
  const repeatText = (length: number): string =>
    text
      .repeat(length)
      .slice(0, length)
      .replace(/[\uD800-\uDBFF]$/, '')
      .trim();
  const [name, note] = [repeatText(MAX_NAME_LENGTH), repeatText(MAX_NOTE_LENGTH)];
  const getDate = (daysAgo: number): LocalDate => addDays(today, -daysAgo);
  const getMedicationId = (daysAgo: number): string =>
    daysAgo > SWITCH_DAYS_AGO || daysAgo < 0 ? 'first' : 'second';
  const history = createLongHistory({ today, dayCount: DAY_COUNT, scheduleType: 'weekly' });

  const records: ReportCase['records'] = {
    ...history,
    profile: history.profile.map((profile) => ({ ...profile, unitSystem: 'imperial' })),
    medication: [
      createMedication({ id: 'first', name, productId: null }),
      createMedication({ id: 'second', name: 'Zepbound', productId: 'zepbound' }),
    ],
    doseSchedule: [
      [380, 300],
      [270, 170],
      [SWITCH_DAYS_AGO, 10],
      [-14, -60],
    ].map(([startDaysAgo = 0, endDaysAgo = 0]) =>
      createWeeklySchedule({
        medicationId: getMedicationId(startDaysAgo),
        doseWeekdays: [3, 6],
        startDate: getDate(startDaysAgo),
        endDate: getDate(endDaysAgo),
        pauseReason: 'side_effects',
      }),
    ),
    doseLevel: [DAY_COUNT, 330, 260, 200, SWITCH_DAYS_AGO, 100, 50, -14].map((daysAgo, index) =>
      createDoseLevel({
        medicationId: getMedicationId(daysAgo),
        startDate: getDate(daysAgo),
        amountMg: 1.25 * (index + 3),
        changeReason: 'planned_increase',
        note,
      }),
    ),
    doseLog: Array.from({ length: 78 }, (_, index) => DAY_COUNT - index * 5).map((daysAgo) =>
      createDoseLog({
        medicationId: getMedicationId(daysAgo),
        takenAt: `${getDate(daysAgo)}T09:00:00.000Z`,
        amountMg: 7.5,
        note,
      }),
    ),
    symptom: history.symptom.map((symptom, index) => {
      const type = SYMPTOM_TYPES[index % SYMPTOM_TYPES.length] ?? 'other';
      return { ...symptom, type, customText: type === 'other' ? name : null, note };
    }),
    healthDaily: history.healthDaily.map((day, index) => ({
      ...day,
      hrvMethod: index % 2 === 0 ? 'sdnn' : 'rmssd',
    })),
  };
  return { records, today, options: { patientName: name, questions: note, includesNotes: true } };
}
