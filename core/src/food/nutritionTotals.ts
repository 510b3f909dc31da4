import { group, groups, range, sort, sum } from 'd3-array';
import { addDays, fromEpochDay, getLocalEpochDay, type LocalDate } from '../dates/index.ts';
import { roundNumber } from '../numbers/index.ts';
import type { FoodItem, Meal } from '../records/index.ts';

export const LOW_INTAKE_DAY_COUNT = 3;
const LOW_INTAKE_FRACTION = 0.6;

export type Nutrients = Pick<FoodItem, 'kcal' | 'proteinG' | 'carbsG' | 'fatG'>;

export interface DailyNutrition extends Nutrients {
  date: LocalDate;
  mealCount: number;
}

export interface NutritionAverages extends Nutrients {
  /** The days that have a meal: the denominator of each average. */
  dayCount: number;
}

export function mapNutrients<Value>(
  getAmount: (nutrient: keyof Nutrients) => Value,
): Record<keyof Nutrients, Value> {
  return {
    kcal: getAmount('kcal'),
    proteinG: getAmount('proteinG'),
    carbsG: getAmount('carbsG'),
    fatG: getAmount('fatG'),
  };
}

export function sumNutrients(items: readonly Nutrients[]): Nutrients {
  // Rounding removes floating-point error, which would depend on the order of `items`.
  return mapNutrients((nutrient) =>
    roundNumber(
      sum(items, (item) => item[nutrient]),
      3,
    ),
  );
}

/** Returns the totals of each date that has a meal, oldest first. */
export function listDailyNutrition(input: {
  meals: readonly Pick<Meal, 'id' | 'eatenAt' | 'utcOffsetMinutes'>[];
  foodItems: readonly (Nutrients & Pick<FoodItem, 'mealId'>)[];
}): DailyNutrition[] {
  const itemsByMealId = group(input.foodItems, (item) => item.mealId);
  // Sync can deliver a meal before its items; it must not count as a day of 0 kcal.
  const meals = input.meals.filter((meal) => itemsByMealId.has(meal.id));
  const mealsByDay = groups(meals, (meal) => getLocalEpochDay(meal.eatenAt, meal.utcOffsetMinutes));
  return sort(mealsByDay, ([day]) => day).map(([day, dayMeals]) => ({
    date: fromEpochDay(day),
    mealCount: dayMeals.length,
    ...sumNutrients(dayMeals.flatMap((meal) => itemsByMealId.get(meal.id) ?? [])),
  }));
}

/** Returns null when `days` is empty. */
export function calculateNutritionAverages(days: readonly Nutrients[]): NutritionAverages | null {
  if (days.length === 0) return null;
  const totals = sumNutrients(days);
  return { dayCount: days.length, ...mapNutrients((nutrient) => totals[nutrient] / days.length) };
}

/** Subtracts whole grams, so that the result and the displayed total add up to the target. */
export function calculateRemainingProtein(totals: Nutrients, proteinTargetG: number): number {
  return Math.max(proteinTargetG - roundNumber(totals.proteinG, 0), 0);
}

/** Returns whether each of the 3 days before `today` has a meal and under 60% of the target. */
export function isLowIntake(input: {
  days: readonly Pick<DailyNutrition, 'date' | 'proteinG'>[];
  proteinTargetG: number | null;
  today: LocalDate;
}): boolean {
  if (input.proteinTargetG === null) return false;
  const thresholdG = roundNumber(input.proteinTargetG * LOW_INTAKE_FRACTION, 3);
  return range(-LOW_INTAKE_DAY_COUNT, 0)
    .map((offset) => addDays(input.today, offset))
    .every((date) => input.days.some((day) => day.date === date && day.proteinG < thresholdG));
}
