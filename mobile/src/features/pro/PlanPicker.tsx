import { calculateAnnualSavingPercent, type PlanId } from '@evenstep/core';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Banner, Caption, Column, Row, SPACING, useColors } from '../../design/index.ts';
import { PlanOption } from './PlanOption.tsx';
import { FAILURE_NOTICES } from './purchaseNotices.ts';
import type { PlansState } from './usePlans.ts';

interface PlanPickerProps extends PlansState {
  selectedId: PlanId | undefined;
  onSelect: (planId: PlanId) => void;
  onRetry: () => void;
}

export function PlanPicker({ status, plans, ...props }: PlanPickerProps): ReactNode {
  const colors = useColors();
  if (status === 'loading') {
    return (
      <Column align="center" style={{ padding: SPACING.lg }}>
        <ActivityIndicator color={colors.primary} />
        <Caption>Loading prices</Caption>
      </Column>
    );
  }
  if (status !== 'loaded') {
    return (
      <Banner
        tone="warning"
        message={FAILURE_NOTICES[status]?.message}
        action={{ label: 'Try again', onPress: props.onRetry }}
      />
    );
  }
  return (
    <Row wrap align="stretch" role="radiogroup" aria-label="Plan">
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          savingPercent={plan.id === 'annual' ? calculateAnnualSavingPercent(plans) : null}
          isSelected={plan.id === props.selectedId}
          onPress={() => props.onSelect(plan.id)}
        />
      ))}
    </Row>
  );
}
