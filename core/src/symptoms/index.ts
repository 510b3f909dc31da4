export * from './symptomForm.ts';
export * from './symptomLabels.ts';
export * from './symptomSummary.ts';
