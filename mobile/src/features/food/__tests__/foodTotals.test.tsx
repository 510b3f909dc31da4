import { screen } from '@testing-library/react-native';
import {
  createMeal,
  createProfile,
  createWeightEntry,
  pickDateTime,
  pressButton,
  renderApp,
} from '../../../../test/index.ts';
import { createMealRecords } from './foodTestSupport.ts';

const PROFILE = { goalWeightKg: 80, heightCm: 170, startWeightKg: 95 };

function renderWithMeals(route, entries, profileFields = {}) {
  const profile = [createProfile({ ...PROFILE, ...profileFields })];
  return renderApp({ route, records: { profile, ...createMealRecords(...entries) } });
}

describe('the Today card', () => {
  it('shows today’s protein and calories against their targets', async () => {
    await renderWithMeals('/', [
      { proteinG: 44, kcal: 700 },
      {},
      { eatenAt: '2027-01-03T23:59:00.000Z' },
    ]);

    expect(screen.getByText('64 of 110 g')).toBeVisible();
    expect(screen.getByText('820 of 1,722 kcal')).toBeVisible();
    expect(screen.getByText(/calorie target is an estimate/)).toBeVisible();
  });

  it('calculates calories from the latest weight and a complete profile', async () => {
    await renderApp({
      records: {
        profile: [createProfile({ ...PROFILE, birthYear: 1977, sex: 'female' })],
        weightEntry: [createWeightEntry({ weightKg: 93 })],
      },
    });

    expect(screen.getByText('0 of 1,556 kcal')).toBeVisible();
    expect(screen.queryByText(/is an estimate/)).toBeNull();
  });

  it('asks for a goal weight when there is no protein target', async () => {
    await renderApp();

    expect(screen.getByRole('button', { name: 'Set a goal weight' })).toBeVisible();
  });

  it.each([
    [['01', '02', '03'], 1],
    [['01', '03', '04'], 0],
  ])('with low protein on days %j shows %i low-intake warnings', async (days, expectedCount) => {
    await renderWithMeals(
      '/',
      days.map((day) => ({ eatenAt: `2027-01-${day}T08:00:00.000Z` })),
    );

    expect(screen.queryAllByText(/^Low intake/)).toHaveLength(expectedCount);
  });
});

describe('the Food tab', () => {
  it('lists the day’s meals with their totals', async () => {
    await renderWithMeals('/food', [{}, { name: 'Egg', proteinG: 6, carbsG: 1, fatG: 5 }]);

    expect(
      screen.getByRole('button', { name: /^Greek yogurt.*20 g protein · 120 kcal/ }),
    ).toBeVisible();
    expect(screen.getByText('26 of 110 g')).toBeVisible();
    expect(screen.getByText('9 g')).toBeVisible();
    expect(screen.getByText('6 g')).toBeVisible();
  });

  it.each([
    [20.5, '89 g'],
    [120, '0 g'],
  ])('after %d g of protein shows %s to go', async (proteinG, expectedText) => {
    await renderWithMeals('/food', [{ proteinG }]);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('dates a meal by the offset at which it was eaten', async () => {
    await renderWithMeals('/food', [
      { eatenAt: '2027-01-04T03:00:00.000Z', utcOffsetMinutes: -480 },
    ]);
    expect(screen.getByText('No meals logged')).toBeVisible();

    await pressButton('Previous day');

    expect(screen.getByRole('button', { name: /^Greek yogurt.*7:00 PM/ })).toBeVisible();
  });

  it('opens any past day and no future day', async () => {
    await renderWithMeals('/food', [{ eatenAt: '2026-03-15T12:00:00.000Z' }]);
    expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();

    await pickDateTime('Day', '2026-03-15T12:00:00Z');

    expect(screen.getByText('Greek yogurt')).toBeVisible();
  });

  it('omits a meal whose items have not synced', async () => {
    await renderApp({ route: '/food', records: { meal: [createMeal()] } });

    expect(screen.getByText('No meals logged')).toBeVisible();
  });
});
