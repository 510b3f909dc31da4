import { createTimeAxis, type DateRange, type Rectangle, type TimeAxis } from '@evenstep/core';
import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { SPACING } from '../../design/index.ts';

const BASE_FONT_SIZE = 11;
// Larger labels would not fit; the readout and the text equivalent scale fully.
const MAX_FONT_SCALE = 1.3;
// Keeps a mark on the edge of the plot inside the SVG.
const PLOT_INSET = 6;

export interface ChartLayout {
  width: number;
  height: number;
  fontSize: number;
  range: DateRange;
  /** The area above the time axis. */
  plot: Rectangle;
  axis: TimeAxis;
  onLayout: (event: LayoutChangeEvent) => void;
}

interface ChartLayoutOptions {
  range: DateRange;
  height: number;
  /** The room for value labels to the left of the plot. */
  leftInset?: number;
}

/** Returns a memoized layout for `ChartFrame`. Until it is measured, the width is a card's. */
export function useChartLayout({
  range: { startDate, endDate },
  height,
  leftInset = PLOT_INSET,
}: ChartLayoutOptions): ChartLayout {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const width = measuredWidth || windowWidth - 4 * SPACING.md;
  const fontSize = BASE_FONT_SIZE * Math.min(fontScale, MAX_FONT_SCALE);

  return useMemo(() => {
    const range = { startDate, endDate };
    const bottom = height - fontSize - SPACING.sm;
    const plot = { left: leftInset, right: width - PLOT_INSET, top: 0, bottom };
    return {
      width,
      height,
      fontSize,
      range,
      plot,
      axis: createTimeAxis({ range, plot, fontSize }),
      onLayout: (event) => setMeasuredWidth(event.nativeEvent.layout.width),
    };
  }, [startDate, endDate, width, height, fontSize, leftInset]);
}
