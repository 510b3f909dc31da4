export { ChartFrame } from './ChartFrame.tsx';
export { ChartRangeSelector } from './ChartRangeSelector.tsx';
export { ChartText } from './ChartText.tsx';
export { useChartLayout, type ChartLayout } from './useChartLayout.ts';
