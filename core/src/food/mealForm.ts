import { z } from 'zod';
import {
  getDeviceDate,
  toDeviceDateTime,
  toRecordTime,
  type LocalDate,
  type RecordTime,
} from '../dates/index.ts';
import { createPastTimeSchema } from '../forms/recordTimeForm.ts';
import type { DecimalSeparator } from '../numbers/index.ts';
import {
  toDeleteWrite,
  toSaveWrite,
  type RecordFields,
  type RecordWrite,
} from '../records/index.ts';
import { createFoodTextSchema, type FoodFields, type FoodText } from './foodForm.ts';

export const MAX_FOODS_PER_MEAL = 100;

export interface MealText {
  time: RecordTime;
  foods: FoodText[];
}

export interface MealFormValues {
  time: RecordTime;
  foods: FoodFields[];
}

export function createMealTextSchema(
  decimalSeparator: DecimalSeparator,
  getNow: () => Date,
): z.ZodType<MealFormValues, MealText> {
  return z.object({
    time: createPastTimeSchema(getNow),
    foods: z.array(createFoodTextSchema(decimalSeparator)),
  });
}

/** Returns noon for a past `date`, and `now` otherwise. */
export function getDefaultMealTime(date: LocalDate | undefined, now: Date): RecordTime {
  return toRecordTime(date && date < getDeviceDate(now) ? toDeviceDateTime(date, '12:00') : now);
}

export function getMealPhotoPath(mealId: string): string {
  return `${mealId}.jpg`;
}

/** Returns the writes that replace a meal. Foods take `editedItemIds` in order; unused ids are deleted. */
export function toMealSaveWrites(input: {
  meal: RecordFields<'meal'> & { id: string };
  foods: readonly FoodFields[];
  editedItemIds: readonly string[];
  createId: () => string;
}): RecordWrite[] {
  const { meal, foods, editedItemIds, createId } = input;
  return [
    toSaveWrite('meal', meal),
    ...foods.map((food, itemIndex) =>
      toSaveWrite('foodItem', {
        ...food,
        id: editedItemIds[itemIndex] ?? createId(),
        mealId: meal.id,
        itemIndex,
      }),
    ),
    ...editedItemIds.slice(foods.length).map((id) => toDeleteWrite('foodItem', id)),
  ];
}

export function toMealDeleteWrites(mealId: string, itemIds: readonly string[]): RecordWrite[] {
  return [...itemIds.map((id) => toDeleteWrite('foodItem', id)), toDeleteWrite('meal', mealId)];
}
