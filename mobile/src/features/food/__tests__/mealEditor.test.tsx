import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  createFoodItem,
  enterText,
  pickDateTime,
  pressButton,
  renderApp,
} from '../../../../test/index.ts';
import { createMealRecords, enterFields, getNutrientTexts } from './foodTestSupport.ts';

const EGG_FIELDS = { 'Food name': 'Egg', 'Protein (g)': '6', 'Calories (kcal)': '70' };

async function openManualEntry(options = {}) {
  const app = await renderApp({ route: '/food', ...options });
  await pressButton('Add food');
  await pressButton(/^Manual/);
  return app;
}

async function openSavedMeal(records = createMealRecords({})) {
  const app = await renderApp({ route: '/food', records });
  await pressButton(/^Greek yogurt/);
  return app;
}

describe('manual entry', () => {
  it('saves offline, reads a decimal comma and returns to the day', async () => {
    const app = await openManualEntry();
    app.network.goOffline();

    await enterFields({ ...EGG_FIELDS, 'Fat (g)': '4,8' });
    await pressButton('Save meal');

    expect(await screen.findByRole('button', { name: /^Egg.*9:00 AM/ })).toBeVisible();
    expect(app.listRecords('meal')).toMatchObject([{ method: 'manual' }]);
    expect(app.listRecords('foodItem')).toMatchObject([
      { name: 'Egg', grams: null, proteinG: 6, kcal: 70, carbsG: 0, fatG: 4.8 },
    ]);
  });

  it('says that blank carbs and fat count as 0, until both are entered', async () => {
    await openManualEntry();
    await enterText('Carbs (g)', '1');
    expect(screen.getByText('Blank carbs or fat count as 0 g.')).toBeVisible();

    await enterText('Fat (g)', '5');

    expect(screen.queryByText('Blank carbs or fat count as 0 g.')).toBeNull();
  });

  it('stores one food after a second tap on Save', async () => {
    const app = await openManualEntry();
    await enterFields(EGG_FIELDS);
    // On a phone, the screen stays mounted during its closing animation.
    jest.spyOn(router, 'dismissAll').mockImplementationOnce(() => undefined);

    await pressButton('Save meal');
    await pressButton('Save meal');

    expect(app.listRecords('foodItem')).toHaveLength(1);
  });

  it('logs to the selected day', async () => {
    const app = await renderApp({ route: '/food' });
    await pressButton('Previous day');
    await pressButton('Add food');
    await pressButton(/^Manual/);

    await enterFields(EGG_FIELDS);
    await pressButton('Save meal');

    expect(app.listRecords('meal')).toMatchObject([{ eatenAt: '2027-01-03T12:00:00.000Z' }]);
  });

  it('shows each error until its field is corrected', async () => {
    const app = await openManualEntry();
    await pickDateTime('Time', '2027-01-04T10:00:00Z');
    await pressButton('Save meal');
    expect(await screen.findByText('Enter the protein.')).toBeVisible();

    await enterText('Protein (g)', '6');

    expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
      'Enter a name.',
      'Enter the calories.',
      'This can’t be in the future.',
    ]);
    expect(app.listRecords('meal')).toEqual([]);
  });

  it('fills in a recent food that matches the typed name', async () => {
    await openManualEntry({ records: createMealRecords({}, { name: 'Egg' }) });

    await enterText('Food name', 'yog');
    expect(screen.queryByRole('button', { name: /^Egg/ })).toBeNull();
    await pressButton(/^Greek yogurt/);

    expect(screen.getByLabelText('Food name')).toHaveDisplayValue('Greek yogurt');
    expect(getNutrientTexts()).toEqual(['20', '120', '8', '1']);
  });

  it('copies a recent food from the method list, without its barcode', async () => {
    const records = createMealRecords({ barcode: '00012345678905' });
    const app = await renderApp({ route: '/meal/add', records });

    await pressButton(/^Greek yogurt/);
    await pressButton('Save meal');

    expect(app.listRecords('foodItem')).toMatchObject([
      { mealId: 'meal-0', barcode: '00012345678905' },
      { name: 'Greek yogurt', kcal: 120, barcode: null },
    ]);
  });

  it('asks before discarding typed values', async () => {
    const app = await openManualEntry();
    await enterText('Protein (g)', '6');

    await pressButton('Back');
    await app.dialogs.answerDialog('Keep editing');

    expect(screen.getByLabelText('Protein (g)')).toHaveDisplayValue('6');
  });
});

