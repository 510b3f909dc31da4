import {
  createDoseLevel,
  createDoseLog,
  createFoodItem,
  createHealthDaily,
  createMeal,
  createProfile,
  createSymptom,
  createWeeklySchedule,
  createWeightEntry,
} from '../../../test/factories.ts';

export const createLog = (monthDay, fields = {}) =>
  createDoseLog({ takenAt: `2026-${monthDay}T09:00:00.000Z`, ...fields });

export const PROFILE = createProfile({
  heightCm: 170,
  startWeightKg: 100,
  startWeightDate: '2026-03-02',
});

export const RECORDS = {
  profile: [PROFILE],
  doseSchedule: [createWeeklySchedule({ startDate: '2026-03-02' })],
  doseLevel: [
    createDoseLevel({ startDate: '2026-03-02', changeReason: 'cost', note: 'March note' }),
    createDoseLevel({ startDate: '2026-06-15', amountMg: 0.5, note: 'June note' }),
    createDoseLevel({ startDate: '2026-07-13', amountMg: 1 }),
  ],
  doseLog: [
    createLog('05-25'),
    createLog('06-01'),
    createLog('06-02', { note: 'Forgot the first one' }),
    createLog('06-11'),
    createLog('06-22', { amountMg: 0.5 }),
  ],
  weightEntry: Object.entries({
    '04-20': 95,
    '05-28': 93.3,
    '06-01': 92,
    '06-15': 91,
    '06-29': 90,
  }).map(([monthDay, weightKg]) => createWeightEntry({ date: `2026-${monthDay}`, weightKg })),
  symptom: [
    createSymptom({ type: 'reflux', occurredAt: '2026-05-31T23:59:00.000Z' }),
    createSymptom({ occurredAt: '2026-06-23T12:00:00.000Z', severity: 4 }),
  ],
  meal: [createMeal({ id: 'meal-1', eatenAt: '2026-06-03T12:00:00.000Z' })],
  foodItem: [createFoodItem()],
  healthDaily: [createHealthDaily({ date: '2026-06-03', steps: 4200 })],
};

export const createPausedRecords = (endDate, pauseReason = 'surgery') => ({
  ...RECORDS,
  doseSchedule: [createWeeklySchedule({ startDate: '2026-03-02', endDate, pauseReason })],
});
