import { addDays, getDeviceDate } from '@evenstep/core';
import type { Page } from '@playwright/test';
import { enterText, openTab, pressButton, selectOption } from './pageActions.ts';

export async function skipSteps(page: Page, stepNumbers: number[]): Promise<void> {
  for (const stepNumber of stepNumbers) {
    await page.getByText(`Step ${stepNumber} of 5`).waitFor();
    await pressButton(page, 'Skip');
  }
}

/** Chooses a weekly dose that is due today, and skips every optional step. */
export async function completeOnboarding(page: Page): Promise<void> {
  await selectOption(page, 'Wegovy');
  await selectOption(page, '0.25 mg');
  await selectOption(page, new Date().toLocaleDateString('en-US', { weekday: 'long' }));
  await pressButton(page, 'Continue');
  await skipSteps(page, [2, 3, 4, 5]);
}

/** Sets the last date field that is named `label`. */
async function pickDate(page: Page, label: string, date: string): Promise<void> {
  const fieldName = new RegExp(`^${label}, `);
  await pressButton(page, fieldName);
  await page.getByLabel(`${label} picker`).fill(date);
  await pressButton(page, fieldName);
}

function getDateWeeksAgo(weekCount: number): string {
  return addDays(getDeviceDate(new Date()), -7 * weekCount);
}

export async function chooseEarlierMedication(page: Page): Promise<void> {
  for (const option of ['Zepbound', '5 mg', 'Monday']) await selectOption(page, option);
  await page.getByRole('switch', { name: 'I started earlier' }).click();
  await pressButton(page, 'Continue');
  await pickDate(page, 'Started Zepbound 5 mg on', getDateWeeksAgo(8));
  await pressButton(page, 'Add an earlier dose');
  await selectOption(page, '2.5 mg');
  await pressButton(page, 'I took another medication before');
  for (const option of ['Ozempic', '1 mg']) await selectOption(page, option);
}

export async function enterEarlierHistory(page: Page): Promise<void> {
  await chooseEarlierMedication(page);
  await pressButton(page, 'Add medication');
  await pickDate(page, 'From', getDateWeeksAgo(26));
  await enterText(page, /^Start weight/, '240');
}

export async function joinAfterSixMonths(page: Page): Promise<void> {
  await enterEarlierHistory(page);
  await pressButton(page, 'Save');
  await enterText(page, /^Current weight/, '231');
  await pressButton(page, 'Continue');
  await skipSteps(page, [3, 4, 5]);
  await openTab(page, 'Medication');
}
