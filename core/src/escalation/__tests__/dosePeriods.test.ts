import { describe, expect, test } from 'vitest';
import {
  createDoseLevel,
  createDoseLog,
  createSymptom,
  createWeeklySchedule,
  createWeightEntry,
} from '../../../test/factories.ts';
import { formatPeriodLength, getPeriodReasonLabel, listDosePeriods } from '../index.ts';

const LEVELS = [
  createDoseLevel({ amountMg: 0.5, startDate: '2027-01-04' }),
  createDoseLevel({ amountMg: 1, startDate: '2027-02-01' }),
  createDoseLevel({ amountMg: 0.5, startDate: '2027-03-08', changeReason: 'cost' }),
];

function listPeriods(overrides = {}) {
  return listDosePeriods({
    levels: LEVELS,
    schedules: [createWeeklySchedule()],
    doseLogs: [],
    weightEntries: [],
    symptoms: [],
    today: '2027-03-01',
    ...overrides,
  });
}

function createWeights(weightsByDate) {
  return Object.entries(weightsByDate).map(([date, weightKg]) =>
    createWeightEntry({ date: `2027-${date}`, weightKg }),
  );
}

test('a period ends before the next level, or today', () => {
  expect(listPeriods({ levels: [...LEVELS].reverse() })).toMatchObject([
    { status: 'past', change: 'start', endDate: '2027-01-31', dayCount: 28, weekCount: 4 },
    { status: 'current', change: 'increase', endDate: '2027-03-01', dayCount: 29, weekCount: 4 },
    { status: 'planned', change: 'decrease', endDate: null, dayCount: 0, dueCount: 0 },
  ]);
});

test('another medication is a switch at any amount', () => {
  const tabletLevel = createDoseLevel({
    medicationId: 'tablet',
    amountMg: 9,
    startDate: '2027-02-01',
  });
  expect(listPeriods({ levels: [LEVELS[0], tabletLevel] })[1].change).toBe('switch');
});

test('doses due exclude the pending date, and a late dose counts as logged', () => {
  const doseLogs = ['2027-02-01T09:00:00Z', '2027-02-11T09:00:00Z'].map((takenAt) =>
    createDoseLog({ takenAt }),
  );
  expect(listPeriods({ doseLogs })[1]).toMatchObject({ loggedCount: 2, dueCount: 4 });
});

test('a period before the first schedule is not tracked', () => {
  const periods = listPeriods({ schedules: [createWeeklySchedule({ startDate: '2027-02-15' })] });
  expect(periods.slice(0, 2)).toMatchObject([
    { isTracked: false, dueCount: 0 },
    { isTracked: true, dueCount: 2 },
  ]);
});

test('symptom days are counted out of the tracked days', () => {
  const periods = listPeriods({ schedules: [createWeeklySchedule({ startDate: '2027-02-15' })] });
  expect(periods.slice(0, 2)).toMatchObject([
    { untrackedDayCount: 28, countedDayCount: 0 },
    { untrackedDayCount: 14, countedDayCount: 15 },
  ]);
});

test('a symptom in untracked time makes the whole period count', () => {
  const periods = listPeriods({
    schedules: [createWeeklySchedule({ startDate: '2027-02-15' })],
    symptoms: [createSymptom({ occurredAt: '2027-02-10T09:00:00Z' })],
  });
  expect(periods[1]).toMatchObject({ symptomDayCount: 1, countedDayCount: 29 });
});

test('an open pause is split across periods and stops at today', () => {
  const schedules = [createWeeklySchedule({ endDate: '2027-01-24', pauseReason: 'supply' })];
  expect(listPeriods({ schedules }).map((period) => period.pausedDayCount)).toEqual([7, 29, 0]);
});

test('symptom days are distinct local dates', () => {
  const symptoms = [
    createSymptom({ occurredAt: '2027-01-31T09:00:00Z', severity: 2 }),
    createSymptom({ occurredAt: '2027-02-01T03:00:00Z', utcOffsetMinutes: -480, severity: 4 }),
  ];
  expect(listPeriods({ symptoms }).slice(0, 2)).toMatchObject([
    { symptomDayCount: 1, worstSeverity: 4 },
    { symptomDayCount: 0, worstSeverity: null },
  ]);
});

describe('weight change of 01-04 to 01-31', () => {
  const getChange = (weights) =>
    listPeriods({ weightEntries: createWeights(weights) })[0].weightChange;

  test('uses the entries nearest the boundaries, even outside the period', () => {
    expect(getChange({ '01-03': 100, '01-10': 99, '01-20': 98, '02-07': 95 })).toMatchObject({
      changeKg: -5,
      dayCount: 35,
      weeklyRateKg: -1,
    });
  });

  test('uses the first and last entry when none is within 7 days of a boundary', () => {
    expect(getChange({ '01-12': 100, '01-19': 101, '02-09': 90 })).toMatchObject({
      changeKg: 1,
      dayCount: 7,
    });
  });

  test('is null for entries 6 days apart', () => {
    expect(getChange({ '01-04': 100, '01-10': 99 })).toBeNull();
  });

  test.each([
    ['01-17', null],
    ['01-18', -0.5],
  ])('with a last entry on %s the rate is %s', (date, expected) => {
    expect(getChange({ '01-04': 100, [date]: 99 }).weeklyRateKg).toBe(expected);
  });
});

test('a range limits the periods and their records but not their dates', () => {
  const periods = listPeriods({
    range: { startDate: '2027-01-10', endDate: '2027-01-24' },
    weightEntries: createWeights({ '01-04': 100, '01-12': 99, '01-22': 98, '02-01': 90 }),
    symptoms: [createSymptom({ occurredAt: '2027-01-09T09:00:00Z' })],
  });
  expect(periods).toMatchObject([
    {
      startDate: '2027-01-04',
      endDate: '2027-01-31',
      countedDayCount: 15,
      dueCount: 2,
      symptomDayCount: 0,
      weightChange: { changeKg: -1, dayCount: 10 },
    },
  ]);
});

test('the reason label defaults to the kind of change', () => {
  expect(listPeriods().map(getPeriodReasonLabel)).toEqual(['Started', 'Increased', 'Cost']);
});

test('a period length is in days below one week', () => {
  expect([1, 6, 7, 64].map(formatPeriodLength)).toEqual(['1 day', '6 days', '1 week', '9 weeks']);
});
