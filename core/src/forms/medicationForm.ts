import { z } from 'zod';
import {
  createDoseAmountSchema,
  findMedicationProduct,
  MEDICATION_FORMS,
  type MedicationForm,
} from '../catalog/index.ts';
import { createDecimalSchema, formatDecimalText, type DecimalSeparator } from '../numbers/index.ts';
import { nameSchema, type Medication } from '../records/index.ts';
import { parseField } from './parseField.ts';

export const OTHER_PRODUCT_CHOICE = 'other';

export interface MedicationChoiceText {
  /** A product id or `OTHER_PRODUCT_CHOICE`; null until the user chooses. */
  productChoice: string | null;
  name: string;
  form: MedicationForm;
  amountText: string;
}

export type MedicationChoice = Pick<Medication, 'name' | 'productId' | 'form'> & {
  amountMg: number;
};

/** Returns a field schema that converts text such as `0,25` or `5 mg` to an amount in mg. */
export function createDoseTextSchema(
  productId: string | null,
  decimalSeparator: DecimalSeparator,
): z.ZodType<number, string> {
  const product = findMedicationProduct(productId);
  return z
    .string()
    .transform((text) => text.replace(/mg\.?\s*$/i, ''))
    .pipe(createDecimalSchema(decimalSeparator, 'Choose or enter your dose.'))
    .pipe(createDoseAmountSchema(product ? [product] : []));
}

export function createMedicationChoiceSchema(
  decimalSeparator: DecimalSeparator,
): z.ZodType<MedicationChoice, MedicationChoiceText> {
  return z
    .object({
      productChoice: z.string().nullable().pipe(z.string('Choose your medication.')),
      name: z.string(),
      form: z.enum(MEDICATION_FORMS),
      amountText: z.string(),
    })
    .transform(({ productChoice, name, form, amountText }, context) => {
      const product = findMedicationProduct(productChoice);
      const productId = product?.id ?? null;
      return {
        productId,
        name: product?.name ?? parseField(context, 'name', nameSchema, name),
        form: product?.form ?? form,
        amountMg: parseField(
          context,
          'amountText',
          createDoseTextSchema(productId, decimalSeparator),
          amountText,
        ),
      };
    });
}

export function toMedicationChoiceText(
  choice: MedicationChoice | null,
  decimalSeparator: DecimalSeparator,
): MedicationChoiceText {
  if (!choice) return { productChoice: null, name: '', form: 'injection', amountText: '' };
  return {
    productChoice: choice.productId ?? OTHER_PRODUCT_CHOICE,
    name: choice.productId ? '' : choice.name,
    form: choice.form,
    amountText: formatDecimalText(choice.amountMg, decimalSeparator),
  };
}
