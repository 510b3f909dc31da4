import { formatDecimalText, roundNumber } from '@evenstep/core';
import type { ReactNode } from 'react';
import { ChipGroup } from '../../../design/index.ts';
import { useServices } from '../../../services/ServicesContext.ts';
import { FormNumberField } from '../../forms/index.ts';
import { useFoodFields, type FoodFieldsProps } from './useFoodFields.ts';

const SERVING_OPTIONS = [
  { servingCount: 0.25, label: '¼', accessibilityLabel: 'A quarter of a serving' },
  { servingCount: 0.5, label: '½', accessibilityLabel: 'Half a serving' },
  { servingCount: 1, label: '1', accessibilityLabel: '1 serving' },
  { servingCount: 2, label: '2', accessibilityLabel: '2 servings' },
];

export function AmountFields({ form, index }: FoodFieldsProps): ReactNode {
  const { decimalSeparator } = useServices().locale;
  const { food, changeAmount, commitAmount } = useFoodFields({ form, index });
  const { unit = 'g', servingSize } = food.packaging ?? {};
  const formatAmount = (amount: number): string =>
    formatDecimalText(roundNumber(amount, 2), decimalSeparator);

  return (
    <>
      {servingSize ? (
        <ChipGroup
          label={`Servings of ${formatAmount(servingSize)} ${unit}`}
          options={SERVING_OPTIONS.map(({ servingCount, ...labels }) => ({
            ...labels,
            value: formatAmount(servingSize * servingCount),
          }))}
          value={food.grams}
          onChange={changeAmount}
        />
      ) : null}
      <FormNumberField
        control={form.control}
        name={`foods.${index}.grams`}
        label="Amount"
        unit={unit}
        placeholder="Optional"
        onChangeText={changeAmount}
        onBlur={commitAmount}
      />
    </>
  );
}
