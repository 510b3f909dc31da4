import { describe, expect, test } from 'vitest';
import { createProfile } from '../../../test/factories.ts';
import { calculateCalorieTarget, calculateProteinTarget, getNutritionTargets } from '../index.ts';

test.each([
  [80, 110],
  [87.5, 125],
  [40, 60],
  [200, 250],
  [null, null],
])('a goal weight of %s kg gives a protein target of %s g', (goalWeightKg, expected) => {
  expect(calculateProteinTarget({ goalWeightKg })).toBe(expected);
});

test.each([
  [95, 170, 40, 'female', 'beginner', 1647],
  [120, 182, 55, 'male', 'advanced', 2498],
  [95, 170, null, null, 'beginner', 1722],
  [95, 170, 40, 'female', null, 1647],
  [62, 152, 70, 'female', 'beginner', 1200],
])(
  '%d kg, %d cm, age %s, %s, %s gives %d kcal',
  (weightKg, heightCm, ageYears, sex, fitnessLevel, expected) => {
    expect(calculateCalorieTarget({ weightKg, heightCm, ageYears, sex, fitnessLevel })).toBe(
      expected,
    );
  },
);

describe('getNutritionTargets', () => {
  const BODY = { heightCm: 170, startWeightKg: 95, goalWeightKg: 80 };
  const getTargets = (fields, latestWeightKg) =>
    getNutritionTargets({ profile: createProfile(fields), latestWeightKg, today: '2027-01-11' });

  test('calculates from the latest weight', () => {
    expect(getTargets({ ...BODY, birthYear: 1987, sex: 'female' }, 86.7)).toEqual({
      proteinG: 110,
      kcal: 1539,
      isEstimate: false,
    });
  });

  test('estimates from the start weight without an entry, age or sex', () => {
    expect(getTargets(BODY, null)).toEqual({ proteinG: 110, kcal: 1722, isEstimate: true });
  });

  test('keeps the targets that the user set', () => {
    expect(getTargets({ ...BODY, proteinTargetG: 130, calorieTargetKcal: 1800 }, 90)).toEqual({
      proteinG: 130,
      kcal: 1800,
      isEstimate: false,
    });
  });

  test('has no targets without a goal weight and a height', () => {
    expect(getTargets({}, 90)).toEqual({ proteinG: null, kcal: null, isEstimate: false });
  });
});
