import { screen, waitFor } from '@testing-library/react-native';
import {
  createFoodItem,
  enterText,
  pressButton,
  renderApp,
  setUpTestServer,
} from '../../../../test/index.ts';
import { createMealRecords } from './foodTestSupport.ts';

const server = setUpTestServer();

const PHOTO = { jpegBase64: '/9j/' };

async function renderPhotoMeals() {
  const records = createMealRecords(
    { photoPath: 'meal-0.jpg' },
    { photoPath: 'meal-1.jpg', name: 'Egg' },
  );
  const app = await renderApp({ route: '/food', records, server });
  const { mealPhotos } = app.services;
  for (const { photoPath } of records.meal) mealPhotos.savePhoto(app.account.id, photoPath, PHOTO);
  return { ...app, listPhotoPaths: () => mealPhotos.listPhotoPaths(app.account.id) };
}

async function pullMealDeletion(app) {
  await app.otherPhone.pushChanges([
    { type: 'meal', id: 'meal-0', updatedAt: '2027-01-04T08:30:00.000Z', fields: null },
  ]);
  await app.resumeApp();
  await waitFor(() => expect(app.listRecords('meal')).toHaveLength(1));
}

it('keeps the reference to a photo that is on another phone', async () => {
  const records = createMealRecords({ photoPath: 'meal-0.jpg' });
  const app = await renderApp({ route: '/meal?id=meal-0', records });
  expect(screen.getByText(/photo isn’t on this phone/)).toBeVisible();

  await pressButton('Save meal');

  expect(app.listRecords('meal')).toMatchObject([
    { photoPath: 'meal-0.jpg', updatedAt: '2027-01-04T09:00:00.000Z' },
  ]);
});

it('deletes the photo of a meal that another phone deleted', async () => {
  const app = await renderPhotoMeals();

  await pullMealDeletion(app);

  await waitFor(() => expect(app.listPhotoPaths()).toEqual(['meal-1.jpg']));
});

it('keeps the photo of a meal that has not been pulled', async () => {
  const app = await renderApp();
  const { mealPhotos } = app.services;
  mealPhotos.savePhoto(app.account.id, 'meal-0.jpg', PHOTO);

  await app.restartApp('/food');

  expect(mealPhotos.listPhotoPaths(app.account.id)).toEqual(['meal-0.jpg']);
});

it('keeps the photo of an open meal that is saved after another phone deleted it', async () => {
  const app = await renderPhotoMeals();
  await pressButton(/^Greek yogurt/);
  await pullMealDeletion(app);

  await pressButton('Save meal');

  expect(await screen.findByRole('button', { name: /^Greek yogurt/ })).toBeVisible();
  expect(app.listPhotoPaths()).toEqual(['meal-0.jpg', 'meal-1.jpg']);
});

it('keeps a food that is pulled while its meal is open', async () => {
  const app = await renderApp({ route: '/food', records: createMealRecords({}), server });
  await pressButton(/^Greek yogurt/);
  await app.otherPhone.pushRecords({
    foodItem: [createFoodItem({ mealId: 'meal-0', itemIndex: 1, name: 'Honey' })],
  });
  await app.resumeApp();
  await waitFor(() => expect(app.listRecords('foodItem')).toHaveLength(2));

  await enterText('Food name', 'Skyr');
  await pressButton('Save meal');

  expect(await screen.findByText('Skyr, Honey')).toBeVisible();
});
