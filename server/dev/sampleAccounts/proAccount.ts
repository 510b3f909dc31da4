import type { AccountRecords, LocalDate } from '@evenstep/core';
import { addMeals } from './mealRecords.ts';
import { addShownMilestones } from './milestoneRecords.ts';
import { addHealthDays, addSymptoms, addWeights } from './progressRecords.ts';
import { listDays, SampleHistory } from './sampleHistory.ts';
import { addDoseLogs, addMedication } from './treatmentRecords.ts';
import { addWorkoutPlan } from './workoutRecords.ts';

const TODAY_DAY = 175;

function addTreatment(history: SampleHistory): void {
  addMedication(history, {
    productId: 'zepbound',
    schedules: [{ startDay: 0, endDay: 125, pauseReason: 'surgery' }, { startDay: 140 }],
    levels: [
      { day: 0, amountMg: 2.5 },
      { day: 28, amountMg: 5, changeReason: 'planned_increase' },
      { day: 84, amountMg: 7.5, changeReason: 'planned_increase' },
      { day: 112, amountMg: 5, changeReason: 'side_effects', note: 'Agreed with my doctor.' },
      { day: 189, amountMg: 7.5, changeReason: 'planned_increase' },
    ],
  });
  // The dose of day 56 is three days late, and that of day 105 is not logged.
  addDoseLogs(history, listDays(0, 49, 7));
  addDoseLogs(history, [59], { note: 'Was away and left the pen at home.' });
  addDoseLogs(history, [...listDays(63, 98, 7), 112, 119, ...listDays(140, 168, 7)]);
}

function addSideEffects(history: SampleHistory): void {
  addSymptoms(history, 'nausea', { 1: 2, 8: 1, 29: 3, 30: 2, 36: 2, 113: 2, 141: 2 });
  addSymptoms(history, 'nausea', { 85: 4, 86: 4, 87: 3, 92: 4, 93: 3, 100: 4 });
  addSymptoms(history, 'nausea', { 99: 5 }, { note: 'Had to leave work early.' });
  addSymptoms(history, 'vomiting', { 86: 3, 99: 4 });
  addSymptoms(history, 'constipation', { 39: 2, 67: 2, 95: 3, 102: 3, 151: 2 });
  addSymptoms(history, 'fatigue', { 30: 2, 85: 3, 93: 2, 100: 3 });
}

export function createProRecords(today: LocalDate): AccountRecords {
  const history = new SampleHistory(today, TODAY_DAY);
  history.addProfile({
    displayName: 'Sample Patient',
    birthYear: Number(today.slice(0, 4)) - 40,
    sex: 'female',
    heightCm: 170,
    startWeightKg: 95,
    goalWeightKg: 80,
    fitnessLevel: 'beginner',
    equipment: ['dumbbells', 'resistance_bands'],
    location: 'home',
  });
  addTreatment(history);
  addSideEffects(history);

  const days = listDays(0, TODAY_DAY);
  addWeights(history, {
    days: days.filter((day) => [0, 3, 5].includes(day % 7)),
    points: [
      [0, 95],
      [28, 93.6],
      [80, 90.6],
      [82, 90.2],
      [84, 90.2],
      [112, 87.8],
      [133, 88],
      [TODAY_DAY, 86.7],
    ],
  });
  addMeals(
    history,
    days.filter((day) => day % 4 < 2 || day >= 160),
  );

  const stepsOnlyDays = listDays(10, 164, 14);
  addHealthDays(
    history,
    days.filter((day) => day >= 6 && !stepsOnlyDays.includes(day)),
  );
  addHealthDays(history, stepsOnlyDays, {
    sleepMinutes: null,
    hrvMs: null,
    hrvMethod: null,
    restingHr: null,
  });
  addWorkoutPlan(history, { startDay: 152, workoutCount: 7 });
  addShownMilestones(history);
  return history.records;
}
