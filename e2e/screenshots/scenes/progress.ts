import type { Page } from '@playwright/test';
import { enterText, openTab, pressButton, selectOption } from '../../support/pageActions.ts';
import type { Scene } from '../Scene.ts';

async function addFirstEntries(page: Page): Promise<void> {
  await pressButton(page, /Add (your first )?weight$/);
  await enterText(page, /^Weight/, '95');
  await pressButton(page, 'Save weight');
  await pressButton(page, 'Add a side effect');
  await selectOption(page, 'Injection-site reaction');
  await selectOption(page, '2 Mild');
  await pressButton(page, 'Save side effect');
}

export const SCENES: Scene[] = [
  ...['pro', 'tablets', 'irregular'].map((account) => ({
    name: `progress-${account}`,
    email: `${account}@example.com`,
    route: '/progress',
    height: 2120,
  })),
  { name: 'progress-new', email: 'new@example.com', route: '/progress', height: 1200 },
  {
    name: 'progress-today-cards',
    email: 'new@example.com',
    height: 1200,
    preparePage: addFirstEntries,
  },
  {
    name: 'progress-first-entries',
    email: 'new@example.com',
    height: 1200,
    async preparePage(page) {
      await addFirstEntries(page);
      await openTab(page, 'Progress');
    },
  },
  {
    name: 'weight-sheet',
    email: 'pro@example.com',
    async preparePage(page) {
      await pressButton(page, /Add weight$/);
      await page.locator('input:focus').fill('86.2');
    },
  },
  { name: 'weight-history', email: 'tablets@example.com', route: '/weight-history' },
  { name: 'weight-history-empty', email: 'new@example.com', route: '/weight-history' },
  {
    name: 'symptom-sheet',
    email: 'pro@example.com',
    async preparePage(page) {
      await pressButton(page, 'Add a side effect');
      await selectOption(page, 'Nausea');
      await selectOption(page, '3 Moderate');
    },
  },
  { name: 'symptom-history', email: 'pro@example.com', route: '/symptom-history' },
  { name: 'symptom-history-empty', email: 'new@example.com', route: '/symptom-history' },
  {
    name: 'milestone-celebration',
    email: 'new@example.com',
    async preparePage(page) {
      await pressButton(page, 'Log dose');
      await page.getByText('Milestone reached').waitFor();
    },
  },
];
