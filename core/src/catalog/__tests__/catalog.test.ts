import { expect, test } from 'vitest';
import { createDoseAmountSchema, findMedicationProduct, MEDICATION_PRODUCTS } from '../index.ts';

test.each([
  [20, 'wegovy', true],
  [0, 'wegovy', false],
  [25, 'wegovy', false],
  [25, 'wegovy_tablets', true],
  [24, 'wegovy_tablets', false],
])('%d mg of %s is valid: %s', (amountMg, productId, expected) => {
  const schema = createDoseAmountSchema([findMedicationProduct(productId)]);
  expect(schema.safeParse(amountMg).success).toBe(expected);
});

test('product ids are unique', () => {
  expect(new Set(MEDICATION_PRODUCTS.map(({ id }) => id)).size).toBe(MEDICATION_PRODUCTS.length);
});

test.each(MEDICATION_PRODUCTS)('the strengths of $id ascend', ({ strengthsMg }) => {
  expect(strengthsMg).toEqual([...strengthsMg].sort((first, second) => first - second));
});

test('a typed medication has no product', () => {
  expect(findMedicationProduct(null)).toBeNull();
});
