import {
  findMedicationProduct,
  MEDICATION_FORM_LABELS,
  MEDICATION_PRODUCTS,
  OTHER_PRODUCT_CHOICE,
  type MedicationChoiceText,
  type MedicationProduct,
} from '@evenstep/core';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { ChipGroup, toChipOptions } from '../../design/index.ts';
import { FormChipGroup, FormTextField } from '../forms/index.ts';
import { DoseAmountField } from './DoseAmountField.tsx';

const PRODUCT_OPTIONS = [
  ...MEDICATION_PRODUCTS.map(({ id, name }) => ({ value: id, label: name })),
  { value: OTHER_PRODUCT_CHOICE, label: 'Other', accessibilityLabel: 'Other medication' },
];

interface MedicationFieldsProps {
  amountLabel: string;
  onProductChange?: (product: MedicationProduct) => void;
}

/** Edits `medication` of the enclosing `FormProvider`; see `createMedicationChoiceSchema`. */
export function MedicationFields({
  amountLabel,
  onProductChange,
}: MedicationFieldsProps): ReactNode {
  const { control, setValue } = useFormContext<{ medication: MedicationChoiceText }>();
  const { field, fieldState } = useController({ control, name: 'medication.productChoice' });
  const product = findMedicationProduct(field.value);

  function selectProduct(productChoice: string): void {
    if (productChoice === field.value) return;
    // An amount is not comparable across products, so it is never carried over.
    setValue('medication.amountText', '');
    field.onChange(productChoice);
    const selectedProduct = findMedicationProduct(productChoice);
    if (selectedProduct) onProductChange?.(selectedProduct);
  }

  return (
    <>
      <ChipGroup
        label="Medication"
        options={PRODUCT_OPTIONS}
        value={field.value}
        hint={
          product ? `${MEDICATION_FORM_LABELS[product.form]} · ${product.ingredient}` : undefined
        }
        error={fieldState.error?.message}
        onChange={selectProduct}
      />
      {field.value === OTHER_PRODUCT_CHOICE && (
        <>
          <FormTextField
            control={control}
            name="medication.name"
            label="Medication name"
            autoCapitalize="words"
            autoCorrect={false}
          />
          <FormChipGroup
            control={control}
            name="medication.form"
            label="Form"
            options={toChipOptions(MEDICATION_FORM_LABELS)}
          />
        </>
      )}
      {field.value !== null && (
        <DoseAmountField
          key={field.value}
          control={control}
          name="medication.amountText"
          label={amountLabel}
          productId={product?.id ?? null}
        />
      )}
    </>
  );
}
