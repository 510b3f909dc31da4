import { randomUUID } from 'node:crypto';
import {
  createEmptyProfileFields,
  deriveRecordId,
  type RecordFields,
  type RecordOfType,
  type RecordType,
} from '../src/index.ts';

// Defaults describe a weekly 0.25 mg injection from Monday 2027-01-04.
const DATE = '2027-01-04';
const INSTANT = '2027-01-04T09:00:00.000Z';
const MEDICATION_ID = 'medication-1';

function defineFactory<Type extends RecordType>(
  type: Type,
  defaults: RecordFields<Type> & { id?: string },
) {
  return (overrides: Partial<RecordOfType<Type>> = {}): RecordOfType<Type> => {
    const fields = { ...defaults, ...overrides };
    return {
      id: deriveRecordId(type, fields) ?? randomUUID(),
      updatedAt: '2026-01-01T00:00:00.000Z',
      ...fields,
    };
  };
}

export const createProfile = defineFactory('profile', createEmptyProfileFields('metric'));

export const createMedication = defineFactory('medication', {
  id: MEDICATION_ID,
  name: 'Wegovy',
  productId: 'wegovy',
  form: 'injection',
  reminderTime: '09:00',
});

const SCHEDULE_DEFAULTS = {
  medicationId: MEDICATION_ID,
  doseWeekdays: [],
  intervalDays: null,
  startDate: DATE,
  endDate: null,
  pauseReason: null,
};

export const createWeeklySchedule = defineFactory('doseSchedule', {
  ...SCHEDULE_DEFAULTS,
  scheduleType: 'weekly',
  doseWeekdays: [1],
});

export const createDailySchedule = defineFactory('doseSchedule', {
  ...SCHEDULE_DEFAULTS,
  scheduleType: 'daily',
});

export const createIntervalSchedule = defineFactory('doseSchedule', {
  ...SCHEDULE_DEFAULTS,
  scheduleType: 'interval',
  intervalDays: 14,
});

export const createDoseLevel = defineFactory('doseLevel', {
  medicationId: MEDICATION_ID,
  amountMg: 0.25,
  startDate: DATE,
  changeReason: null,
  note: null,
});

export const createDoseLog = defineFactory('doseLog', {
  medicationId: MEDICATION_ID,
  takenAt: INSTANT,
  utcOffsetMinutes: 0,
  amountMg: 0.25,
  site: 'abdomen_left',
  note: null,
});

export const createWeightEntry = defineFactory('weightEntry', {
  date: DATE,
  weightKg: 95,
  source: 'manual',
});

export const createSymptom = defineFactory('symptom', {
  type: 'nausea',
  customText: null,
  severity: 3,
  occurredAt: INSTANT,
  utcOffsetMinutes: 0,
  note: null,
});

export const createMeal = defineFactory('meal', {
  eatenAt: INSTANT,
  utcOffsetMinutes: 0,
  method: 'manual',
  photoPath: null,
});

export const createFoodItem = defineFactory('foodItem', {
  mealId: 'meal-1',
  itemIndex: 0,
  name: 'Greek yogurt',
  grams: 200,
  kcal: 120,
  proteinG: 20,
  carbsG: 8,
  fatG: 1,
  barcode: null,
});

export const createWorkoutPlan = defineFactory('workoutPlan', {
  id: 'plan-1',
  name: 'Full body',
  createdAt: INSTANT,
  weeks: 8,
  daysPerWeek: 2,
  status: 'active',
});

export const createPlannedExercise = defineFactory('plannedExercise', {
  planId: 'plan-1',
  day: 1,
  exerciseIndex: 0,
  exerciseId: 'barbell_squat',
  name: 'Barbell squat',
  sets: 3,
  repMin: 8,
  repMax: 10,
  targetWeightKg: 40,
});

export const createSetLog = defineFactory('setLog', {
  plannedExerciseId: 'exercise-1',
  sessionDate: DATE,
  setIndex: 0,
  reps: 10,
  weightKg: 40,
});

export const createHealthDaily = defineFactory('healthDaily', {
  date: DATE,
  steps: null,
  sleepMinutes: null,
  hrvMs: null,
  hrvMethod: null,
  restingHr: null,
});

export const createMilestone = defineFactory('milestone', {
  kind: 'first_dose',
  achievedAt: INSTANT,
  shown: true,
});

export const createReportLog = defineFactory('reportLog', {
  createdAt: INSTANT,
  startDate: '2026-10-07',
  endDate: DATE,
});

/** Returns one record of every type in the registry. */
export function createRecordsOfEveryType() {
  return {
    profile: [createProfile()],
    medication: [createMedication()],
    doseSchedule: [createWeeklySchedule()],
    doseLevel: [createDoseLevel()],
    doseLog: [createDoseLog()],
    weightEntry: [createWeightEntry()],
    symptom: [createSymptom()],
    meal: [createMeal({ id: 'meal-1' })],
    foodItem: [createFoodItem()],
    workoutPlan: [createWorkoutPlan()],
    plannedExercise: [createPlannedExercise({ id: 'exercise-1' })],
    setLog: [createSetLog()],
    healthDaily: [createHealthDaily({ steps: 4200 })],
    milestone: [createMilestone()],
    reportLog: [createReportLog()],
  };
}
