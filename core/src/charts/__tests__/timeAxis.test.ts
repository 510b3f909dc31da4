import { pairs } from 'd3-array';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../../dates/index.ts';
import { createTimeAxis, estimateTextWidth, findNearestDate, getChartRange } from '../index.ts';

function createAxis(startDate, endDate, options = {}) {
  return createTimeAxis({
    range: { startDate, endDate },
    plot: { left: 0, right: 300 },
    fontSize: 11,
    ...options,
  });
}

test('spaces dates by elapsed time, and inverts to the nearest date in the range', () => {
  const { getX, getDate } = createAxis('2027-01-01', '2027-01-31');

  expect(['2027-01-01', '2027-01-04', '2027-01-31'].map(getX)).toEqual([0, 30, 300]);
  expect([-20, 34, 400].map(getDate)).toEqual(['2027-01-01', '2027-01-04', '2027-01-31']);
});

test.each([
  ['2027-01-04', '2027-01-04', {}, 'Jan 4'],
  ['2027-01-04', '2027-01-06', {}, 'Jan 4, Jan 5, Jan 6'],
  ['2026-09-20', '2027-02-10', {}, 'Oct, Nov, Dec, Jan, Feb'],
  ['2026-09-20', '2027-02-10', { includesYear: true }, 'Oct 2026, Nov, Dec, Jan 2027, Feb'],
  ['2023-06-01', '2027-02-10', {}, '2024, 2025, 2026, 2027'],
])('labels %s to %s with %j', (startDate, endDate, options, expectedLabels) => {
  expect(
    createAxis(startDate, endDate, options)
      .ticks.map(({ label }) => label)
      .join(', '),
  ).toBe(expectedLabels);
});

test('has labels, and none that collide, at any length and width', async () => {
  await fc.assert(
    fc.property(
      fc.nat(4000),
      fc.nat(365),
      fc.integer({ min: 200, max: 700 }),
      (dayCount, offset, right) => {
        const startDate = addDays('2016-01-01', offset);
        const { ticks } = createAxis(startDate, addDays(startDate, dayCount), {
          plot: { left: 0, right },
        });
        const edges = ticks.flatMap(({ label, labelX }) =>
          [-0.5, 0.5].map((side) => labelX + side * estimateTextWidth(label, 11)),
        );

        expect(ticks).not.toEqual([]);
        expect(
          pairs([-0.01, ...edges, right + 0.01]).filter(([first, second]) => first >= second),
        ).toEqual([]);
      },
    ),
    { seed: 20270104, numRuns: 200 },
  );
});

test.each([
  ['threeMonths', '2026-10-05'],
  ['oneYear', '2026-03-01'],
  ['all', '2026-03-01'],
])('starts the %s range of a history from 2026-03-01 on %s', (preset, expectedDate) => {
  expect(getChartRange({ preset, firstDate: '2026-03-01', today: '2027-01-04' }).startDate).toBe(
    expectedDate,
  );
});

test('finds the nearest date, or null without dates', () => {
  expect(findNearestDate(['2027-01-04', '2027-01-11'], '2027-01-09')).toBe('2027-01-11');
  expect(findNearestDate([], '2027-01-09')).toBeNull();
});
