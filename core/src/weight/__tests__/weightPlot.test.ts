import { describe, expect, it } from 'vitest';
import { createProfile, createWeightEntry } from '../../../test/factories.ts';
import { addDays, createWeightPlot, getWeightSeries } from '../../index.ts';

const PLOT = { left: 0, right: 300, top: 0, bottom: 120 };

function createSeries(weightsByDate, { profile = {}, preset = 'all' } = {}) {
  const weightEntries = Object.entries(weightsByDate).map(([date, weightKg]) =>
    createWeightEntry({ date, weightKg }),
  );
  return getWeightSeries({
    profile: createProfile(profile),
    weightEntries,
    firstEntryDate: weightEntries[0].date,
    preset,
    today: '2027-01-31',
  });
}

function createPlot(weightsByDate, profile = {}) {
  return createWeightPlot({
    series: createSeries(weightsByDate),
    profile: createProfile(profile),
    plot: PLOT,
    fontSize: 10,
  });
}

describe('getWeightSeries', () => {
  const profile = { startWeightKg: 100, startWeightDate: '2026-06-01' };

  it('starts with a dated start weight that has no entry', () => {
    expect(createSeries({ '2027-01-04': 95 }, { profile })).toMatchObject({
      range: { startDate: '2026-06-01', endDate: '2027-01-31' },
      weights: [{ weightKg: 100 }, { weightKg: 95 }],
    });
  });

  it('prefers the entry on the start date', () => {
    expect(createSeries({ '2026-06-01': 99 }, { profile }).weights).toMatchObject([
      { weightKg: 99 },
    ]);
  });

  it('omits a start weight before the preset', () => {
    expect(createSeries({ '2027-01-04': 95 }, { profile, preset: 'threeMonths' })).toMatchObject({
      range: { startDate: '2026-11-01' },
      weights: [{ weightKg: 95 }],
    });
  });

  it('spans at least a week, and includes an entry dated after today', () => {
    expect(createSeries({ '2027-02-01': 95 }).range).toEqual({
      startDate: '2027-01-24',
      endDate: '2027-02-01',
    });
  });
});

describe('createWeightPlot', () => {
  it('spaces dots by elapsed days', () => {
    const { dots } = createPlot({ '2027-01-01': 95, '2027-01-04': 94, '2027-01-16': 93 });

    expect(dots.map(({ x }) => x)).toEqual([0, 30, 150]);
  });

  it('extends the scale to the goal', () => {
    const { dots, goalY } = createPlot({ '2027-01-01': 100 }, { goalWeightKg: 80 });

    expect(dots[0].y).toBeCloseTo(10);
    expect(goalY).toBeCloseTo(110);
  });

  it('moves the goal label to the end that the weights leave free', () => {
    const weights = { '2027-01-01': 83, '2027-01-04': 77, '2027-01-20': 76 };

    const { goalLabel } = createPlot(weights, { goalWeightKg: 80 });

    expect(goalLabel.text).toBe('Goal 80.0 kg');
    expect(goalLabel.x).toBeGreaterThan(250);
  });

  it('centres a single weight vertically', () => {
    expect(createPlot({ '2027-01-31': 95 })).toMatchObject({
      dots: [{ x: 300, y: 60 }],
      goalY: null,
    });
  });

  it('labels round values in the unit of the profile', () => {
    const { valueTicks } = createPlot(
      { '2027-01-01': 100, '2027-01-15': 85 },
      { unitSystem: 'imperial' },
    );

    expect(valueTicks.map(({ label }) => label)).toEqual(['190', '200', '210', '220']);
  });

  it.each([
    ['2027-01-22', ''],
    ['2027-01-23', 'M0,60L220,60'],
  ])('has a gap path from 2027-01-01 to %s of "%s"', (date, expectedPath) => {
    expect(createPlot({ '2027-01-01': 95, [date]: 95 }).gapPath).toBe(expectedPath);
  });

  it('reduces 10 years to two points a column and keeps a one-day peak', () => {
    const entries = Array.from({ length: 3650 }, (_, index) => [
      addDays('2027-01-31', index - 3649),
      index === 2000 ? 100 : 80 + (index % 3),
    ]);

    const { linePath } = createPlot(Object.fromEntries(entries));

    expect(linePath.split('L').length).toBeLessThanOrEqual(604);
    expect(linePath).toContain(',10L');
  });
});
