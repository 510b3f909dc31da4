import type { MealMethod } from '@evenstep/core';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createUnsyncedIndex, RECORD_COLUMNS } from './recordTable.ts';

export const meals = sqliteTable(
  'meals',
  {
    ...RECORD_COLUMNS,
    eatenAt: text().notNull(),
    utcOffsetMinutes: integer().notNull(),
    method: text().$type<MealMethod>().notNull(),
    photoPath: text(),
  },
  (table) => [createUnsyncedIndex('meals', table), index('meals_eaten_at').on(table.eatenAt)],
);

export const foodItems = sqliteTable(
  'food_items',
  {
    ...RECORD_COLUMNS,
    mealId: text().notNull(),
    itemIndex: integer().notNull(),
    name: text().notNull(),
    grams: real(),
    kcal: real().notNull(),
    proteinG: real().notNull(),
    carbsG: real().notNull(),
    fatG: real().notNull(),
    barcode: text(),
  },
  (table) => [
    createUnsyncedIndex('food_items', table),
    index('food_items_meal_id').on(table.mealId),
    index('food_items_barcode').on(table.barcode),
  ],
);
