import { z } from 'zod';
import type { MedicationProduct } from './products.ts';

const MAX_DOSE_MG = 20;

/** Returns the schema of an amount in mg. Only a labelled strength of `products` may exceed 20. */
export function createDoseAmountSchema(products: readonly MedicationProduct[]): z.ZodNumber {
  return z
    .number()
    .positive('Enter a dose above 0 mg.')
    .refine(
      (amountMg) =>
        amountMg <= MAX_DOSE_MG ||
        products.some((product) => product.strengthsMg.includes(amountMg)),
      `Enter a dose of at most ${MAX_DOSE_MG} mg.`,
    );
}
