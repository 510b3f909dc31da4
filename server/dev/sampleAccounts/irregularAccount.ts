import type { AccountRecords, LocalDate } from '@evenstep/core';
import { addShownMilestones } from './milestoneRecords.ts';
import { addSymptoms, addWeights } from './progressRecords.ts';
import { listDays, SampleHistory } from './sampleHistory.ts';
import { addDoseLogs, addMedication } from './treatmentRecords.ts';

// The dose of day 196 is overdue.
const TODAY_DAY = 199;

export function createIrregularRecords(today: LocalDate): AccountRecords {
  const history = new SampleHistory(today, TODAY_DAY);
  history.addProfile({ displayName: 'Alexandria Example-Montgomery', startWeightKg: 108.4 });
  addMedication(history, {
    productId: 'ozempic',
    // The first level precedes the schedule, so it is not tracked.
    schedules: [{ startDay: 28 }],
    levels: [
      { day: 0, amountMg: 0.25 },
      { day: 28, amountMg: 0.5, changeReason: 'planned_increase' },
      { day: 70, amountMg: 1, changeReason: 'planned_increase' },
      { day: 77, amountMg: 0.5, changeReason: 'side_effects' },
      { day: 84, amountMg: 0.75, changeReason: 'other', note: 'A smaller step this time.' },
      { day: 91, amountMg: 1, changeReason: 'planned_increase' },
    ],
  });
  addDoseLogs(history, [28, 36, 42, 48, 56, 67, 70, 77, 84, 91, 99, 119]);
  addDoseLogs(history, [126], { amountMg: 0.5, note: 'Half a dose; the pen ran out.' });
  addDoseLogs(history, [129, 133, 140, 150, 154, 168, 175, 183, 189]);
  addWeights(history, {
    days: listDays(-90, -6, 12),
    points: [
      [-90, 102.1],
      [-6, 108.9],
    ],
    source: 'health',
  });
  addWeights(history, {
    days: [0, 29, 38, 52, 61, 72, 80, 95, 157, 166, 181, 194],
    points: [
      [0, 108.4],
      [95, 103.6],
      [157, 104.9],
      [194, 102.5],
    ],
  });
  addSymptoms(history, 'nausea', { 71: 4, 72: 5, 74: 3, 92: 2 });
  addSymptoms(history, 'diarrhea', { 72: 3, 121: 2 });
  addSymptoms(history, 'headache', { 110: 2 });
  addSymptoms(history, 'other', { 73: 2, 135: 3 }, { customText: 'Sulfur burps' });
  addSymptoms(history, 'other', { 184: 1 }, { customText: 'sulfur burps' });
  addShownMilestones(history);
  return history.records;
}
