import {
  getInstantBounds,
  getLocalDate,
  isDateInRange,
  type DateRange,
  type FoodItem,
  type Meal,
} from '@evenstep/core';
import { between, eq, isNotNull, sql } from 'drizzle-orm';
import type { Database } from '../services/databaseFiles/DatabaseFiles.ts';
import { cacheStatement } from './cacheStatement.ts';
import { getRecordColumns } from './recordTables.ts';
import { foodItems, meals } from './schema/food.ts';

const IS_IN_BOUNDS = between(meals.eatenAt, sql.placeholder('earliest'), sql.placeholder('latest'));

const getRangeStatements = cacheStatement((database) => ({
  meals: database
    .select(getRecordColumns(meals))
    .from(meals)
    .where(IS_IN_BOUNDS)
    .orderBy(meals.eatenAt)
    .prepare(),
  foodItems: database
    .select(getRecordColumns(foodItems))
    .from(meals)
    .innerJoin(foodItems, eq(foodItems.mealId, meals.id))
    .where(IS_IN_BOUNDS)
    .orderBy(meals.eatenAt, foodItems.itemIndex)
    .prepare(),
}));

/** Returns the meals whose local date is in `range`, oldest first, and their items. */
export function listMealsInRange(
  database: Database,
  range: DateRange,
): { meals: Meal[]; foodItems: FoodItem[] } {
  const statements = getRangeStatements(database);
  const bounds = getInstantBounds(range);
  const mealsInRange = statements.meals
    .all(bounds)
    .filter((meal) => isDateInRange(getLocalDate(meal.eatenAt, meal.utcOffsetMinutes), range));
  const mealIds = new Set(mealsInRange.map((meal) => meal.id));
  return {
    meals: mealsInRange,
    foodItems: statements.foodItems.all(bounds).filter((item) => mealIds.has(item.mealId)),
  };
}

export function listMealPhotoPaths(database: Database): string[] {
  const { photoPath } = meals;
  const rows = database.select({ photoPath }).from(meals).where(isNotNull(photoPath)).all();
  return rows.flatMap((row) => row.photoPath ?? []);
}
