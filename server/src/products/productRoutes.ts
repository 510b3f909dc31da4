import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ApiError } from '../http/ApiError.ts';

const paramsSchema = z.object({ code: z.string().regex(/^\d{14}$/) });

export const productRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get('/food/barcode/:code', { schema: { params: paramsSchema } }, async ({ params }) => {
    const product = await app.dependencies.store.products.findProduct(params.code);
    if (!product) throw new ApiError(404, 'product_not_found', 'We don’t know this product.');
    return product;
  });
};
