import { char, doublePrecision, pgTable, text } from 'drizzle-orm/pg-core';

/** Nutrient values are per 100 of `unit`. */
export const productTable = pgTable('products', {
  barcode: char({ length: 14 }).primaryKey(),
  name: text().notNull(),
  brand: text(),
  kcal: doublePrecision().notNull(),
  proteinG: doublePrecision().notNull(),
  carbsG: doublePrecision(),
  fatG: doublePrecision(),
  unit: text({ enum: ['g', 'ml'] }).notNull(),
  servingSize: doublePrecision(),
});
