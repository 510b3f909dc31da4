import { afterEach, expect, test, vi } from 'vitest';
import { calculateDailyMetrics, getHealthRange } from '../index.ts';

function calculateMetrics(samples, timeZone = 'UTC') {
  vi.stubEnv('TZ', timeZone);
  return calculateDailyMetrics(samples, { startDate: '2026-01-01', endDate: '2026-01-30' });
}

function createSample(dayAndTime, value) {
  return { time: new Date(`2026-01-${dayAndTime}Z`), value };
}

function createInterval(start, end) {
  return { startTime: new Date(`2026-01-${start}Z`), endTime: new Date(`2026-01-${end}Z`) };
}

afterEach(() => vi.unstubAllEnvs());

test('the range is today and the 29 days before it', () => {
  expect(getHealthRange('2026-01-30')).toEqual({ startDate: '2026-01-01', endDate: '2026-01-30' });
});

test('evening steps in New York count for the local date', () => {
  expect(calculateMetrics({ steps: [createSample('21T02:30', 600)] }, 'America/New_York')).toEqual({
    '2026-01-20': { steps: 600 },
  });
});

test('overlapping sleep intervals count once, on the wake date', () => {
  const sleep = [createInterval('21T01:00', '21T02:00'), createInterval('20T23:00', '21T06:30')];
  expect(calculateMetrics({ sleep })).toEqual({ '2026-01-21': { sleepMinutes: 450 } });
});

test('sleep that is interrupted before midnight counts for the wake date', () => {
  const sleep = [createInterval('20T22:00', '20T23:30'), createInterval('21T00:00', '21T06:00')];
  expect(calculateMetrics({ sleep })).toEqual({ '2026-01-21': { sleepMinutes: 450 } });
});

test('an afternoon nap counts for its own date', () => {
  const sleep = [createInterval('20T14:00', '20T14:30'), createInterval('20T23:00', '21T06:00')];
  expect(calculateMetrics({ sleep })).toEqual({
    '2026-01-20': { sleepMinutes: 30 },
    '2026-01-21': { sleepMinutes: 420 },
  });
});

test('the incomplete night at the start of the range is omitted', () => {
  expect(calculateMetrics({ sleep: [createInterval('01T00:00', '01T06:00')] })).toEqual({});
});

test('heart values are averaged, and the latest weight of a date is kept to the gram', () => {
  expect(
    calculateMetrics({
      hrvMs: [createSample('20T01:00', 40), createSample('20T03:00', 45)],
      restingHr: [createSample('20T01:00', 60), createSample('20T03:00', 63)],
      weightKg: [createSample('20T20:00', 86.18255), createSample('20T07:00', 87)],
    }),
  ).toEqual({ '2026-01-20': { hrvMs: 42.5, restingHr: 62, weightKg: 86.183 } });
});

test('implausible samples are omitted, and the others are kept', () => {
  expect(
    calculateMetrics({
      steps: [createSample('20T00:00', 5_000_000)],
      sleep: [createInterval('15T00:00', '20T08:00'), createInterval('20T00:00', '20T07:00')],
      hrvMs: [
        createSample('20T01:00', NaN),
        createSample('20T02:00', 4000),
        createSample('20T03:00', 45),
      ],
      restingHr: [createSample('20T01:00', 0)],
      weightKg: [createSample('20T07:00', 87), createSample('20T08:00', 4.2)],
    }),
  ).toEqual({ '2026-01-20': { sleepMinutes: 420, hrvMs: 45, weightKg: 87 } });
});

test('a sample dated after the range is omitted', () => {
  expect(calculateMetrics({ weightKg: [createSample('31T07:00', 87)] })).toEqual({});
});
