import { roundNumber } from '../numbers/index.ts';
import { mapNutrients, type Nutrients } from './nutritionTotals.ts';

/** An amount of one food and what it contains. Null is an unknown value. */
export type Portion = Record<'grams' | keyof Nutrients, number | null>;

/** Returns `portion` at `grams`. Its nutrients stay unchanged when either amount is unknown. */
export function scalePortion(portion: Portion, grams: number | null): Portion {
  const factor = grams && portion.grams ? grams / portion.grams : 1;
  return {
    grams,
    ...mapNutrients((nutrient) => {
      const amount = portion[nutrient];
      if (amount === null || factor === 1) return amount;
      return roundNumber(amount * factor, nutrient === 'kcal' ? 0 : 1);
    }),
  };
}
