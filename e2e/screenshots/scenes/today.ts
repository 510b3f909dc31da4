import { pressButton } from '../../support/pageActions.ts';
import type { Scene } from '../Scene.ts';

export const SCENES: Scene[] = [
  { name: 'today-due', email: 'pro@example.com' },
  {
    name: 'today-logged',
    email: 'pro@example.com',
    height: 1300,
    preparePage: (page) => pressButton(page, 'Log dose'),
  },
  { name: 'today-new', email: 'new@example.com', height: 1300 },
  { name: 'today-tablets', email: 'tablets@example.com', height: 1300 },
  {
    name: 'dose-sheet',
    email: 'pro@example.com',
    preparePage: (page) => pressButton(page, 'Change dose, site or time'),
  },
  { name: 'dose-sheet-tablets', email: 'tablets@example.com', route: '/log/dose' },
  { name: 'dose-history', email: 'pro@example.com', route: '/dose-history' },
];
