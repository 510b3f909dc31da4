import type { Page } from '@playwright/test';
import { pressButton, selectOption } from '../../support/pageActions.ts';
import type { Scene } from '../Scene.ts';

const email = 'pro@example.com';

/** Sets the state of a stand-in, which reads it at launch. */
async function reloadWithItem(page: Page, key: string, value: string): Promise<void> {
  await page.evaluate((item) => localStorage.setItem(item.key, item.value), { key, value });
  await page.reload();
  await page.getByRole('heading').first().waitFor();
}

function setPermission(page: Page, permission: object): Promise<void> {
  return reloadWithItem(page, 'reminderPermission', JSON.stringify(permission));
}

async function openPermissionsStep(page: Page): Promise<void> {
  await setPermission(page, { status: 'requestable' });
  for (const name of ['Zepbound', '2.5 mg', 'Monday']) await selectOption(page, name);
  for (const name of ['Continue', 'Skip', 'Skip', 'Skip']) await pressButton(page, name);
}

function connectHealthStore(page: Page): Promise<void> {
  return pressButton(page, 'Connect');
}

export const SCENES: Scene[] = [
  {
    name: 'reminders-inexact',
    email,
    route: '/reminders',
    preparePage: (page) => setPermission(page, { allowsExactAlarms: false }),
  },
  {
    name: 'reminders-blocked',
    email,
    preparePage: (page) => setPermission(page, { status: 'blocked' }),
  },
  {
    name: 'reminders-onboarding',
    email: 'first-visit@example.com',
    preparePage: openPermissionsStep,
  },
  { name: 'health-card', email, height: 1400, preparePage: connectHealthStore },
  { name: 'health-connected', email, route: '/health', preparePage: connectHealthStore },
  {
    name: 'health-free',
    email: 'new@example.com',
    route: '/health',
    preparePage: connectHealthStore,
  },
  {
    name: 'health-denied',
    email,
    route: '/health',
    async preparePage(page) {
      await reloadWithItem(page, 'healthAccess', 'denied');
      await connectHealthStore(page);
    },
  },
];
