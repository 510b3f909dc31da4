import { test as baseTest } from '@playwright/test';
import { createTestDatabase } from '../../server/test/testDatabase.ts';
import { startPreviewStack, type PreviewStack } from './previewStack.ts';

/** Adds `stack`: the preview, and the real routes on a new PostgreSQL database with the sample accounts. */
export const test = baseTest.extend<
  { contextCleanup: undefined },
  { stack: PreviewStack & { databaseUrl: string } }
>({
  contextCleanup: [
    async ({ browser }, runTest) => {
      await runTest(undefined);
      await Promise.all(browser.contexts().map((context) => context.close()));
    },
    { auto: true },
  ],
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provideFixture) => {
      const database = await createTestDatabase();
      const stack = await startPreviewStack({ databaseUrl: database.url, hasSampleAccounts: true });
      await provideFixture({ ...stack, databaseUrl: database.url });
      await stack.close();
      await database.drop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});
