import { formatSymptomFrequency, type SymptomSummary } from '@evenstep/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Caption,
  ProgressBar,
  RADIUS,
  Row,
  SPACING,
  Touchable,
  useColors,
} from '../../design/index.ts';

interface SymptomFrequencyRowProps {
  summary: SymptomSummary;
  maxEntryCount: number;
  isSelected: boolean;
  onPress: () => void;
}

export function SymptomFrequencyRow({
  summary,
  maxEntryCount,
  isSelected,
  onPress,
}: SymptomFrequencyRowProps): ReactNode {
  const colors = useColors();
  const frequencyText = formatSymptomFrequency(summary);
  return (
    <Touchable
      role="checkbox"
      label={`${summary.label}, ${frequencyText}`}
      accessibilityHint="Limits the chart below to this side effect"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && { backgroundColor: colors.softPrimary }]}
    >
      <Row wrap align="baseline" justify="space-between" style={{ rowGap: 0 }}>
        <AppText variant="bodyStrong">{summary.label}</AppText>
        <Caption>{frequencyText}</Caption>
      </Row>
      <View aria-hidden>
        <ProgressBar label={summary.label} fraction={summary.entryCount / maxEntryCount} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING.xs,
    padding: SPACING.sm,
    marginHorizontal: -SPACING.sm,
    borderRadius: RADIUS.input,
  },
});
