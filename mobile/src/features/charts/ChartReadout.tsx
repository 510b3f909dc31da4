import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, SPACING, useColors } from '../../design/index.ts';
import type { ChartLayout } from './useChartLayout.ts';

interface ChartReadoutProps {
  layout: ChartLayout;
  x: number;
  text: string;
}

/** A cursor and its values. It is outside the SVG, so that a drag does not redraw the chart. */
export function ChartReadout({ layout, x, text }: ChartReadoutProps): ReactNode {
  const backgroundColor = useColors().text;
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View
        style={[styles.cursor, { left: x - 0.5, height: layout.plot.bottom, backgroundColor }]}
      />
      <View style={{ flex: x }} />
      <View style={[styles.bubble, { backgroundColor }]}>
        <AppText variant="captionStrong" color="surface" align="center">
          {text}
        </AppText>
      </View>
      <View style={{ flex: layout.width - x }} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flexDirection: 'row', alignItems: 'flex-start', pointerEvents: 'none' },
  cursor: { position: 'absolute', top: 0, width: 1 },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: SPACING.sm,
  },
});