describe('changing the amount', () => {
  it('scales the nutrients without rounding errors from partly typed amounts', async () => {
    await openSavedMeal();

    for (const text of ['20', '2', '', '3', '30', '300']) await enterText('Amount (g)', text);

    expect(getNutrientTexts()).toEqual(['30', '180', '12', '1.5']);
    expect(screen.getByText('30 g protein · 180 kcal')).toBeVisible();
  });

  it('scales from a corrected nutrient', async () => {
    await openSavedMeal();

    await enterFields({ 'Protein (g)': '18', 'Amount (g)': '100' });

    expect(getNutrientTexts()).toEqual(['9', '60', '4', '0.5']);
  });

  it('keeps nutrients that were typed before the first amount, and scales them afterwards', async () => {
    await openManualEntry();
    await enterFields(EGG_FIELDS);
    for (const text of ['5', '50']) await enterText('Amount (g)', text);
    expect(getNutrientTexts()).toEqual(['6', '70', '', '']);

    await fireEvent(screen.getByLabelText('Amount (g)'), 'blur');
    await enterText('Amount (g)', '100');

    expect(getNutrientTexts()).toEqual(['12', '140', '', '']);
  });
});

describe('a saved meal', () => {
  function createTwoFoodRecords() {
    const records = createMealRecords({});
    records.foodItem.push(
      createFoodItem({ mealId: 'meal-0', itemIndex: 1, name: 'Honey', fatG: 0.125 }),
    );
    return records;
  }

  it('saves an added food', async () => {
    const app = await openSavedMeal();

    await pressButton('Add another food');
    for (const [label, text] of Object.entries(EGG_FIELDS))
      await fireEvent.changeText(screen.getAllByLabelText(label)[1], text);
    await pressButton('Save meal');

    expect(await screen.findByText('Greek yogurt, Egg')).toBeVisible();
    expect(app.listRecords('meal')).toMatchObject([{ eatenAt: '2027-01-04T08:00:00.000Z' }]);
  });

  it('deletes a removed food and keeps the other unchanged', async () => {
    const app = await openSavedMeal(createTwoFoodRecords());

    await pressButton(/^Greek yogurt/);
    await pressButton('Remove Greek yogurt');
    await pressButton('Save meal');

    expect(app.listRecords('foodItem')).toMatchObject([
      { name: 'Honey', itemIndex: 0, fatG: 0.125 },
    ]);
  });

  it('scales the right food after another is removed', async () => {
    const app = await openSavedMeal(createTwoFoodRecords());
    await pressButton(/^Greek yogurt/);
    await pressButton(/^Honey/);
    await pressButton('Remove Greek yogurt');
    expect(getNutrientTexts()).toEqual(['20', '120', '8', '0.125']);

    await enterText('Amount (g)', '800');
    await pressButton('Save meal');

    expect(app.listRecords('foodItem')).toMatchObject([{ name: 'Honey', grams: 800, fatG: 0.5 }]);
  });

  it('is deleted with its foods after confirmation', async () => {
    const app = await openSavedMeal(createTwoFoodRecords());

    await pressButton('Delete meal');
    await app.dialogs.answerDialog('Delete');

    expect(await screen.findByText('No meals logged')).toBeVisible();
    expect([...app.listRecords('meal'), ...app.listRecords('foodItem')]).toEqual([]);
  });

  it('shows a message when it no longer exists', async () => {
    await renderApp({ route: '/meal?id=deleted' });

    expect(screen.getByText('This meal was deleted')).toBeVisible();
  });
});
