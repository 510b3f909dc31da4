import type { Page } from '@playwright/test';
import { pressButton, requestSignInCode, selectOption } from '../../support/pageActions.ts';
import type { Scene } from '../Scene.ts';

const email = 'first-visit@example.com';

async function openStep(page: Page, stepNumber: number): Promise<void> {
  await selectOption(page, 'Zepbound');
  await selectOption(page, '2.5 mg');
  await selectOption(page, 'Monday');
  for (let nextNumber = 2; nextNumber <= stepNumber; nextNumber++) {
    await pressButton(page, nextNumber === 2 ? 'Continue' : 'Skip');
    await page.getByText(`Step ${nextNumber} of 5`).waitFor();
  }
}

export const SCENES: Scene[] = [
  { name: 'welcome' },
  { name: 'sign-in-email', route: '/sign-in' },
  { name: 'sign-in-code', preparePage: (page) => requestSignInCode(page, email) },
  { name: 'onboarding-errors', email, preparePage: (page) => pressButton(page, 'Continue') },
  ...[1, 2, 3, 4, 5].map((stepNumber) => ({
    name: `onboarding-${stepNumber}`,
    email,
    height: stepNumber === 1 ? 1240 : undefined,
    preparePage: (page: Page) => openStep(page, stepNumber),
  })),
];
