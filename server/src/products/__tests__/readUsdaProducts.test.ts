import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { SKYR_PRODUCT, writeUsdaDirectory } from '../../../test/usdaFixture.ts';
import { readUsdaProducts } from '../readUsdaProducts.ts';

async function readDirectory(directory) {
  const skipReasons = [];
  const onSkip = (reason) => skipReasons.push(reason);
  return { products: await readUsdaProducts({ directory, onSkip, onProgress() {} }), skipReasons };
}

async function readRecords(...records) {
  return readDirectory(await writeUsdaDirectory(...records));
}

async function readEditedFile(fileName, editText) {
  const directory = await writeUsdaDirectory({});
  const path = join(directory, fileName);
  await writeFile(path, editText(await readFile(path, 'utf8')));
  return readDirectory(directory);
}

it('joins the three files by column name', async () => {
  expect(await readRecords({})).toEqual({ products: [SKYR_PRODUCT], skipReasons: [] });
});

it.each([
  [{ barcode: '12345678905' }, { barcode: '00012345678905' }],
  [{ barcode: '0 12345 67890 5' }, { barcode: '00012345678905' }],
  [{ barcode: '96385074' }, { barcode: '00000096385074' }],
  [{ barcode: '04252614' }, { barcode: '00042100005264' }],
  [{ servingUnit: 'MLT' }, { unit: 'ml', servingSize: 150 }],
  [{ servingUnit: 'GRM' }, { unit: 'g', servingSize: 150 }],
  [{ servingUnit: 'IU' }, { unit: 'g', servingSize: null }],
  [{ servingSize: '0' }, { servingSize: null }],
  [{ brandName: '' }, { brand: 'North Farm Holdings' }],
  [{ brandName: ' ', brandOwner: '' }, { brand: null }],
  [{ description: "BAKER'S  CRÈME\nROLL, 12OZ" }, { name: "Baker's Crème Roll, 12oz" }],
  [{ description: 'BBQ Beans' }, { name: 'BBQ Beans' }],
  [{ description: 'a'.repeat(101) }, { name: `${'a'.repeat(99)}…` }],
  [{ amountsByNutrientId: { 1008: 0, 1003: 0, 1004: '' } }, { kcal: 0, fatG: null, carbsG: null }],
])('reads %j as %j', async (record, expectedFields) => {
  expect((await readRecords(record)).products).toMatchObject([expectedFields]);
});

it('keeps the latest publication of a barcode, whatever its padding and position', async () => {
  const { products, skipReasons } = await readRecords(
    { barcode: '00012345678905', publicationDate: '2021-01-01', description: 'First' },
    { publicationDate: '2026-01-01', amountsByNutrientId: { 1008: 70, 1003: 12 } },
    { barcode: '0012345678905', publicationDate: '2023-01-01', description: 'Second' },
  );

  expect(products).toMatchObject([{ name: 'Plain Skyr', kcal: 70, fatG: null }]);
  expect(skipReasons).toHaveLength(2);
});

it.each([
  [{ barcode: '012345678906' }, 'invalid barcode'],
  [{ barcode: '1.23457E+10' }, 'invalid barcode'],
  [{ barcode: '' }, 'invalid barcode'],
  [{ publicationDate: '4/5/2026' }, 'no YYYY-MM-DD publication_date in food.csv'],
  [{ description: ' ' }, 'no description'],
  [{ amountsByNutrientId: { 1008: 63 } }, 'no calories or protein'],
  [{ amountsByNutrientId: { 1008: 901, 1003: 0 } }, 'implausible nutrients'],
  [{ amountsByNutrientId: { 1008: 400, 1003: 50, 1005: 56 } }, 'implausible nutrients'],
  [{ amountsByNutrientId: { 1008: 63, 1003: -1 } }, 'implausible nutrients'],
])('skips %j', async (record, expectedReason) => {
  expect(await readRecords(record)).toEqual({ products: [], skipReasons: [expectedReason] });
});

it('accepts a byte order mark, mixed line endings and a blank line', async () => {
  const editText = (text) => `\uFEFF${text.replace('\n', '\r\n')}\r\n`;

  expect((await readEditedFile('food.csv', editText)).products).toEqual([SKYR_PRODUCT]);
});

it('names a missing file', async () => {
  const directory = await writeUsdaDirectory({});
  await rm(join(directory, 'food_nutrient.csv'));

  await expect(readDirectory(directory)).rejects.toThrow('has no food_nutrient.csv');
});

it('names a missing column', async () => {
  await expect(
    readEditedFile('branded_food.csv', (text) => text.replace('gtin_upc', 'upc')),
  ).rejects.toThrow('branded_food.csv, line 1: the comma-separated header has no column gtin_upc');
});

it('names the line and value of a malformed number', async () => {
  await expect(readRecords({ amountsByNutrientId: { 1003: '10,5' } })).rejects.toThrow(
    'food_nutrient.csv, line 2: amount is "10,5"',
  );
});

it('rejects a file that ends within a row', async () => {
  await expect(readEditedFile('food_nutrient.csv', (text) => text.slice(0, -2))).rejects.toThrow(
    /^food_nutrient.csv, line 6: expected complete comma-separated rows/,
  );
});
