export * from './account.ts';
export * from './auth.ts';
export * from './errors.ts';
export * from './sync.ts';
