import { expect, test } from 'vitest';
import {
  calculateWeightLoss,
  formatHeight,
  formatWeight,
  formatWeightChange,
  formatWeightLoss,
  formatWeightRate,
} from '../index.ts';

test.each([
  ['95.0 kg', formatWeight, 95, 'metric'],
  ['191.1 lb', formatWeight, 86.7, 'imperial'],
  ['−1.1 kg', formatWeightChange, -1.1, 'metric'],
  ['+2.2 lb', formatWeightChange, 1, 'imperial'],
  ['−0.60 kg', formatWeightRate, -0.6, 'metric'],
  ['170 cm', formatHeight, 170, 'metric'],
  ['6 ft 0 in', formatHeight, 182.5, 'imperial'],
])('formats %s', (expected, formatValue, value, unitSystem) => {
  expect(formatValue(value, unitSystem)).toBe(expected);
});

test.each([
  [86.7, '8.3 kg lost (8.7%)'],
  [96.2, '1.2 kg gained (1.3%)'],
  [95.01, 'No change'],
])('95 kg to %d kg reads "%s"', (weightKg, expected) => {
  expect(formatWeightLoss(calculateWeightLoss({ baselineKg: 95, weightKg }), 'metric')).toBe(
    expected,
  );
});
