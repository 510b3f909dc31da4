import { findMedicationProduct, formatDecimalText, formatDose } from '@evenstep/core';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChipGroup } from '../../design/index.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { FormNumberField, type ControlProps } from '../forms/index.ts';

const OTHER_OPTION = { value: 'other', label: 'Other', accessibilityLabel: 'Other amount' };

interface DoseAmountFieldProps<Values extends FieldValues> extends ControlProps<Values> {
  label: string;
  productId: string | null;
}

/** The product's strengths as chips, or a typed amount. The field's value is text in both cases. */
export function DoseAmountField<Values extends FieldValues>({
  control,
  name,
  label,
  productId,
}: DoseAmountFieldProps<Values>): ReactNode {
  const { decimalSeparator } = useServices().locale;
  const { field, fieldState } = useController({ control, name });
  const [hasChosenOther, setHasChosenOther] = useState(false);
  const product = findMedicationProduct(productId);
  if (!product) return <FormNumberField control={control} name={name} label={label} unit="mg" />;

  const options = product.strengthsMg.map((strengthMg) => ({
    value: formatDecimalText(strengthMg, decimalSeparator),
    label: String(strengthMg),
    accessibilityLabel: formatDose(strengthMg),
  }));
  const isTyped =
    hasChosenOther || (field.value !== '' && !options.some(({ value }) => value === field.value));

  function selectOption(value: string): void {
    const isOther = value === OTHER_OPTION.value;
    setHasChosenOther(isOther);
    if (!isOther) field.onChange(value);
    else if (!isTyped) field.onChange('');
  }

  return (
    <>
      <ChipGroup
        label={`${label} (mg)`}
        options={[...options, OTHER_OPTION]}
        value={isTyped ? OTHER_OPTION.value : field.value}
        error={isTyped ? null : fieldState.error?.message}
        onChange={selectOption}
      />
      {isTyped && (
        <FormNumberField
          control={control}
          name={name}
          label="Amount"
          unit="mg"
          autoFocus={hasChosenOther}
          onChangeText={(text) => {
            // The field stays open when the text typed so far equals a strength.
            setHasChosenOther(true);
            field.onChange(text);
          }}
        />
      )}
    </>
  );
}
