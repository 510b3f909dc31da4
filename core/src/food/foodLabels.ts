import { formatNumber } from '../numbers/index.ts';
import type { Nutrients } from './nutritionTotals.ts';

/** Returns `20 g protein · 120 kcal`, followed by ` · 200 g` when `grams` is known. */
export function formatFoodSummary(food: Nutrients & { grams?: number | null }): string {
  const summary = `${formatNumber(food.proteinG)} g protein · ${formatNumber(food.kcal)} kcal`;
  return food.grams ? `${summary} · ${formatNumber(food.grams)} g` : summary;
}
