import { z } from 'zod';
import {
  createDecimalSchema,
  createOptionalDecimalSchema,
  formatDecimalText,
  parseDecimal,
  type DecimalSeparator,
} from '../numbers/index.ts';
import { foodItemSchema, type RecordFields } from '../records/index.ts';
import type { FoodDraft } from './foodDraft.ts';
import { mapNutrients, sumNutrients, type Nutrients } from './nutritionTotals.ts';
import { scalePortion, type Portion } from './portion.ts';

const MAX_FOOD_KCAL = 3000;

export type FoodFields = Omit<RecordFields<'foodItem'>, 'mealId' | 'itemIndex'>;

type PortionText = Record<keyof Portion, string>;

export interface FoodText extends PortionText, Omit<FoodDraft, keyof Portion> {
  /** What a new amount is scaled from, so that rounding errors do not accumulate while typing. */
  basePortion: Portion;
}

export function createFoodTextSchema(
  decimalSeparator: DecimalSeparator,
): z.ZodType<FoodFields, FoodText> {
  const { name, barcode, grams, proteinG, carbsG, fatG } = foodItemSchema.shape;
  const optionalSchema = createOptionalDecimalSchema(decimalSeparator);
  const zeroDefaultSchema = optionalSchema.transform((amount) => amount ?? 0);
  return z
    .object({
      name,
      barcode,
      grams: optionalSchema.pipe(grams),
      proteinG: createDecimalSchema(decimalSeparator, 'Enter the protein.').pipe(proteinG),
      kcal: createDecimalSchema(decimalSeparator, 'Enter the calories.').pipe(
        z.number().max(MAX_FOOD_KCAL, 'Enter at most 3,000 kcal.'),
      ),
      carbsG: zeroDefaultSchema.pipe(carbsG),
      fatG: zeroDefaultSchema.pipe(fatG),
      basePortion: z.custom<Portion>(),
    })
    .transform(({ basePortion, ...fields }) => fields);
}

function formatPortionText(portion: Portion, decimalSeparator: DecimalSeparator): PortionText {
  return {
    grams: formatDecimalText(portion.grams, decimalSeparator),
    ...mapNutrients((nutrient) => formatDecimalText(portion[nutrient], decimalSeparator)),
  };
}

/** Blank and invalid fields become null. */
export function parsePortionText(text: PortionText, decimalSeparator: DecimalSeparator): Portion {
  return {
    grams: parseDecimal({ text: text.grams, decimalSeparator }),
    ...mapNutrients((nutrient) => parseDecimal({ text: text[nutrient], decimalSeparator })),
  };
}

export function toFoodText(draft: FoodDraft, decimalSeparator: DecimalSeparator): FoodText {
  const { name, barcode, packaging, grams, kcal, proteinG, carbsG, fatG } = draft;
  const basePortion = draft.basePortion ?? { grams, kcal, proteinG, carbsG, fatG };
  return { name, barcode, packaging, basePortion, ...formatPortionText(draft, decimalSeparator) };
}

/** Returns `food` with a typed amount, and with each known nutrient scaled to that amount. */
export function changeFoodAmount(
  food: FoodText,
  gramsText: string,
  decimalSeparator: DecimalSeparator,
): FoodText {
  const grams = parseDecimal({ text: gramsText, decimalSeparator });
  const scaledText = formatPortionText(scalePortion(food.basePortion, grams), decimalSeparator);
  return {
    ...food,
    grams: gramsText,
    ...mapNutrients((nutrient) => scaledText[nutrient] || food[nutrient]),
  };
}

/** Returns whether the food's calories are a number outside 0 to 3,000 kcal. */
export function isFoodFlagged(food: FoodText, decimalSeparator: DecimalSeparator): boolean {
  const kcal = parseDecimal({ text: food.kcal, decimalSeparator });
  return kcal === null ? /^-\d/.test(food.kcal) : kcal > MAX_FOOD_KCAL;
}

export function sumFoodTexts(
  foods: readonly FoodText[],
  decimalSeparator: DecimalSeparator,
): Nutrients {
  const portions = foods.map((food) => parsePortionText(food, decimalSeparator));
  return sumNutrients(
    portions.map((portion) => mapNutrients((nutrient) => portion[nutrient] ?? 0)),
  );
}
