import { eq } from 'drizzle-orm';
import { createReplacementSet, type Database } from '../db/database.ts';
import type { ProductStore } from './ProductStore.ts';
import { productTable } from './productTable.ts';

export function createPostgresProductStore(database: Database): ProductStore {
  return {
    async findProduct(barcode) {
      const [product] = await database
        .select()
        .from(productTable)
        .where(eq(productTable.barcode, barcode));
      return product ?? null;
    },

    async saveProducts(products) {
      if (products.length === 0) return;
      await database
        .insert(productTable)
        .values(products)
        .onConflictDoUpdate({
          target: productTable.barcode,
          set: createReplacementSet(productTable),
        });
    },
  };
}
