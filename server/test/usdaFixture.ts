import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTemporaryDirectory } from './temporaryFiles.ts';

const DEFAULT_RECORD = {
  barcode: '012345678905',
  description: 'Plain Skyr',
  publicationDate: '2026-04-30',
  brandName: 'North Farm',
  brandOwner: 'North Farm Holdings',
  servingSize: '150.0',
  servingUnit: 'g',
  amountsByNutrientId: { 1008: 63, 1003: 11, 1004: 0.2, 1005: 4, 1093: 45 } as object,
};

/** The product that the default record becomes. */
export const SKYR_PRODUCT = {
  barcode: '00012345678905',
  name: 'Plain Skyr',
  brand: 'North Farm',
  kcal: 63,
  proteinG: 11,
  carbsG: 4,
  fatG: 0.2,
  unit: 'g',
  servingSize: 150,
} as const;

function formatCsv(rows: object[]) {
  return [Object.keys(rows[0] ?? {}), ...rows.map(Object.values)]
    .map((values) => values.map((value) => `"${String(value).replaceAll('"', '""')}"`) + '\n')
    .join('');
}

/** Writes invented records in USDA's layout to a directory that is removed after the test. */
export async function writeUsdaDirectory(...overrides: Partial<typeof DEFAULT_RECORD>[]) {
  const directory = await createTemporaryDirectory();
  const records = overrides.map((fields, index) => ({
    ...DEFAULT_RECORD,
    ...fields,
    id: index + 1,
  }));
  const rowsByFileName = {
    'food.csv': records.map((record) => ({
      fdc_id: record.id,
      data_type: 'branded_food',
      description: record.description,
      publication_date: record.publicationDate,
    })),
    'branded_food.csv': records.map((record) => ({
      fdc_id: record.id,
      brand_owner: record.brandOwner,
      brand_name: record.brandName,
      gtin_upc: record.barcode,
      ingredients: 'Milk, "live"\ncultures',
      serving_size: record.servingSize,
      serving_size_unit: record.servingUnit,
    })),
    'food_nutrient.csv': records.toReversed().flatMap((record) =>
      Object.entries(record.amountsByNutrientId).map(([nutrientId, amount]) => ({
        amount,
        nutrient_id: nutrientId,
        fdc_id: record.id,
      })),
    ),
  };
  for (const [fileName, rows] of Object.entries(rowsByFileName)) {
    await writeFile(join(directory, fileName), formatCsv(rows));
  }
  return directory;
}
