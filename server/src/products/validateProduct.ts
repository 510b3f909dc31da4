import type { Product } from './ProductStore.ts';

const MAX_KCAL = 900;
// Above 100, because labels round each macronutrient.
const MAX_MACRO_TOTAL_G = 105;

export type SkipReason =
  | 'invalid barcode'
  | 'no YYYY-MM-DD publication_date in food.csv'
  | 'no description'
  | 'superseded by a later record of the barcode'
  | 'no calories or protein'
  | 'implausible nutrients';

export interface ProductCandidate extends Omit<Product, 'name' | 'kcal' | 'proteinG'> {
  fdcId: number;
  publicationDateNumber: number;
  name: string | null;
  kcal: number | null;
  proteinG: number | null;
}

export function validateProduct(candidate: ProductCandidate): Product | SkipReason {
  const { fdcId, publicationDateNumber, name, kcal, proteinG, ...fields } = candidate;
  if (name === null) return 'no description';
  if (kcal === null || proteinG === null) return 'no calories or protein';

  const carbsG = fields.carbsG ?? 0;
  const fatG = fields.fatG ?? 0;
  const isPlausible =
    Math.min(kcal, proteinG, carbsG, fatG) >= 0 &&
    kcal <= MAX_KCAL &&
    proteinG + carbsG + fatG <= MAX_MACRO_TOTAL_G;
  return isPlausible ? { name, kcal, proteinG, ...fields } : 'implausible nutrients';
}
