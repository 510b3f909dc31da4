import { addDays, getDeviceDate } from '@evenstep/core';
import type { Page } from '@playwright/test';
import { enterText, openTab, pressButton, selectOption } from '../../support/pageActions.ts';
import type { Scene } from '../Scene.ts';

const PRO_TAB = { email: 'pro@example.com', route: '/medication' };
const JOINING_USER = { email: 'six-months@example.com', height: 1500 };
const TAB_HEIGHT = 2600;

async function addEarlierDose(page: Page): Promise<void> {
  await pressButton(page, 'I started earlier');
  await pressButton(page, 'Add an earlier dose');
  await selectOption(page, '0.5 mg');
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

async function chooseEarlierMedication(page: Page): Promise<void> {
  for (const option of ['Zepbound', '5 mg', 'Monday']) await selectOption(page, option);
  await page.getByRole('switch', { name: 'I started earlier' }).click();
  await pressButton(page, 'Continue');
  await pickDate(page, 'Started Zepbound 5 mg on', getDateWeeksAgo(8));
  await pressButton(page, 'Add an earlier dose');
  await selectOption(page, '2.5 mg');
  await pressButton(page, 'I took another medication before');
  for (const option of ['Ozempic', '1 mg']) await selectOption(page, option);
}

async function enterEarlierHistory(page: Page): Promise<void> {
  await chooseEarlierMedication(page);
  await pressButton(page, 'Add medication');
  await pickDate(page, 'From', getDateWeeksAgo(26));
  await enterText(page, /^Start weight/, '240');
}

async function joinAfterSixMonths(page: Page): Promise<void> {
  await enterEarlierHistory(page);
  await pressButton(page, 'Save');
  await enterText(page, /^Current weight/, '231');
  await pressButton(page, 'Continue');
  for (const stepNumber of [3, 4, 5]) {
    await page.getByText(`Step ${stepNumber} of 5`).waitFor();
    await pressButton(page, 'Skip');
  }
  await openTab(page, 'Medication');
}

export const SCENES: Scene[] = [
  { name: 'medication', ...PRO_TAB },
  ...['pro', 'new', 'tablets', 'irregular'].map((account) => ({
    name: `medication-tab-${account}`,
    email: `${account}@example.com`,
    route: '/medication',
    height: TAB_HEIGHT,
  })),
  {
    name: 'medication-one-dose',
    email: 'new@example.com',
    async preparePage(page) {
      await pressButton(page, 'Log dose');
      // The first-dose celebration ignores a press in its first 500 ms.
      await page.getByRole('button', { name: 'Continue' }).click({ delay: 700 });
      await openTab(page, 'Medication');
    },
  },
  {
    name: 'medication-readout',
    ...PRO_TAB,
    async preparePage(page) {
      await selectOption(page, '3 months');
      await page
        .getByRole('slider')
        .first()
        .click({ position: { x: 80, y: 100 } });
    },
  },
  {
    name: 'medication-untracked',
    email: 'new@example.com',
    route: '/medication',
    async preparePage(page) {
      await addEarlierDose(page);
      await pressButton(page, 'Save');
    },
  },
  { name: 'medication-period', ...PRO_TAB, preparePage: (page) => pressButton(page, /– now/) },
  { name: 'medication-levels', email: 'irregular@example.com', route: '/treatment/levels' },
  { name: 'medication-sites', email: 'pro@example.com', route: '/treatment/sites' },
  { name: 'treatment', email: 'pro@example.com', route: '/treatment' },
  ...['dose', 'schedule', 'pause', 'medication'].map((form) => ({
    name: `treatment-${form}`,
    email: 'pro@example.com',
    route: `/treatment/${form}`,
  })),
  {
    name: 'treatment-resume',
    email: 'pro@example.com',
    route: '/treatment/pause',
    async preparePage(page) {
      await selectOption(page, 'Supply');
      await pressButton(page, 'Save');
      await pressButton(page, 'Resume');
    },
  },
  {
    name: 'treatment-edit-switch',
    email: 'tablets@example.com',
    route: '/treatment',
    preparePage: (page) => pressButton(page, /^Switched to/),
  },
  {
    name: 'treatment-edit-medication',
    email: 'pro@example.com',
    route: '/treatment',
    preparePage: (page) => pressButton(page, /^Started/),
  },
  {
    name: 'treatment-started-earlier',
    email: 'new@example.com',
    route: '/medication',
    preparePage: addEarlierDose,
  },
  { name: 'joining-medication', ...JOINING_USER, preparePage: chooseEarlierMedication },
  { name: 'joining-history', ...JOINING_USER, preparePage: enterEarlierHistory },
  { name: 'joining-tab', ...JOINING_USER, preparePage: joinAfterSixMonths },
];
