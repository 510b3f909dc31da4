import type { LocalDate } from '@evenstep/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { ChartReadout } from './ChartReadout.tsx';
import { TimeAxisLayer } from './TimeAxisLayer.tsx';
import type { ChartLayout } from './useChartLayout.ts';
import { useChartSelection } from './useChartSelection.ts';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ChartFrameProps extends PropsWithChildren {
  layout: ChartLayout;
  /** The chart's text equivalent. */
  description: string;
  /** The dates that have a readout, ascending. A screen reader steps through them. */
  readoutDates: readonly LocalDate[];
  formatReadout: (date: LocalDate) => string;
}

function SelectableArea({
  layout,
  description,
  readoutDates,
  formatReadout,
  children,
}: ChartFrameProps): ReactNode {
  const { selectedDate, gesture, moveSelection } = useChartSelection(readoutDates, layout.axis);
  const readout = selectedDate
    ? { x: layout.axis.getX(selectedDate), text: formatReadout(selectedDate) }
    : null;
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={description}
        aria-valuetext={readout?.text}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          moveSelection(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onLayout={layout.onLayout}
      >
        {children}
        {readout && <ChartReadout layout={layout} {...readout} />}
      </View>
    </GestureDetector>
  );
}

/** Draws SVG `children` above a time axis, with a readout on touch or drag. */
export function ChartFrame({ children, ...props }: ChartFrameProps): ReactNode {
  const { layout } = props;
  return (
    <SelectableArea {...props}>
      <Svg width={layout.width} height={layout.height}>
        <TimeAxisLayer layout={layout} />
        {children}
      </Svg>
    </SelectableArea>
  );
}
