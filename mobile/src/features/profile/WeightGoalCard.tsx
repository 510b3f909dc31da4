import { WEIGHT_UNITS, type ProfileFormText, type UnitSystem } from '@evenstep/core';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Card, CardHeader } from '../../design/index.ts';
import { FormDateField, FormNumberField } from '../forms/index.ts';
import { useToday } from '../time/index.ts';

export function WeightGoalCard({ unitSystem }: { unitSystem: UnitSystem }): ReactNode {
  const { control } = useFormContext<ProfileFormText>();
  const today = useToday();
  const hasStartWeight = useWatch({ control, name: 'startWeight' }).trim() !== '';
  const unit = WEIGHT_UNITS[unitSystem];

  return (
    <Card>
      <CardHeader Icon={Scale} title="Weight" />
      <FormNumberField
        control={control}
        name="startWeight"
        label="Start weight"
        unit={unit}
        hint={hasStartWeight ? undefined : 'Without one, your first weigh-in is used.'}
      />
      {hasStartWeight && (
        <FormDateField
          control={control}
          name="startWeightDate"
          label="Date of start weight"
          maximumDate={today}
        />
      )}
      <FormNumberField control={control} name="goalWeight" label="Goal weight" unit={unit} />
    </Card>
  );
}
