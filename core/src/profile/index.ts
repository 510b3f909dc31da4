export * from './birthYear.ts';
export * from './profileDefaults.ts';
export * from './profileForm.ts';
export * from './profileLabels.ts';
