import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { beforeEach, expect, it } from 'vitest';
import { createTestStore } from '../../../test/testStore.ts';
import { SKYR_PRODUCT, writeUsdaDirectory } from '../../../test/usdaFixture.ts';

const { store, databaseUrl } = await createTestStore();
const COMMAND_PATH = join(import.meta.dirname, '../importCommand.ts');
const OLD_PRODUCT = { ...SKYR_PRODUCT, barcode: '00000096385074' };

function runCommand(commandArguments, env = { DATABASE_URL: databaseUrl }) {
  return promisify(execFile)(process.execPath, [COMMAND_PATH, ...commandArguments], {
    env: { ...process.env, ...env },
  });
}

beforeEach(() => store.products.replaceProducts([OLD_PRODUCT]));

it('replaces the table, can be repeated, and prints progress and skip counts', async () => {
  const directory = await writeUsdaDirectory({}, { barcode: '1' }, { barcode: 'none' });
  await runCommand([directory]);

  const { stdout } = await runCommand([directory]);

  expect(stdout.trim().split('\n')).toEqual([
    'food.csv: 3 rows read',
    'branded_food.csv: 3 rows read',
    'food.csv: 3 rows read',
    'food_nutrient.csv: 15 rows read',
    'Rows skipped (invalid barcode): 2',
    'Writing to the database',
    'Products imported: 1',
  ]);
  expect(await store.products.findProduct(SKYR_PRODUCT.barcode)).toEqual(SKYR_PRODUCT);
  expect(await store.products.findProduct(OLD_PRODUCT.barcode)).toBeNull();
});

it('keeps the old table when no row is valid', async () => {
  const directory = await writeUsdaDirectory({ barcode: 'none' });

  await expect(runCommand([directory])).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('has no valid product'),
  });
  expect(await store.products.findProduct(OLD_PRODUCT.barcode)).toEqual(OLD_PRODUCT);
});

it('keeps the old table when the database rejects a row', async () => {
  await expect(store.products.replaceProducts([SKYR_PRODUCT, SKYR_PRODUCT])).rejects.toThrow();

  expect(await store.products.findProduct(OLD_PRODUCT.barcode)).toEqual(OLD_PRODUCT);
});

it('prints the usage without a directory', async () => {
  await expect(runCommand([])).rejects.toMatchObject({ stderr: expect.stringMatching(/^Usage/) });
});

it('names a missing DATABASE_URL', async () => {
  await expect(runCommand(['.'], { DATABASE_URL: '' })).rejects.toMatchObject({
    stderr: expect.stringContaining('Missing environment variable DATABASE_URL'),
  });
});
