import type { ChartRangePreset } from '@evenstep/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, RADIUS, Row, SPACING, Touchable, useColors } from '../../design/index.ts';

const OPTIONS = [
  { preset: 'threeMonths', text: '3M', label: '3 months' },
  { preset: 'oneYear', text: '1Y', label: '1 year' },
  { preset: 'all', text: 'All', label: 'All time' },
] as const;

interface ChartRangeSelectorProps {
  value: ChartRangePreset;
  onChange: (preset: ChartRangePreset) => void;
}

/** Fits the trailing slot of a `CardHeader`. */
export function ChartRangeSelector({ value, onChange }: ChartRangeSelectorProps): ReactNode {
  const colors = useColors();
  return (
    <Row gap="none" role="radiogroup" aria-label="Time range">
      {OPTIONS.map(({ preset, text, label }) => (
        <Touchable
          key={preset}
          role="radio"
          label={label}
          aria-checked={preset === value}
          onPress={() => onChange(preset)}
        >
          <View style={[styles.pill, preset === value && { backgroundColor: colors.primary }]}>
            <AppText
              variant="captionStrong"
              color={preset === value ? 'onPrimary' : 'mutedText'}
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {text}
            </AppText>
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingVertical: 6, paddingHorizontal: SPACING.xs, borderRadius: RADIUS.pill },
});
