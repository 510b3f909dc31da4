import {
  createEmptyFoodDraft,
  createMealTextSchema,
  getDefaultMealTime,
  localDateSchema,
  toFoodText,
  type FoodDraft,
  type Meal,
  type MealFormValues,
  type MealMethod,
  type MealText,
} from '@evenstep/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { MealPhoto } from '../../../services/mealPhotos/MealPhotos.ts';
import { useServices } from '../../../services/ServicesContext.ts';
import type { MealParams } from '../mealRoutes.ts';

/** What a logging method passes to the editor. */
export interface MealEditorInput {
  method: MealMethod;
  foods: FoodDraft[];
  /** A new photo, which is stored when the meal is saved. */
  photo?: MealPhoto;
  /** Tells the user where `foods` came from. */
  notice?: string;
  editedMeal?: Meal;
}

export type MealForm = UseFormReturn<MealText, unknown, MealFormValues>;

export function useMealForm({ foods, editedMeal }: MealEditorInput): MealForm {
  const { getNow, locale } = useServices();
  const date = localDateSchema.safeParse(useLocalSearchParams<MealParams>().date).data;
  const initialFoods = foods.length > 0 ? foods : [createEmptyFoodDraft()];
  return useForm({
    resolver: zodResolver(createMealTextSchema(locale.decimalSeparator, getNow)),
    defaultValues: {
      time: editedMeal
        ? { instant: editedMeal.eatenAt, utcOffsetMinutes: editedMeal.utcOffsetMinutes }
        : getDefaultMealTime(date, getNow()),
      foods: initialFoods.map((food) => toFoodText(food, locale.decimalSeparator)),
    },
  });
}
