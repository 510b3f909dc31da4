import type { Product } from '../src/products/ProductStore.ts';

export const SAMPLE_PRODUCTS: Product[] = [];
