import type { Page } from '@playwright/test';
import { enterText, pressButton } from '../../support/pageActions.ts';
import type { Scene } from '../Scene.ts';

const PLATE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="0 0 160 120">
  <rect width="160" height="120" fill="#b98d62"/><circle cx="80" cy="60" r="46" fill="#fafafa"/>
  <rect x="48" y="42" width="26" height="42" rx="8" fill="#ef8a62"/>
  <circle cx="95" cy="46" r="15" fill="#eadfc4"/><circle cx="94" cy="77" r="13" fill="#4d8b42"/></svg>`;

const SALMON = { name: 'Baked salmon', grams: 140, kcal: 290, proteinG: 31, carbsG: 0, fatG: 17 };
const RICE = { name: 'White rice', grams: 100, kcal: 130, proteinG: 2.7, carbsG: 28, fatG: 0.3 };
const BROCCOLI = { name: 'Broccoli', grams: 80, kcal: 28, proteinG: 1.9, carbsG: 5.7, fatG: 0.3 };

function stubRoute(page: Page, path: string, json: unknown, status = 200): Promise<unknown> {
  return page.route(`**${path}`, (route) => route.fulfill({ status, json }));
}

async function choosePhoto(page: Page): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  const file = { name: 'plate.svg', mimeType: 'image/svg+xml', buffer: Buffer.from(PLATE_SVG) };
  await (await fileChooser).setFiles(file);
}

async function recognizePhoto(page: Page): Promise<void> {
  await stubRoute(page, '/ai/meal-photo', { items: [SALMON, RICE, BROCCOLI] });
  await choosePhoto(page);
  await requestEstimate(page);
}

async function describeMeal(page: Page, response: unknown, status?: number): Promise<void> {
  await stubRoute(page, '/ai/meal-text', response, status);
  await enterText(page, 'What did you eat?', 'Salmon with a little rice');
  await requestEstimate(page);
}

async function requestEstimate(page: Page): Promise<void> {
  await pressButton(page, 'Estimate nutrition');
  await pressButton(page, 'Allow');
}

const PRO_SCENES: Scene[] = [
  { name: 'food-today', height: 1000 },
  {
    name: 'food-tab',
    route: '/food',
    async preparePage(page) {
      await pressButton(page, 'Add food');
      await pressButton(page, /^Photo/);
      await recognizePhoto(page);
      await pressButton(page, 'Save meal');
    },
  },
  { name: 'food-add', route: '/meal/add' },
  { name: 'food-manual', route: '/meal' },
  { name: 'food-edit', route: '/food', preparePage: (page) => pressButton(page, /g protein/) },
  { name: 'food-scanner', route: '/meal/barcode' },
  {
    name: 'food-product',
    route: '/meal/barcode',
    async preparePage(page) {
      await enterText(page, 'Barcode number', '2000000000022');
      await pressButton(page, 'Look up');
      await enterText(page, 'Amount (ml)', '');
      await page.keyboard.type('165');
    },
  },
  { name: 'food-photo', route: '/meal/photo' },
  { name: 'food-photo-chosen', route: '/meal/photo', preparePage: choosePhoto },
  { name: 'food-photo-draft', route: '/meal/photo', preparePage: recognizePhoto },
  { name: 'food-describe', route: '/meal/describe' },
  {
    name: 'food-describe-failed',
    route: '/meal/describe',
    preparePage: (page) =>
      describeMeal(
        page,
        { code: 'ai_not_configured', message: 'AI features are unavailable.' },
        503,
      ),
  },
  {
    name: 'food-describe-flagged',
    route: '/meal/describe',
    preparePage: (page) => describeMeal(page, { items: [SALMON, { ...RICE, kcal: 13_000 }] }),
  },
];

const NEW_USER_SCENES: Scene[] = [
  { name: 'food-new-today', height: 1000 },
  { name: 'food-new-tab', route: '/food' },
  { name: 'food-new-add', route: '/meal/add' },
  {
    name: 'food-new-errors',
    route: '/meal',
    preparePage: (page) => pressButton(page, 'Save meal'),
  },
];

export const SCENES: Scene[] = [
  ...PRO_SCENES.map((scene) => ({ ...scene, email: 'pro@example.com' })),
  ...NEW_USER_SCENES.map((scene) => ({ ...scene, email: 'new@example.com' })),
];
