import { eq, sql } from 'drizzle-orm';
import { createReplacementSet, type Database } from '../db/database.ts';
import type { ProductStore } from './ProductStore.ts';
import { productTable } from './productTable.ts';

const INSERT_BATCH_SIZE = 500;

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

    async replaceProducts(products) {
      await database.transaction(async (transaction) => {
        // This lock serializes imports. Unlike TRUNCATE's, it does not block lookups.
        await transaction.execute(sql`lock table ${productTable} in exclusive mode`);
        await transaction.delete(productTable);
        for (let offset = 0; offset < products.length; offset += INSERT_BATCH_SIZE) {
          const batch = products.slice(offset, offset + INSERT_BATCH_SIZE);
          await transaction.insert(productTable).values(batch);
        }
      });
    },
  };
}
