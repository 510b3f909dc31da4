export * from './birthYear.ts';
export * from './profileDefaults.ts';
export * from './profileLabels.ts';
