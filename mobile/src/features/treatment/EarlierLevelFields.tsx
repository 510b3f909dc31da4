import { addDays, type EarlierHistoryText, type LocalDate } from '@evenstep/core';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { Button, Card, SPACING } from '../../design/index.ts';
import { FormDateField } from '../forms/index.ts';
import { DoseAmountField } from '../treatmentFields/DoseAmountField.tsx';

// Only where the date picker of an added level opens.
const INITIAL_OFFSET_DAYS = -28;

interface EarlierLevelFieldsProps {
  productId: string | null;
  /** The earliest date in the form. */
  firstDate: LocalDate;
}

/** Edits `earlierLevels` of the enclosing `FormProvider`, going back in time. */
export function EarlierLevelFields({ productId, firstDate }: EarlierLevelFieldsProps): ReactNode {
  const { control } = useFormContext<EarlierHistoryText>();
  const { fields, append, remove } = useFieldArray({ control, name: 'earlierLevels' });
  const maximumDate = addDays(useWatch({ control, name: 'lastLevelDate' }), -1);

  function addLevel(): void {
    const startDate = addDays(firstDate, INITIAL_OFFSET_DAYS);
    append({ amountText: '', startDate, changeReason: null, note: null }, { shouldFocus: false });
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id} style={{ paddingBottom: SPACING.xs }}>
          <DoseAmountField
            control={control}
            name={`earlierLevels.${index}.amountText`}
            label="Dose before that"
            productId={productId}
          />
          <FormDateField
            control={control}
            name={`earlierLevels.${index}.startDate`}
            label="From"
            maximumDate={maximumDate}
          />
          <Button
            variant="text"
            tone="danger"
            label="Remove"
            accessibilityLabel={`Remove earlier dose ${index + 1}`}
            onPress={() => remove(index)}
          />
        </Card>
      ))}
      <Button variant="outlined" Icon={Plus} label="Add an earlier dose" onPress={addLevel} />
    </>
  );
}
