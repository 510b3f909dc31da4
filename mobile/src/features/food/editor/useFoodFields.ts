import {
  changeFoodAmount,
  parsePortionText,
  toFoodText,
  type FoodDraft,
  type FoodText,
  type Nutrients,
} from '@evenstep/core';
import { useWatch } from 'react-hook-form';
import { useServices } from '../../../services/ServicesContext.ts';
import type { MealForm } from './useMealForm.ts';

export interface FoodFieldsProps {
  form: MealForm;
  index: number;
}

interface FoodFieldActions {
  food: FoodText;
  changeAmount(gramsText: string): void;
  /** Makes an amount that was typed after the nutrients the base of later changes. */
  commitAmount(): void;
  changeNutrient(nutrient: keyof Nutrients, text: string): void;
  /** Keeps the scanned barcode, if any. */
  copyFood(draft: FoodDraft): void;
}

export function useFoodFields({ form, index }: FoodFieldsProps): FoodFieldActions {
  const { decimalSeparator } = useServices().locale;
  const name = `foods.${index}` as const;
  const food = useWatch({ control: form.control, name });

  function setFood(nextFood: FoodText): void {
    form.setValue(name, nextFood, { shouldDirty: true });
    if (form.getFieldState(name).invalid) void form.trigger(name);
  }

  function setBaseFood(nextFood: FoodText): void {
    setFood({ ...nextFood, basePortion: parsePortionText(nextFood, decimalSeparator) });
  }

  return {
    food,
    changeAmount: (gramsText) =>
      setFood(changeFoodAmount(form.getValues(name), gramsText, decimalSeparator)),
    commitAmount() {
      if (!food.basePortion.grams) setBaseFood(form.getValues(name));
    },
    changeNutrient: (nutrient, text) => setBaseFood({ ...form.getValues(name), [nutrient]: text }),
    copyFood: (draft) => setFood(toFoodText({ ...draft, barcode: food.barcode }, decimalSeparator)),
  };
}
