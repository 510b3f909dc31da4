import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  nameSchema,
  utcOffsetSchema,
  type SyncedRecord,
} from './fields.ts';

export const MEAL_METHODS = ['photo', 'barcode', 'describe', 'manual'] as const;
export type MealMethod = (typeof MEAL_METHODS)[number];

const macroGramsSchema = z.number().min(0).max(2000, 'Enter at most 2,000 g.');

export const mealSchema = z.object({
  eatenAt: instantSchema,
  utcOffsetMinutes: utcOffsetSchema,
  method: z.enum(MEAL_METHODS),
  /** A file name in the photo directory of the phone that took the photo. */
  photoPath: z
    .string()
    .regex(/^[\w-]{1,80}\.jpg$/)
    .nullable(),
});
export type Meal = SyncedRecord<typeof mealSchema>;

export const foodItemSchema = z.object({
  mealId: idSchema,
  /** The item's position in its meal, from 0. */
  itemIndex: z.int().min(0).max(99),
  name: nameSchema,
  /** Null when the user does not know the weight. */
  grams: z
    .number()
    .positive('Enter an amount above 0.')
    .max(10_000, 'Enter at most 10,000 g.')
    .nullable(),
  kcal: z.number().min(0).max(10_000, 'Enter at most 10,000 kcal.'),
  proteinG: macroGramsSchema,
  carbsG: macroGramsSchema,
  fatG: macroGramsSchema,
  barcode: z
    .string()
    .regex(/^\d{14}$/)
    .nullable(),
});
export type FoodItem = SyncedRecord<typeof foodItemSchema>;
