export * from './symptomLabels.ts';
export * from './symptomSummary.ts';
