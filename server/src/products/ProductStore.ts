import type { productTable } from './productTable.ts';

export type Product = typeof productTable.$inferSelect;

export interface ProductStore {
  findProduct(barcode: string): Promise<Product | null>;
  /** Replaces the stored products with the same barcodes, which must be distinct. */
  saveProducts(products: Product[]): Promise<void>;
  /** Replaces every stored product atomically. Lookups see the old products until it resolves. */
  replaceProducts(products: Product[]): Promise<void>;
}
