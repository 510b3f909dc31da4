import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import type { PreviewStack } from './previewStack.ts';

type Name = string | RegExp;

/** Opens the app in a new browser profile. */
export async function openApp(
  browser: Browser,
  stack: PreviewStack,
  options: BrowserContextOptions = {},
): Promise<Page> {
  const context = await browser.newContext({
    baseURL: stack.appUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    ...options,
  });
  await context.addInitScript((apiUrl) => {
    if (window === window.top) localStorage.setItem('apiUrl', apiUrl);
  }, stack.apiUrl);
  const page = await context.newPage();
  await page.goto('/');
  return page;
}

export function pressButton(page: Page, name: Name): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export function selectOption(page: Page, name: Name): Promise<void> {
  return page
    .getByRole('radio', { name, exact: true })
    .or(page.getByRole('checkbox', { name, exact: true }))
    .click();
}

export function enterText(page: Page, name: Name, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function requestSignInCode(page: Page, email: string): Promise<void> {
  await pressButton(page, 'Continue with email');
  await enterText(page, 'Email', email);
  await pressButton(page, 'Send code');
  await page.getByText('Check your email').waitFor();
}

/** Signs in from Welcome, and waits for Today or for onboarding. */
export async function signInByEmail(page: Page, stack: PreviewStack, email: string): Promise<void> {
  await requestSignInCode(page, email);
  await enterText(page, 'Six-digit code', stack.getSignInCode(email));
  await page
    .getByText(/-week streak$|^Step 1 of 5$/)
    .first()
    .waitFor();
}
