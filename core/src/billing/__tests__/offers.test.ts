import { expect, it } from 'vitest';
import { calculateAnnualSavingPercent, getFirstChargeDate } from '../offers.ts';

function createPlan(overrides) {
  return { id: 'monthly', priceText: '$8', priceAmount: 8, trialDuration: null, ...overrides };
}

it.each([
  [{ days: 15 }, '2027-02-15'],
  [{ weeks: 2 }, '2027-02-14'],
  [{ months: 1 }, '2027-02-28'],
  [null, '2027-01-31'],
])('dates the first charge after the trial %j on %s', (trialDuration, expectedDate) => {
  expect(getFirstChargeDate(createPlan({ trialDuration }), '2027-01-31')).toBe(expectedDate);
});

it.each([
  [50, 47],
  [96, null],
  [120, null],
])('compares an annual price of %d with 8 a month', (priceAmount, expectedPercent) => {
  const plans = [createPlan({}), createPlan({ id: 'annual', priceAmount })];

  expect(calculateAnnualSavingPercent(plans)).toBe(expectedPercent);
});
