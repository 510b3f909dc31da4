import { expect, test } from 'vitest';
import { createFoodItem, createMeal } from '../../../test/factories.ts';
import { calculateNutritionAverages, isLowIntake, listDailyNutrition } from '../index.ts';

const meals = [
  createMeal({ id: 'c', eatenAt: '2027-01-06T12:00:00Z' }),
  createMeal({ id: 'a', eatenAt: '2027-01-04T12:00:00Z' }),
  createMeal({ id: 'b', eatenAt: '2027-01-05T03:00:00Z', utcOffsetMinutes: -480 }),
];

const foodItems = [
  createFoodItem({ mealId: 'a', kcal: 400, carbsG: 0 }),
  createFoodItem({ mealId: 'b', kcal: 1000, carbsG: 0 }),
  createFoodItem({ mealId: 'c', kcal: 1600, carbsG: 100 }),
];

test('totals the items by the local date of their meal', () => {
  expect(listDailyNutrition({ meals, foodItems })).toEqual([
    { date: '2027-01-04', mealCount: 2, kcal: 1400, proteinG: 40, carbsG: 0, fatG: 2 },
    { date: '2027-01-06', mealCount: 1, kcal: 1600, proteinG: 20, carbsG: 100, fatG: 1 },
  ]);
});

test('ignores meals without items and items without a meal', () => {
  expect(listDailyNutrition({ meals, foodItems: [createFoodItem({ mealId: 'deleted' })] })).toEqual(
    [],
  );
});

test('an average includes a day of 0 g and excludes a day without meals', () => {
  const averages = calculateNutritionAverages(listDailyNutrition({ meals, foodItems }));
  expect(averages).toMatchObject({ kcal: 1500, carbsG: 50, dayCount: 2 });
});

test('no days have no average', () => {
  expect(calculateNutritionAverages([])).toBeNull();
});

test.each([
  ['three low days', { '04': 65, '05': 10, '06': 0 }, 110, true],
  ['a day at exactly the threshold', { '04': 66, '05': 10, '06': 10 }, 110, false],
  ['a day without meals', { '03': 10, '05': 10, '06': 10, '07': 10 }, 110, false],
  ['no target', { '04': 10, '05': 10, '06': 10 }, null, false],
])('isLowIntake with %s', (_title, proteinByDay, proteinTargetG, expected) => {
  const days = Object.entries(proteinByDay).map(([day, proteinG]) => ({
    date: `2027-01-${day}`,
    proteinG,
  }));
  expect(isLowIntake({ days, proteinTargetG, today: '2027-01-07' })).toBe(expected);
});
