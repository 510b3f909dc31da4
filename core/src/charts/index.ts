export * from './chartRange.ts';
export { createMarkPath, DOSE_MARK_LABELS, type DoseMarkKind } from './doseMarks.ts';
export { estimateTextWidth, type ChartLabel, type Rectangle } from './labels.ts';
export * from './levelCurve.ts';
export * from './stepChart.ts';
export * from './stepChartText.ts';
export * from './timeAxis.ts';
