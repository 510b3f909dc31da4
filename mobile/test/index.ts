export * from '@evenstep/core/test';
export * from './factories.ts';
export * from './renderApp.tsx';
export * from './testServer.ts';
export * from './userActions.ts';
