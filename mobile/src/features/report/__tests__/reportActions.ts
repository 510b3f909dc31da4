import { addDays } from '@evenstep/core';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  createDoseLevel,
  createDoseLog,
  createFoodItem,
  createHealthDaily,
  createMeal,
  createMilestone,
  createProfile,
  createSymptom,
  createWeeklySchedule,
  createWeightEntry,
  pressButton,
  PRO_ENTITLEMENT,
  renderApp,
} from '../../../../test/index.ts';

const MONDAYS = Array.from({ length: 13 }, (_, index) => addDays('2026-04-06', index * 7));

const RECORDS = {
  profile: [createProfile({ displayName: 'Sam Lee', heightCm: 170 })],
  doseSchedule: [createWeeklySchedule({ startDate: '2026-04-06' })],
  doseLevel: [createDoseLevel({ startDate: '2026-04-06' })],
  doseLog: MONDAYS.map((date) => createDoseLog({ id: date, takenAt: `${date}T09:00:00.000Z` })),
  weightEntry: MONDAYS.map((date, index) => createWeightEntry({ date, weightKg: 95 - index / 4 })),
  symptom: [createSymptom({ occurredAt: '2026-06-02T12:00:00.000Z', note: 'After the party' })],
  meal: [createMeal({ id: 'meal-1', eatenAt: '2026-06-02T12:00:00.000Z' })],
  foodItem: [createFoodItem()],
  healthDaily: [createHealthDaily({ date: '2026-04-10', steps: 4200 })],
  milestone: ['first_dose', 'streak_4', 'streak_12'].map((kind) => createMilestone({ kind })),
};

export async function openReport({ records = {}, ...options } = {}) {
  const app = await renderApp({
    now: '2026-06-30T23:45:00Z',
    records: { ...RECORDS, ...records },
    account: { entitlement: PRO_ENTITLEMENT },
    ...options,
  });
  await act(async () => router.push('/report'));
  return app;
}

export async function createPdf(app, buttonName = 'Create PDF') {
  await pressButton(buttonName);
  await screen.findByLabelText('Report preview');
  const request = app.services.pdfPrinter.requests.at(-1);
  return { ...request, text: request.html.replace(/(<[^>]+>|\s)+/g, ' ') };
}
