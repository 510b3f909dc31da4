import { greatest, range } from 'd3-array';
import { expect, test } from 'vitest';
import { createDoseLevel, createDoseLog, createMedication } from '../../../test/factories.ts';
import {
  estimateMedicationLevel,
  formatEstimatedAmount,
  hasRecentUntrackedDoses,
} from '../index.ts';
import { createHistory } from './editFixtures.ts';

function getTime(hour) {
  return new Date(Date.parse('2027-01-04T09:00:00Z') + hour * 3_600_000);
}

/** Returns the estimate at `hour`, after 1 mg at each of `doseHours`. */
function estimateMg(productId, doseHours, hour) {
  const medication = createMedication({ productId });
  const doseLogs = doseHours.map((doseHour) =>
    createDoseLog({ amountMg: 1, takenAt: getTime(doseHour).toISOString() }),
  );
  return estimateMedicationLevel({
    medication,
    medications: [medication],
    doseLogs,
    now: getTime(hour),
    dayCount: 0,
  })?.currentMg;
}

function estimateTroughMg(productId, weekCount) {
  return estimateMg(productId, range(0, weekCount * 168, 168), weekCount * 168);
}

test.each([
  ['wegovy', 48],
  ['zepbound', 24],
  ['trulicity', 48],
  ['saxenda', 10],
])('one dose of %s peaks after %i hours', (productId, expectedHour) => {
  expect(greatest(range(100), (hour) => estimateMg(productId, [0], hour))).toBe(expectedHour);
});

test.each([
  ['wegovy', 168],
  ['zepbound', 120],
  ['trulicity', 120],
  ['saxenda', 13],
])('after absorption, %s halves in %i hours', (productId, halfLifeHours) => {
  expect(
    estimateMg(productId, [0], 5 * halfLifeHours) / estimateMg(productId, [0], 4 * halfLifeHours),
  ).toBeCloseTo(0.5, 2);
});

test.each([
  ['wegovy', 5],
  ['zepbound', 4],
])(
  'weekly %s first exceeds 95%% of steady state after %i weeks',
  (productId, expectedWeekCount) => {
    const thresholdMg = 0.95 * estimateTroughMg(productId, 30);

    expect(
      range(1, 10).find((weekCount) => estimateTroughMg(productId, weekCount) > thresholdMg),
    ).toBe(expectedWeekCount);
  },
);

test('weekly dulaglutide accumulates to within 5% of the published ratio of 1.56', () => {
  const ratio = estimateTroughMg('trulicity', 30) / estimateTroughMg('trulicity', 1);

  expect(Math.abs(ratio / 1.56 - 1)).toBeLessThan(0.05);
});

test.each([['wegovy_tablets'], [null]])('gives no estimate for product %s', (productId) => {
  expect(estimateMg(productId, [0], 48)).toBeUndefined();
});

test.each([
  ['ozempic', 0.82],
  ['zepbound', 0],
  ['rybelsus', 0],
])('after a switch to Wegovy, 1 mg of %s contributes %f mg', (productId, expectedMg) => {
  const medication = createMedication();
  const { currentMg } = estimateMedicationLevel({
    medication,
    medications: [medication, createMedication({ id: 'previous', productId })],
    doseLogs: [createDoseLog({ medicationId: 'previous', amountMg: 1 })],
    now: getTime(48),
    dayCount: 28,
  });

  expect(currentMg).toBeCloseTo(expectedMg, 2);
});

test.each([
  [12.34, 'About 12 mg'],
  [0.2051, 'About 0.21 mg'],
  [0.004, 'Under 0.01 mg'],
])('formats %f as %s', (amountMg, expectedText) => {
  expect(formatEstimatedAmount(amountMg)).toBe(expectedText);
});

test.each([
  ['2026-07-06', '2027-02-07', true],
  ['2026-07-06', '2027-02-08', false],
  ['2027-01-04', '2027-01-05', false],
])(
  'semaglutide from %s, tracked from 2027-01-04, has untracked doses on %s: %s',
  (startDate, today, expected) => {
    const history = createHistory({ levels: [createDoseLevel({ startDate })], today });

    expect(hasRecentUntrackedDoses(history, createMedication())).toBe(expected);
  },
);
