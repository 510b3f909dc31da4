import type { AccountRecords, LocalDate } from '@evenstep/core';
import { SampleHistory } from './sampleHistory.ts';
import { addMedication } from './treatmentRecords.ts';

export function createNewUserRecords(today: LocalDate): AccountRecords {
  const history = new SampleHistory(today, 0);
  history.addProfile({ heightCm: 170, startWeightKg: 95, goalWeightKg: 80 });
  addMedication(history, {
    productId: 'wegovy',
    schedules: [{ startDay: 0 }],
    levels: [{ day: 0, amountMg: 0.25 }],
  });
  return history.records;
}
