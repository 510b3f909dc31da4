import type { Product, ProductStore } from '../../src/products/ProductStore.ts';

export function createMemoryProductStore(): ProductStore {
  let productsByBarcode = new Map<string, Product>();

  return {
    async findProduct(barcode) {
      return productsByBarcode.get(barcode) ?? null;
    },

    async saveProducts(products) {
      for (const product of products) productsByBarcode.set(product.barcode, product);
    },

    async replaceProducts(products) {
      productsByBarcode = new Map(products.map((product) => [product.barcode, product]));
    },
  };
}
