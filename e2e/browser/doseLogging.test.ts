import { expect } from '@playwright/test';
import { runQuery } from '../../server/test/testDatabase.ts';
import { test } from '../support/fixtures.ts';
import { completeOnboarding } from '../support/onboardingActions.ts';
import {
  enterText,
  openApp,
  pressButton,
  selectOption,
  signInByEmail,
} from '../support/pageActions.ts';

test('a dose logged offline with one tap survives a reload and reaches a second profile', async ({
  browser,
  stack,
}) => {
  const email = 'offline@example.com';
  const listStoredDoses = () =>
    runQuery(
      stack.databaseUrl,
      `select amount_mg from dose_logs where user_id = (select id from users where email = '${email}')`,
    );
  const page = await openApp(browser, stack);
  await signInByEmail(page, stack, email);
  await completeOnboarding(page);

  await page.route(`${stack.apiUrl}/**`, (route) => route.abort());
  await pressButton(page, 'Log dose');
  await expect(page.getByText('Dose logged', { exact: true })).toBeAttached();
  await page.reload();
  await expect(page.getByText('Dose logged', { exact: true })).toBeAttached();
  expect(await listStoredDoses()).toEqual([]);

  await page.unrouteAll();
  await expect.poll(listStoredDoses, { timeout: 60_000 }).toEqual([{ amount_mg: 0.25 }]);

  const secondPage = await openApp(browser, stack);
  await signInByEmail(secondPage, stack, email);
  await expect(secondPage.getByText('Dose logged', { exact: true })).toBeAttached();
});

test('the bottom sheet saves a dose at the chosen site and closes', async ({ browser, stack }) => {
  const page = await openApp(browser, stack);
  await signInByEmail(page, stack, 'pro@example.com');

  await pressButton(page, 'Change dose, site or time');
  await selectOption(page, /^Left arm/);
  await enterText(page, 'Note (optional)', 'New pen');
  await pressButton(page, 'Save dose');

  await expect(page.getByRole('button', { name: 'Save dose' })).toBeHidden();
  await expect(page.getByText('Left arm', { exact: true })).toBeVisible();
});
