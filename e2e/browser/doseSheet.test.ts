import { expect } from '@playwright/test';
import { test } from '../support/fixtures.ts';
import { openApp, pressButton, signInByEmail } from '../support/pageActions.ts';

async function openDoseSheet(browser, stack, email) {
  const page = await openApp(browser, stack, { viewport: { width: 375, height: 667 } });
  await signInByEmail(page, stack, email);
  await page.goto('/dose-history');
  await pressButton(page, 'Add a dose');
  // `hover` waits for the end of the opening animation.
  await page.getByRole('heading', { name: 'Log dose' }).hover();
  return page;
}

test('the focused note stays visible when the sheet loses the height of a keyboard', async ({
  browser,
  stack,
}) => {
  const page = await openDoseSheet(browser, stack, 'pro@example.com');
  const noteInput = page.getByRole('textbox', { name: 'Note (optional)' });
  await noteInput.click();

  await page.setViewportSize({ width: 375, height: 400 });

  await expect(noteInput).toBeInViewport({ ratio: 1 });
});

test('dragging the handle down closes the sheet', async ({ browser, stack }) => {
  const page = await openDoseSheet(browser, stack, 'tablets@example.com');

  await page.getByLabel('Bottom sheet handle').hover();
  await page.mouse.down();
  await page.mouse.move(187, 660, { steps: 10 });
  await page.mouse.up();

  await expect(page).toHaveURL(/dose-history$/);
});
