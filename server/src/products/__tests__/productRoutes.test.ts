import { productSchema } from '@evenstep/core';
import { expect, it } from 'vitest';
import { SAMPLE_PRODUCTS } from '../../../dev/sampleProducts.ts';
import { createTestUser } from '../../../test/testApp.ts';
import { createTestStore } from '../../../test/testStore.ts';
import { SKYR_PRODUCT } from '../../../test/usdaFixture.ts';

const { store } = await createTestStore();
await store.products.saveProducts([SKYR_PRODUCT, ...SAMPLE_PRODUCTS]);

async function requestProduct(code) {
  const user = await createTestUser(store);
  const response = await user.sendRequest('GET', `/food/barcode/${code}`);
  return { status: response.statusCode, body: response.json() };
}

it.each(['012345678905', '0012345678905', '00012345678905'])(
  'finds the same product by %s',
  async (code) => {
    expect(await requestProduct(code)).toEqual({ status: 200, body: SKYR_PRODUCT });
  },
);

it.each(SAMPLE_PRODUCTS)('returns the sample $name in the app’s schema', async (product) => {
  expect(productSchema.parse((await requestProduct(product.barcode)).body)).toEqual(product);
});

it('returns 404 for an unknown barcode', async () => {
  expect(await requestProduct('96385074')).toMatchObject({
    status: 404,
    body: { code: 'product_not_found' },
  });
});

it.each(['012345678906', 'yogurt', '%00'])('returns 400 for the code %s', async (code) => {
  expect(await requestProduct(code)).toMatchObject({
    status: 400,
    body: { code: 'invalid_request' },
  });
});
