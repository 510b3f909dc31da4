import { ImportError } from './ImportError.ts';
import type { ProductStore } from './ProductStore.ts';
import { readUsdaProducts } from './readUsdaProducts.ts';
import type { SkipReason } from './validateProduct.ts';

/** Replaces the stored products with those in `directory`. On failure it changes nothing. */
export async function importProducts(
  store: ProductStore,
  directory: string,
  printLine: (line: string) => void,
): Promise<void> {
  const skipCounts = new Map<SkipReason, number>();
  const products = await readUsdaProducts({
    directory,
    onProgress: printLine,
    onSkip: (reason) => skipCounts.set(reason, (skipCounts.get(reason) ?? 0) + 1),
  });
  for (const [reason, rowCount] of skipCounts) {
    printLine(`Rows skipped (${reason}): ${rowCount.toLocaleString('en-US')}`);
  }
  if (products.length === 0) throw new ImportError(`Directory ${directory} has no valid product`);

  printLine('Writing to the database');
  await store.replaceProducts(products);
  printLine(`Products imported: ${products.length.toLocaleString('en-US')}`);
}
