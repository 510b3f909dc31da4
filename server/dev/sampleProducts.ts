import type { Product } from '../src/products/ProductStore.ts';

/** Invented products. GS1 reserves the prefix 20 for use within a store, so no real one matches. */
export const SAMPLE_PRODUCTS: Product[] = [
  {
    barcode: '02000000000015',
    name: 'Plain Greek Yogurt',
    brand: 'Sample Dairy',
    kcal: 59,
    proteinG: 10.2,
    carbsG: 3.6,
    fatG: 0.4,
    unit: 'g',
    servingSize: 170,
  },
  {
    barcode: '02000000000022',
    name: 'Chocolate Protein Shake',
    brand: 'Sample Dairy',
    kcal: 48,
    proteinG: 9.1,
    carbsG: 1.5,
    fatG: 0.9,
    unit: 'ml',
    servingSize: 330,
  },
  {
    barcode: '02000000000039',
    name: 'Peanut Protein Bar',
    brand: 'Sample Pantry',
    kcal: 367,
    proteinG: 33.3,
    carbsG: 38.3,
    fatG: 11.7,
    unit: 'g',
    servingSize: 60,
  },
  {
    barcode: '02000000000046',
    name: 'Tuna in Water',
    brand: 'Sample Pantry',
    kcal: 104,
    proteinG: 23.5,
    carbsG: null,
    fatG: null,
    unit: 'g',
    servingSize: null,
  },
];
