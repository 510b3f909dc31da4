import { WEIGHT_UNITS, type EarlierHistoryText, type LocalDate } from '@evenstep/core';
import { useEffect, useRef, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Column, Row, toChipOptions } from '../../design/index.ts';
import { FormChipGroup, FormDateField, FormNumberField } from '../forms/index.ts';
import { useToday } from '../time/index.ts';

/** The date of a new start weight follows `firstDate` until the user chooses another. */
export function StartWeightFields({ firstDate }: { firstDate: LocalDate }): ReactNode {
  const { control, getValues, setValue, formState } = useFormContext<EarlierHistoryText>();
  const unitSystem = useWatch({ control, name: 'unitSystem' });
  const isNewWeight = !formState.defaultValues?.startWeight;

  const followedDateRef = useRef(firstDate);
  useEffect(() => {
    if (isNewWeight && getValues('startWeightDate') === followedDateRef.current)
      setValue('startWeightDate', firstDate);
    followedDateRef.current = firstDate;
  }, [firstDate, isNewWeight, getValues, setValue]);

  return (
    <>
      <Row align="flex-start" gap="md">
        <Column grow>
          <FormNumberField
            control={control}
            name="startWeight"
            label="Start weight (optional)"
            unit={WEIGHT_UNITS[unitSystem]}
          />
        </Column>
        {/* Another unit would reinterpret the number of a stored weight. */}
        {isNewWeight && (
          <FormChipGroup
            control={control}
            name="unitSystem"
            label="Unit"
            options={toChipOptions(WEIGHT_UNITS)}
          />
        )}
      </Row>
      <FormDateField
        control={control}
        name="startWeightDate"
        label="Weighed on"
        maximumDate={useToday()}
      />
    </>
  );
}
