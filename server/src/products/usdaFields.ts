import { MAX_NAME_LENGTH, normalizeBarcode } from '@evenstep/core';
import { ImportError } from './ImportError.ts';
import type { Product } from './ProductStore.ts';

export const USDA_FILE_NAMES = {
  foods: 'food.csv',
  brandedFoods: 'branded_food.csv',
  nutrients: 'food_nutrient.csv',
};

const UNITS_BY_USDA_CODE = new Map<string, Product['unit']>([
  ['g', 'g'],
  ['gm', 'g'],
  ['grm', 'g'],
  ['ml', 'ml'],
  ['mlt', 'ml'],
]);

/** An empty field is unknown, not zero. */
export function parseNumber(column: string, text: string): number | null {
  if (text.trim() === '') return null;
  const value = Number(text);
  if (Number.isFinite(value)) return value;
  throw new ImportError(`${column} is ${JSON.stringify(text)}; expected a number such as 10.5`);
}

export function parseFdcId(text: string): number {
  if (/^\d+$/.test(text.trim())) return Number(text);
  throw new ImportError(`fdc_id is ${JSON.stringify(text)}; expected an integer`);
}

/** Returns `YYYY-MM-DD` as the integer YYYYMMDD, which takes less memory than a string. */
export function parseDateNumber(text: string): number | null {
  return /^\d{4}-\d{2}-\d{2}$/.test(text.trim()) ? Number(text.replaceAll('-', '')) : null;
}

/** Reads 8 digits that start with 0 as UPC-E only when they are not a valid EAN-8. */
export function parseBarcode(text: string): string | null {
  return normalizeBarcode(text) ?? (text.startsWith('0') ? normalizeBarcode(text, 'upc_e') : null);
}

export function parseServing(
  sizeText: string,
  unitText: string,
): Pick<Product, 'unit' | 'servingSize'> {
  const unit = UNITS_BY_USDA_CODE.get(unitText.trim().toLowerCase());
  const size = parseNumber('serving_size', sizeText);
  return { unit: unit ?? 'g', servingSize: unit && size !== null && size > 0 ? size : null };
}

/** Returns one line that fits a food item's name, or null for blank text. */
export function parseName(text: string): string | null {
  const name = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  if (name.length <= MAX_NAME_LENGTH) return name || null;
  return `${name.slice(0, MAX_NAME_LENGTH - 1).trimEnd()}…`;
}

/** Most descriptions are in upper case. One with any lower case letter is left unchanged. */
export function toTitleCase(text: string): string {
  if (/\p{Ll}/u.test(text)) return text;
  return text.toLowerCase().replace(/(?<![\p{L}\p{N}'’])\p{L}/gu, (letter) => letter.toUpperCase());
}
