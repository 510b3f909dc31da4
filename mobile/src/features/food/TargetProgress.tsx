import { formatNumber, type Nutrients, type NutritionTargets } from '@evenstep/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AppText, Banner, Caption, Column, ProgressBar, Row } from '../../design/index.ts';

interface TargetBarProps {
  label: string;
  amount: number;
  target: number | null;
  unit: string;
}

function TargetBar({ label, amount, target, unit }: TargetBarProps): ReactNode {
  return (
    <Column gap="xs">
      <Row accessible wrap justify="space-between">
        <AppText>{label}</AppText>
        <Caption>
          <AppText variant="captionStrong">{formatNumber(amount)}</AppText>
          {target === null ? ` ${unit}` : ` of ${formatNumber(target)} ${unit}`}
        </Caption>
      </Row>
      {target !== null && <ProgressBar label={`${label} progress`} fraction={amount / target} />}
    </Column>
  );
}

function MissingTargetBanner({ targets }: { targets: NutritionTargets }): ReactNode {
  if (targets.proteinG !== null && targets.kcal !== null) return null;
  const [message, label] =
    targets.proteinG === null
      ? ['Your protein target comes from your goal weight.', 'Set a goal weight']
      : ['Your calorie target comes from your height and weight.', 'Complete your profile'];
  return (
    <Banner
      tone="info"
      message={message}
      action={{ label, onPress: () => router.navigate('/profile') }}
    />
  );
}

interface TargetProgressProps {
  totals: Nutrients;
  targets: NutritionTargets;
}

export function TargetProgress({ totals, targets }: TargetProgressProps): ReactNode {
  return (
    <>
      <TargetBar label="Protein" amount={totals.proteinG} target={targets.proteinG} unit="g" />
      <TargetBar label="Calories" amount={totals.kcal} target={targets.kcal} unit="kcal" />
      {targets.isEstimate && (
        <Caption>
          The calorie target is an estimate until your profile has your age and sex.
        </Caption>
      )}
      <MissingTargetBanner targets={targets} />
    </>
  );
}
