import { enterText, pressButton, selectOption } from '../../support/pageActions.ts';
import type { Scene } from '../Scene.ts';

const PRO_REPORT = { email: 'pro@example.com', route: '/report' };

export const SCENES: Scene[] = [
  { name: 'report-form', ...PRO_REPORT, height: 1100 },
  {
    name: 'report-errors',
    email: 'irregular@example.com',
    route: '/report',
    height: 1300,
    async preparePage(page) {
      await selectOption(page, 'Choose dates');
      for (const control of await page.getByRole('switch').all()) await control.uncheck();
      await enterText(page, 'Your name', '');
      await pressButton(page, 'Create PDF');
    },
  },
  { name: 'report-preview', ...PRO_REPORT, preparePage: (page) => pressButton(page, 'Create PDF') },
];
