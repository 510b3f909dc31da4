import { BEGINNER_ROUTINES } from '@evenstep/core';
import type { Page } from '@playwright/test';
import { enterText, pressButton, selectOption } from '../../support/pageActions.ts';
import type { Scene } from '../Scene.ts';

const PRO_TAB = { email: 'pro@example.com', route: '/workouts' };

async function enterSets(page: Page): Promise<void> {
  await pressButton(page, 'Start workout');
  await enterText(page, 'Dumbbell Romanian deadlift, set 1, reps', '12');
  await enterText(page, 'Dumbbell Romanian deadlift, set 2, reps', '12');
  await selectOption(page, 'Seated shoulder press, set 1, done');
}

async function finishWorkout(page: Page): Promise<void> {
  await enterSets(page);
  await pressButton(page, 'Finish');
  await pressButton(page, 'Finish anyway');
}

async function generatePlan(page: Page): Promise<void> {
  await pressButton(page, 'Generate plan');
  await pressButton(page, 'Create my plan');
  await pressButton(page, 'Allow');
}

async function generateStubbedPlan(page: Page): Promise<void> {
  await page.route('**/ai/plan', (route) =>
    route.fulfill({ json: { ...BEGINNER_ROUTINES[1], name: 'Steady strength' } }),
  );
  await generatePlan(page);
}

export const SCENES: Scene[] = [
  { name: 'workouts-empty', email: 'new@example.com', route: '/workouts' },
  { name: 'workouts-plan', ...PRO_TAB, height: 1650 },
  { name: 'workouts-session', ...PRO_TAB, height: 2100, preparePage: enterSets },
  { name: 'workouts-summary', ...PRO_TAB, preparePage: finishWorkout },
  { name: 'workouts-routine', email: 'tablets@example.com', route: '/workout/routine?id=gym' },
  { name: 'workouts-generate', ...PRO_TAB, preparePage: generatePlan },
  { name: 'workouts-draft', ...PRO_TAB, preparePage: generateStubbedPlan },
  { name: 'workouts-history', email: 'pro@example.com', route: '/workout/history' },
];
