import { normalizeBarcode, PRODUCT_NOT_FOUND_CODE, type FoodProduct } from '@evenstep/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ApiError } from '../http/ApiError.ts';

const paramsSchema = z.object({ code: z.string() });

export const productRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get('/food/barcode/:code', { schema: { params: paramsSchema } }, async ({ params }) => {
    const barcode = normalizeBarcode(params.code);
    if (!barcode) {
      throw new ApiError(400, 'invalid_request', 'That isn’t a valid barcode. Check the digits.');
    }
    const product = await app.dependencies.store.products.findProduct(barcode);
    if (!product) throw new ApiError(404, PRODUCT_NOT_FOUND_CODE, 'We don’t know this product.');
    return product satisfies FoodProduct;
  });
};
