import { toCentimeters, toKilograms, type AccountRecords, type LocalDate } from '@evenstep/core';
import { addMeals } from './mealRecords.ts';
import { addShownMilestones } from './milestoneRecords.ts';
import { addHealthDays, addSymptoms, addWeights } from './progressRecords.ts';
import { listDays, SampleHistory } from './sampleHistory.ts';
import { addDoseLogs, addMedication } from './treatmentRecords.ts';

const SWITCH_DAY = 140;
const TODAY_DAY = 210;
const UNLOGGED_DAYS = [151, 176];

export function createTabletRecords(today: LocalDate): AccountRecords {
  const history = new SampleHistory(today, TODAY_DAY);
  history.addProfile({
    displayName: 'Jordan Example',
    birthYear: 1971,
    sex: 'male',
    heightCm: toCentimeters({ feet: 5, inches: 11 }),
    startWeightKg: toKilograms(262, 'imperial'),
    goalWeightKg: toKilograms(205, 'imperial'),
    unitSystem: 'imperial',
    fitnessLevel: 'intermediate',
    equipment: ['dumbbells', 'bench', 'barbell', 'machines'],
    location: 'gym',
  });
  addMedication(history, {
    productId: 'wegovy',
    schedules: [{ startDay: 0, endDay: SWITCH_DAY - 1 }],
    levels: [
      { day: 0, amountMg: 0.25 },
      { day: 28, amountMg: 0.5, changeReason: 'planned_increase' },
      { day: 56, amountMg: 1, changeReason: 'planned_increase' },
      { day: 98, amountMg: 1.7, changeReason: 'planned_increase' },
    ],
  });
  addMedication(history, {
    productId: 'wegovy_tablets',
    schedules: [{ startDay: SWITCH_DAY }],
    levels: [
      { day: SWITCH_DAY, amountMg: 9, changeReason: 'cost', note: 'My insurance changed.' },
      { day: 170, amountMg: 25, changeReason: 'planned_increase' },
    ],
  });
  const tabletDays = listDays(SWITCH_DAY, TODAY_DAY - 1).filter(
    (day) => !UNLOGGED_DAYS.includes(day),
  );
  addDoseLogs(history, [...listDays(0, SWITCH_DAY - 1, 7), ...tabletDays]);
  addWeights(history, {
    days: listDays(0, TODAY_DAY, 3),
    points: [
      [0, 262],
      [56, 253.4],
      [SWITCH_DAY, 238.6],
      [TODAY_DAY, 231.2],
    ],
  });
  addSymptoms(history, 'nausea', { 57: 2, 99: 3, 100: 2, 171: 3, 173: 2 });
  addSymptoms(history, 'reflux', { 145: 2, 174: 3, 188: 2, 205: 1 });
  addSymptoms(history, 'injection_site_reaction', { 36: 1, 106: 2 });
  addMeals(history, listDays(TODAY_DAY - 20, TODAY_DAY - 1));
  addHealthDays(history, listDays(TODAY_DAY - 59, TODAY_DAY), { hrvMethod: 'rmssd' });
  addShownMilestones(history);
  return history.records;
}
