import type { FoodItem } from '@evenstep/core';
import { desc, eq } from 'drizzle-orm';
import type { Database } from '../services/databaseFiles/DatabaseFiles.ts';
import { getRecordColumns } from './recordTables.ts';
import { foodItems, meals } from './schema/food.ts';

const RECENT_ITEM_COUNT = 300;
const RECORD_SELECTION = getRecordColumns(foodItems);

export function listMealItems(database: Database, mealId: string): FoodItem[] {
  return database
    .select(RECORD_SELECTION)
    .from(foodItems)
    .where(eq(foodItems.mealId, mealId))
    .orderBy(foodItems.itemIndex)
    .all();
}

/** Returns the items of the latest meals, newest first. */
export function listRecentFoodItems(database: Database): FoodItem[] {
  // CROSS JOIN fixes the join order, so SQLite walks the `eatenAt` index instead of sorting every item.
  return database
    .select(RECORD_SELECTION)
    .from(meals)
    .crossJoin(foodItems)
    .where(eq(foodItems.mealId, meals.id))
    .orderBy(desc(meals.eatenAt), foodItems.itemIndex)
    .limit(RECENT_ITEM_COUNT)
    .all();
}

/** Returns the item with `barcode` that was saved last. */
export function findFoodItemByBarcode(database: Database, barcode: string): FoodItem | null {
  const item = database
    .select(RECORD_SELECTION)
    .from(foodItems)
    .where(eq(foodItems.barcode, barcode))
    .orderBy(desc(foodItems.updatedAt))
    .limit(1)
    .get();
  return item ?? null;
}
