import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './support/chromium.ts';
import { OUTPUT_DIRECTORY } from './support/paths.ts';

export default defineConfig({
  testMatch: '**/*.test.ts',
  globalSetup: './support/globalSetup.ts',
  outputDir: path.join(OUTPUT_DIRECTORY, 'browser-tests'),
  reporter: 'list',
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: getLaunchOptions(), actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
