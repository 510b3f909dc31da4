import type { Page } from '@playwright/test';
import {
  chooseEarlierMedication,
  enterEarlierHistory,
  joinAfterSixMonths,
} from '../../support/onboardingActions.ts';
import { openTab, pressButton, selectOption } from '../../support/pageActions.ts';
import type { Scene } from '../Scene.ts';

const PRO_TAB = { email: 'pro@example.com', route: '/medication' };
const JOINING_USER = { email: 'six-months@example.com', height: 1500 };
const TAB_HEIGHT = 2600;

async function addEarlierDose(page: Page): Promise<void> {
  await pressButton(page, 'I started earlier');
  await pressButton(page, 'Add an earlier dose');
  await selectOption(page, '0.5 mg');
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
