import { expect, test } from 'vitest';
import { createHealthDaily } from '../../../test/factories.ts';
import { calculateHealthAverages, formatSleep } from '../index.ts';

test('each metric is averaged over its own days, and 0 is a value', () => {
  const days = [{ steps: 6000, sleepMinutes: 420 }, { steps: 0 }, {}].map(createHealthDaily);
  expect(calculateHealthAverages(days)).toEqual({
    steps: { mean: 3000, dayCount: 2 },
    sleepMinutes: { mean: 420, dayCount: 1 },
    restingHr: null,
    hrvMs: [],
  });
});

test('heart rate variability is averaged separately for each method', () => {
  const days = [
    { hrvMs: 40, hrvMethod: 'sdnn' },
    { hrvMs: 20, hrvMethod: 'rmssd' },
    { hrvMs: 50, hrvMethod: 'sdnn' },
  ].map(createHealthDaily);
  expect(calculateHealthAverages(days).hrvMs).toEqual([
    { method: 'sdnn', mean: 45, dayCount: 2 },
    { method: 'rmssd', mean: 20, dayCount: 1 },
  ]);
});

test.each([
  [425, '7 h 5 min'],
  [479.6, '8 h'],
  [45, '45 min'],
])('%d minutes of sleep reads "%s"', (minutes, expected) => {
  expect(formatSleep(minutes)).toBe(expected);
});
