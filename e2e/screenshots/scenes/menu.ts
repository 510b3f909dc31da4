import type { Page } from '@playwright/test';
import { enterText, pressButton } from '../../support/pageActions.ts';
import type { Scene } from '../Scene.ts';

async function logRejectedDose(page: Page): Promise<void> {
  await page.route('**/sync', (route) => {
    const { cursor, changes } = route.request().postDataJSON();
    const rejection = {
      status: 'rejected',
      reason: 'This can’t be dated in the future.',
      field: null,
    };
    return route.fulfill({
      json: { results: changes.map(() => rejection), changes: [], cursor, latestVersion: cursor },
    });
  });
  await pressButton(page, 'Log dose');
}

export const SCENES: Scene[] = [
  { name: 'menu', email: 'pro@example.com', route: '/menu', height: 1020 },
  {
    name: 'menu-profile',
    email: 'pro@example.com',
    route: '/profile',
    height: 1800,
    preparePage: (page) => enterText(page, 'Protein target (g)', '130'),
  },
  { name: 'menu-profile-empty', email: 'new@example.com', route: '/profile' },
  { name: 'menu-sync', email: 'pro@example.com', route: '/sync-status' },
  { name: 'menu-sync-banner', email: 'pro@example.com', preparePage: logRejectedDose },
  {
    name: 'menu-sync-rejected',
    email: 'pro@example.com',
    async preparePage(page) {
      await logRejectedDose(page);
      await pressButton(page, 'Review');
    },
  },
  { name: 'menu-export', email: 'pro@example.com', route: '/export' },
  { name: 'menu-delete-account', email: 'pro@example.com', route: '/delete-account' },
  { name: 'menu-about', email: 'pro@example.com', route: '/about', height: 1500 },
  { name: 'menu-privacy', route: '/privacy' },
];
