import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { ImportError } from './ImportError.ts';
import type { Product } from './ProductStore.ts';
import { readCsvRows } from './readCsvRows.ts';
import { readLatestRecords, type CandidatesById, type ReadOptions } from './readLatestRecords.ts';
import { parseFdcId, parseName, parseNumber, toTitleCase, USDA_FILE_NAMES } from './usdaFields.ts';
import { validateProduct } from './validateProduct.ts';

const FIELDS_BY_NUTRIENT_ID = new Map<number, 'kcal' | 'proteinG' | 'fatG' | 'carbsG'>([
  [1008, 'kcal'],
  [1003, 'proteinG'],
  [1004, 'fatG'],
  [1005, 'carbsG'],
]);

async function addNames(candidatesById: CandidatesById, options: ReadOptions): Promise<void> {
  await readCsvRows({
    path: join(options.directory, USDA_FILE_NAMES.foods),
    columns: ['fdc_id', 'description'],
    onProgress: options.onProgress,
    onRow(row) {
      const candidate = candidatesById.get(parseFdcId(row.fdc_id));
      if (candidate) candidate.name = parseName(toTitleCase(row.description));
    },
  });
}

async function addNutrients(candidatesById: CandidatesById, options: ReadOptions): Promise<void> {
  await readCsvRows({
    path: join(options.directory, USDA_FILE_NAMES.nutrients),
    columns: ['fdc_id', 'nutrient_id', 'amount'],
    onProgress: options.onProgress,
    onRow(row) {
      const field = FIELDS_BY_NUTRIENT_ID.get(Number(row.nutrient_id));
      const candidate = field && candidatesById.get(parseFdcId(row.fdc_id));
      if (candidate) candidate[field] = parseNumber('amount', row.amount);
    },
  });
}

/** Reads USDA FoodData Central's "Branded" CSV download, whose files are unsorted. */
export async function readUsdaProducts(options: ReadOptions): Promise<Product[]> {
  const { directory, onSkip } = options;
  const missingNames = Object.values(USDA_FILE_NAMES).filter(
    (fileName) => !existsSync(join(directory, fileName)),
  );
  if (missingNames.length > 0) {
    throw new ImportError(`Directory ${directory} has no ${missingNames.join(', ')}`);
  }

  const candidatesById = await readLatestRecords(options);
  // A second pass over food.csv keeps the names of superseded records out of memory.
  await addNames(candidatesById, options);
  await addNutrients(candidatesById, options);

  const products: Product[] = [];
  for (const candidate of candidatesById.values()) {
    const result = validateProduct(candidate);
    if (typeof result === 'string') onSkip(result);
    else products.push(result);
  }
  return products;
}
