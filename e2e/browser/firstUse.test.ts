import { expect, type Browser, type Page } from '@playwright/test';
import { test } from '../support/fixtures.ts';
import { completeOnboarding, joinAfterSixMonths, skipSteps } from '../support/onboardingActions.ts';
import {
  enterText,
  openApp,
  openTab,
  pressButton,
  selectOption,
  signInByEmail,
} from '../support/pageActions.ts';
import type { PreviewStack } from '../support/previewStack.ts';

async function signUpNewUser(browser: Browser, stack: PreviewStack): Promise<Page> {
  const page = await openApp(browser, stack);
  await signInByEmail(page, stack, `${crypto.randomUUID()}@example.com`);
  return page;
}

test('every tab opens without an error for a user who skipped every optional step', async ({
  browser,
  stack,
}) => {
  const page = await signUpNewUser(browser, stack);
  await completeOnboarding(page);

  for (const name of ['Medication', 'Food', 'Workouts', 'Progress', 'Today']) {
    await openTab(page, name);
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  }

  const errorMessages = (await page.consoleMessages()).filter(
    (message) => message.type() === 'error',
  );
  expect([...errorMessages.map((message) => message.text()), ...(await page.pageErrors())]).toEqual(
    [],
  );
});

test('a daily tablet user in pounds gets a due dose, a weight and a protein target', async ({
  browser,
  stack,
}) => {
  const page = await signUpNewUser(browser, stack);

  for (const option of ['Rybelsus', '7 mg']) await selectOption(page, option);
  await pressButton(page, 'Continue');
  await enterText(page, 'Current weight (lb)', '212.4');
  await enterText(page, 'Goal weight (lb)', '176');
  await pressButton(page, 'Continue');
  await skipSteps(page, [3, 4, 5]);

  for (const text of ['Dose due today', '212.4', 'of 110 g'])
    await expect(page.getByText(text)).toBeVisible();
});

test('a user who joins after six months can start a trial and report the earlier medication', async ({
  browser,
  stack,
}) => {
  const page = await signUpNewUser(browser, stack);
  await joinAfterSixMonths(page);

  for (const name of [/^Provider report/, 'Start trial', 'Approve']) await pressButton(page, name);
  await selectOption(page, 'Whole treatment');
  await enterText(page, 'Your name', 'Sample Patient');
  await pressButton(page, 'Create PDF');

  await expect(page.frameLocator('iframe').locator('body')).toContainText('Ozempic');
});
