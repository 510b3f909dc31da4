import {
  getInstantBounds,
  getLocalDate,
  isDateInRange,
  type DateRange,
  type FoodItem,
  type Meal,
} from '@evenstep/core';
import { between, eq, sql } from 'drizzle-orm';
import type { Database } from '../services/databaseFiles/DatabaseFiles.ts';
import { cacheStatement } from './cacheStatement.ts';
import { getRecordColumns } from './recordTables.ts';
import { foodItems, meals } from './schema/food.ts';
import { tombstones } from './schema/local.ts';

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

export function listDeletedMealIds(database: Database): string[] {
  return database
    .select({ id: tombstones.id })
    .from(tombstones)
    .where(eq(tombstones.recordType, 'meal'))
    .all()
    .map(({ id }) => id);
}
