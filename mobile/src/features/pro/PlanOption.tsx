import type { Plan } from '@evenstep/core';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  AppText,
  Caption,
  RADIUS,
  Row,
  SPACING,
  Touchable,
  useColors,
} from '../../design/index.ts';
import { formatPlanPrice, PLAN_LABELS } from './planText.ts';

const MIN_WIDTH = 130;

interface PlanOptionProps {
  plan: Plan;
  savingPercent: number | null;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanOption({
  plan,
  savingPercent,
  isSelected,
  onPress,
}: PlanOptionProps): ReactNode {
  const colors = useColors();
  const { name, period } = PLAN_LABELS[plan.id];
  const savingText = savingPercent ? `, save ${savingPercent}%` : '';
  const Icon = isSelected ? CircleCheck : Circle;
  const borderColor = isSelected ? colors.primary : colors.border;
  // Large text widens the options until the row wraps.
  const flexBasis = MIN_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable
      role="radio"
      label={`${name}, ${formatPlanPrice(plan)}${savingText}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, { backgroundColor: colors.surface, borderColor, flexBasis }]}
    >
      <Row justify="space-between">
        <AppText variant="bodyStrong">{name}</AppText>
        <Icon size={20} color={isSelected ? colors.primary : colors.mutedText} />
      </Row>
      <AppText variant="title">{plan.priceText}</AppText>
      <Caption>{`a ${period}${savingText}`}</Caption>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'flex-start',
    padding: SPACING.sm + SPACING.xs,
    borderRadius: RADIUS.banner,
    borderWidth: 2,
  },
});
