import { expect } from '@playwright/test';
import { test } from '../support/fixtures.ts';
import { enterText, openApp, pressButton, signInByEmail } from '../support/pageActions.ts';

const defaultTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

// The server runs in this process, and Node applies an assignment to TZ at once.
test.beforeEach(() => void (process.env.TZ = 'Pacific/Auckland'));
test.afterEach(() => void (process.env.TZ = defaultTimeZone));

test('a weight saved at night in Los Angeles keeps its date on a server and a phone in Auckland', async ({
  browser,
  stack,
}) => {
  expect(new Date('2026-06-01').getTimezoneOffset()).toBe(-720);
  const losAngelesPage = await openApp(browser, stack, { timezoneId: 'America/Los_Angeles' });
  await signInByEmail(losAngelesPage, stack, 'new@example.com');
  await losAngelesPage.clock.setSystemTime('2026-06-01T23:30:00-07:00');
  await losAngelesPage.goto('/weight-history');

  await pressButton(losAngelesPage, 'Add weight');
  await enterText(losAngelesPage, 'Weight (kg)', '94.5');
  const push = losAngelesPage.waitForResponse((response) =>
    Boolean(response.request().postData()?.includes('weightEntry')),
  );
  await pressButton(losAngelesPage, 'Save weight');
  await push;

  const aucklandPage = await openApp(browser, stack, { timezoneId: 'Pacific/Auckland' });
  await signInByEmail(aucklandPage, stack, 'new@example.com');
  await aucklandPage.goto('/weight-history');
  for (const page of [losAngelesPage, aucklandPage])
    await expect(page.getByRole('button', { name: '94.5 kg, Mon, Jun 1, 2026' })).toBeVisible();
});
