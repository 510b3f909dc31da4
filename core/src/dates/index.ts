export * from './formatDate.ts';
export * from './instant.ts';
export * from './localDate.ts';
export * from './recordTime.ts';
