import { describe, expect, test } from 'vitest';
import { createProfile } from '../../../test/factories.ts';
import {
  findConflictingWeight,
  findPercentLossDate,
  findWeightBaseline,
  formatBmi,
  hasLostPercent,
  listDailyWeights,
  summarizeWeightProgress,
  toKilograms,
} from '../index.ts';

function createEntry(monthDay, weightKg, source = 'manual') {
  return { date: `2027-${monthDay}`, weightKg, source };
}

test('a manual weight overrides a health-store weight in either input order', () => {
  const entries = [createEntry('01-04', 95), createEntry('01-04', 96, 'health')];
  expect(listDailyWeights(entries)).toEqual([entries[0]]);
  expect(listDailyWeights([...entries].reverse())).toEqual([entries[0]]);
});

test('without a start weight the baseline is the first manual entry', () => {
  const weightEntries = [
    createEntry('01-09', 94),
    createEntry('01-04', 95),
    createEntry('01-01', 97, 'health'),
  ];
  expect(findWeightBaseline({ profile: createProfile(), weightEntries })).toEqual({
    weightKg: 95,
    date: '2027-01-04',
  });
});

describe('summarizeWeightProgress', () => {
  const profile = createProfile({
    heightCm: 170,
    startWeightKg: 95,
    startWeightDate: '2027-01-04',
  });
  const weightEntries = [createEntry('06-01', 86.7), createEntry('02-01', 93)];

  test('uses the latest entry', () => {
    const { bmi, loss } = summarizeWeightProgress({ profile, weightEntries });
    expect([formatBmi(bmi), loss.lossKg]).toEqual(['30.0', 8.3]);
  });

  test('has no BMI without a height', () => {
    expect(summarizeWeightProgress({ profile: createProfile(), weightEntries }).bmi).toBeNull();
  });

  test('has no loss while every entry precedes the baseline', () => {
    expect(
      summarizeWeightProgress({ profile, weightEntries: [createEntry('01-01', 90)] }).loss,
    ).toBeNull();
  });
});

describe('percent thresholds', () => {
  test.each([
    [96, 91.2, 'metric', true],
    [96, 91.21, 'metric', false],
    [200, 190, 'imperial', true],
    [200, 190.1, 'imperial', false],
  ])('%d to %d (%s) is a 5 percent loss: %s', (start, end, unitSystem, expected) => {
    const [baselineKg, weightKg] = [start, end].map((weight) => toKilograms(weight, unitSystem));
    expect(hasLostPercent({ baselineKg, weightKg, percent: 5 })).toBe(expected);
  });

  test.each([5, 10])('exactly %d percent counts from every whole lb start weight', (percent) => {
    const failingWeights = Array.from({ length: 600 }, (_, index) => 100 + index).filter(
      (pounds) => {
        const weightKg = toKilograms((pounds * (100 - percent)) / 100, 'imperial');
        return !hasLostPercent({ baselineKg: toKilograms(pounds, 'imperial'), weightKg, percent });
      },
    );
    expect(failingWeights).toEqual([]);
  });

  test('the first date of a loss is not before the baseline date', () => {
    const baseline = { weightKg: 100, date: '2027-02-01' };
    const weightEntries = [
      createEntry('01-01', 90),
      createEntry('05-01', 94),
      createEntry('04-01', 95),
    ];
    expect(findPercentLossDate({ baseline, weightEntries, percent: 5 })).toBe('2027-04-01');
  });
});

describe('findConflictingWeight', () => {
  const weightEntries = [createEntry('01-01', 100), createEntry('06-01', 80)];

  test.each([
    ['2027-01-10', 90, undefined],
    ['2027-01-10', 89.9, 100],
    ['2027-05-20', 88.1, 80],
  ])('on %s, %d kg conflicts with %s', (date, weightKg, expectedKg) => {
    expect(findConflictingWeight({ weightEntries, baseline: null, date, weightKg })?.weightKg).toBe(
      expectedKg,
    );
  });

  test('compares the first entry with the baseline', () => {
    const baseline = { weightKg: 95, date: null };
    expect(
      findConflictingWeight({ weightEntries: [], baseline, date: '2027-01-04', weightKg: 59 }),
    ).toBe(baseline);
  });
});
