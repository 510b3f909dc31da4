import { addDays, type EarlierHistoryText, type EarlierMedication } from '@evenstep/core';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Button, Card, SPACING } from '../../design/index.ts';
import { FormDateField } from '../forms/index.ts';
import { DoseAmountField } from '../treatmentFields/DoseAmountField.tsx';
import type { EarlierLevelList } from './useEarlierLevelList.ts';

interface EarlierLevelCardProps {
  index: number;
  medication: EarlierMedication;
  onRemove: () => void;
}

function EarlierLevelCard({ index, medication, onRemove }: EarlierLevelCardProps): ReactNode {
  const { control } = useFormContext<EarlierHistoryText>();
  const maximumDate = addDays(useWatch({ control, name: 'lastLevelDate' }), -1);
  return (
    <Card style={{ paddingBottom: SPACING.xs }}>
      <DoseAmountField
        control={control}
        name={`earlierLevels.${index}.amountText`}
        label={`Before that: ${medication.name}`}
        productId={medication.productId}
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
        onPress={onRemove}
      />
    </Card>
  );
}

/** Edits `earlierLevels` of the enclosing `FormProvider`, going back in time. */
export function EarlierLevelFields({
  levelList: { groups, addLevel, removeLevel },
}: {
  levelList: EarlierLevelList;
}): ReactNode {
  return groups.map(({ medication, rows }) => (
    <Fragment key={medication.id}>
      {rows.map(({ key, index }) => (
        <EarlierLevelCard
          key={key}
          index={index}
          medication={medication}
          onRemove={() => removeLevel(index)}
        />
      ))}
      <Button
        variant="outlined"
        Icon={Plus}
        label={groups.length > 1 ? `Earlier ${medication.name} dose` : 'Add an earlier dose'}
        onPress={() => addLevel(medication)}
      />
    </Fragment>
  ));
}
