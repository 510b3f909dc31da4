import { z } from 'zod';

/** The error code of the 404 response from `GET /food/barcode/:code`. */
export const PRODUCT_NOT_FOUND_CODE = 'product_not_found';

/** The response of `GET /food/barcode/:code`. Nutrient values are per 100 of `unit`. */
export const productSchema = z.object({
  barcode: z.string().regex(/^\d{14}$/),
  name: z.string(),
  brand: z.string().nullable(),
  kcal: z.number(),
  proteinG: z.number(),
  carbsG: z.number().nullable(),
  fatG: z.number().nullable(),
  unit: z.enum(['g', 'ml']),
  /** In `unit`. */
  servingSize: z.number().nullable(),
});
export type FoodProduct = z.infer<typeof productSchema>;
