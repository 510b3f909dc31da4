import { formatWeight, formatWeightValue, WEIGHT_UNITS, type UnitSystem } from '@evenstep/core';
import type { ReactNode } from 'react';
import { AppText, Row } from '../../design/index.ts';

interface WeightHeadlineProps {
  weightKg: number;
  unitSystem: UnitSystem;
  variant: 'display' | 'title';
}

export function WeightHeadline({ weightKg, unitSystem, variant }: WeightHeadlineProps): ReactNode {
  return (
    <Row accessible aria-label={formatWeight(weightKg, unitSystem)} gap="xs" align="baseline">
      <AppText variant={variant}>{formatWeightValue(weightKg, unitSystem)}</AppText>
      <AppText variant={variant === 'display' ? 'body' : 'caption'} color="mutedText">
        {WEIGHT_UNITS[unitSystem]}
      </AppText>
    </Row>
  );
}
