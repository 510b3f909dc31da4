import type { Page } from '@playwright/test';
import { enterText, pressButton } from '../../support/pageActions.ts';
import type { Scene } from '../Scene.ts';

const email = 'new@example.com';

async function startTrial(page: Page, storeAnswer: string): Promise<void> {
  await pressButton(page, 'Start trial');
  await pressButton(page, storeAnswer);
}

export const SCENES: Scene[] = [
  { name: 'paywall', email, route: '/paywall' },
  {
    name: 'paywall-refused',
    email,
    route: '/paywall',
    preparePage: (page) => startTrial(page, 'Refuse'),
  },
  { name: 'paywall-subscribed', email: 'pro@example.com', route: '/paywall' },
  { name: 'subscription-free', email, route: '/subscription' },
  {
    name: 'subscription-trial',
    email,
    route: '/subscription',
    async preparePage(page) {
      await pressButton(page, 'See plans');
      await startTrial(page, 'Approve');
      await page.getByRole('heading', { name: 'Pro trial' }).waitFor();
    },
  },
  { name: 'referral', email, route: '/referral' },
  {
    name: 'referral-refused',
    email: 'pro@example.com',
    route: '/referral',
    async preparePage(page) {
      await enterText(page, 'Friend’s code', 'ACDE 3479');
      await pressButton(page, 'Redeem code');
      await page.getByText('We couldn’t find that code').waitFor();
    },
  },
];
