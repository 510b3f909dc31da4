import { formatNumber, type NutritionTargets, type ProfileFormText } from '@evenstep/core';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Button, Card, CardHeader, Column, IconButton, Row } from '../../design/index.ts';
import { FormNumberField } from '../forms/index.ts';

interface TargetFieldProps {
  name: 'proteinTargetG' | 'calorieTargetKcal';
  label: string;
  unit: string;
  calculatedTarget: number | null;
  /** What the calculation reads: "your goal weight". */
  inputsText: string;
  isEstimate?: boolean;
}

function getCalculationHint({
  calculatedTarget,
  inputsText,
  isEstimate,
}: TargetFieldProps): string {
  if (calculatedTarget === null) return `Add ${inputsText} to get one, or type your own.`;
  return `${isEstimate ? 'Estimated' : 'Calculated'} from ${inputsText}. Type a number to set your own.`;
}

function TargetField(props: TargetFieldProps): ReactNode {
  const { name, label, unit, calculatedTarget } = props;
  const { control, setValue } = useFormContext<ProfileFormText>();
  const isCustom = useWatch({ control, name }).trim() !== '';

  return (
    <Column gap="none">
      <FormNumberField
        control={control}
        name={name}
        label={label}
        unit={unit}
        placeholder={calculatedTarget?.toString()}
        hint={isCustom ? undefined : getCalculationHint(props)}
      />
      {isCustom && calculatedTarget !== null && (
        <Row>
          <Button
            variant="text"
            label={`Use calculated ${formatNumber(calculatedTarget)} ${unit}`}
            onPress={() => setValue(name, '', { shouldDirty: true, shouldValidate: true })}
          />
        </Row>
      )}
    </Column>
  );
}

export function TargetsCard({
  calculateTargets,
}: {
  calculateTargets: (values: ProfileFormText) => NutritionTargets;
}): ReactNode {
  const { control } = useFormContext<ProfileFormText>();
  const { proteinG, kcal, isEstimate } = useWatch({ control, compute: calculateTargets });

  return (
    <Card>
      <CardHeader
        Icon={Target}
        title="Daily targets"
        trailing={
          <IconButton
            label="How targets are calculated"
            Icon={Info}
            color="primary"
            onPress={() => router.navigate('/about')}
          />
        }
      />
      <TargetField
        name="proteinTargetG"
        label="Protein target"
        unit="g"
        calculatedTarget={proteinG}
        inputsText="your goal weight"
      />
      <TargetField
        name="calorieTargetKcal"
        label="Calorie target"
        unit="kcal"
        calculatedTarget={kcal}
        inputsText="your height and weight"
        isEstimate={isEstimate}
      />
    </Card>
  );
}
