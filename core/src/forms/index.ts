export * from './bodyForm.ts';
export * from './doseLogForm.ts';
export * from './medicationForm.ts';
export * from './parseField.ts';
export * from './recordTimeForm.ts';
export * from './scheduleForm.ts';
