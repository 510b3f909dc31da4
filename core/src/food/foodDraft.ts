import { roundNumber } from '../numbers/index.ts';
import { MAX_NAME_LENGTH } from '../records/index.ts';
import type { MealDraft } from './mealRecognition.ts';
import { mapNutrients } from './nutritionTotals.ts';
import { scalePortion, type Portion } from './portion.ts';
import type { FoodProduct } from './product.ts';

const PRODUCT_REFERENCE_AMOUNT = 100;

/** The initial values of one food in the meal editor. A stored `FoodItem` is one too. */
export interface FoodDraft extends Portion {
  name: string;
  barcode: string | null;
  packaging?: Pick<FoodProduct, 'unit' | 'servingSize'>;
  /** The unrounded values that this portion was scaled from. */
  basePortion?: Portion;
}

function toFoodName(text: string): string {
  const name = text.trim().replace(/\s+/g, ' ');
  if (name.length <= MAX_NAME_LENGTH) return name;
  // The pattern removes the first half of a surrogate pair that the slice has split.
  return `${name.slice(0, MAX_NAME_LENGTH - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

export function createEmptyFoodDraft(name = ''): FoodDraft {
  return { name: toFoodName(name), barcode: null, grams: null, ...mapNutrients(() => null) };
}

/** Returns one serving of `product`, or 100 g or ml when its serving size is unknown. */
export function toProductFoodDraft(product: FoodProduct): FoodDraft {
  const { name, brand, barcode, unit, kcal, proteinG, carbsG, fatG } = product;
  const basePortion = { grams: PRODUCT_REFERENCE_AMOUNT, kcal, proteinG, carbsG, fatG };
  const servingSize = roundNumber(product.servingSize ?? 0, 1) || null;
  const needsBrand = brand && !name.toLowerCase().includes(brand.toLowerCase());
  return {
    name: toFoodName(needsBrand ? `${name} (${brand})` : name),
    barcode,
    packaging: { unit, servingSize },
    basePortion,
    ...scalePortion(basePortion, servingSize ?? PRODUCT_REFERENCE_AMOUNT),
  };
}

export function toRecognizedFoodDrafts({ items }: MealDraft): FoodDraft[] {
  return items.map((item) => ({
    ...createEmptyFoodDraft(item.name),
    grams: item.grams > 0 ? roundNumber(item.grams, 1) : null,
    ...mapNutrients((nutrient) => roundNumber(item[nutrient], 1)),
  }));
}
