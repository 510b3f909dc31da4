import {
  addDays,
  getNutritionTargets,
  isLowIntake,
  listDailyNutrition,
  LOW_INTAKE_DAY_COUNT,
  sumNutrients,
  type FoodItem,
  type LocalDate,
  type Meal,
} from '@evenstep/core';
import { listMealItems, listRecentFoodItems } from '../../db/foodItems.ts';
import { listMealsInRange } from '../../db/meals.ts';
import { getProfile } from '../../db/profiles.ts';
import { defineQuery } from '../../db/query.ts';
import { findLatestWeightEntry } from '../../db/weightEntries.ts';

const MEAL_SOURCES = ['meal', 'foodItem'] as const;

export interface LoggedMeal extends Meal {
  items: FoodItem[];
}

export const nutritionTargetsQuery = defineQuery(
  ['profile', 'weightEntry'],
  (database, today: LocalDate) =>
    getNutritionTargets({
      profile: getProfile(database),
      latestWeightKg: findLatestWeightEntry(database)?.weightKg ?? null,
      today,
    }),
);

export const foodTodayQuery = defineQuery(
  [...MEAL_SOURCES, ...nutritionTargetsQuery.sources],
  (database, today: LocalDate) => {
    const targets = nutritionTargetsQuery.loadResult(database, today);
    const range = { startDate: addDays(today, -LOW_INTAKE_DAY_COUNT), endDate: today };
    const days = listDailyNutrition(listMealsInRange(database, range));
    const totals = days.find(({ date }) => date === today);
    return {
      targets,
      totals: totals ?? sumNutrients([]),
      hasMeals: totals !== undefined,
      hasLowIntake: isLowIntake({ days, proteinTargetG: targets.proteinG, today }),
    };
  },
);

export const foodDayQuery = defineQuery(MEAL_SOURCES, (database, date: LocalDate) => {
  const { meals, foodItems } = listMealsInRange(database, { startDate: date, endDate: date });
  const loggedMeals: LoggedMeal[] = meals.map((meal) => ({
    ...meal,
    items: foodItems.filter(({ mealId }) => mealId === meal.id),
  }));
  return {
    // Sync can deliver a meal before its items.
    meals: loggedMeals.filter(({ items }) => items.length > 0),
    totals: sumNutrients(foodItems),
  };
});

export const mealItemsQuery = defineQuery(['foodItem'], listMealItems);

export const recentFoodsQuery = defineQuery(MEAL_SOURCES, listRecentFoodItems);
