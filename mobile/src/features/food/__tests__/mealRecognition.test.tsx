import { screen } from '@testing-library/react-native';
import { enterText, pressButton, PRO_ENTITLEMENT, renderApp } from '../../../../test/index.ts';

const EGGS = { name: 'Eggs', grams: 100, kcal: 150, proteinG: 12, carbsG: 1, fatG: 10 };
const TOAST = { name: 'Toast', grams: 30, kcal: 80, proteinG: 3, carbsG: 15, fatG: 1 };

async function openMethod(
  name,
  { response = { body: { items: [EGGS, TOAST] } }, account = {} } = {},
) {
  const app = await renderApp({
    route: '/food',
    account: { entitlement: PRO_ENTITLEMENT, hasAiConsent: true, ...account },
  });
  app.network.stubRoute('POST /ai/meal-text', () => response);
  app.network.stubRoute('POST /ai/meal-photo', () => response);
  await pressButton('Add food');
  await pressButton(new RegExp(`^${name}`));
  return { ...app, listPhotoPaths: () => app.services.mealPhotos.listPhotoPaths(app.account.id) };
}

async function describeMeal(options = {}) {
  const app = await openMethod('Describe', options);
  await enterText('What did you eat?', 'Eggs on toast');
  await pressButton('Estimate nutrition');
  return app;
}

async function photographMeal(options = {}) {
  const app = await openMethod('Photo', options);
  await pressButton('Take a photo');
  await pressButton('Estimate nutrition');
  return app;
}

it.each(['Photo', 'Describe'])('opens the paywall when a free user selects %s', async (name) => {
  await openMethod(name, {
    account: { entitlement: { pro: false, source: null, expiresAt: null } },
  });

  expect(await screen.findByRole('heading', { name: 'Evenstep Pro' })).toBeVisible();
});

describe('Describe', () => {
  it('saves the draft only when the user confirms it', async () => {
    const app = await describeMeal();
    expect(await screen.findByText('15 g protein · 230 kcal')).toBeVisible();
    expect(app.listRecords('meal')).toEqual([]);

    await pressButton('Save meal');

    expect(await screen.findByText('Eggs, Toast')).toBeVisible();
    expect(app.listRecords('meal')).toMatchObject([{ method: 'describe' }]);
    expect(app.listRecords('foodItem')).toMatchObject([EGGS, TOAST]);
  });

  it('sends nothing when consent is declined', async () => {
    const app = await describeMeal({ account: { hasAiConsent: false } });

    await app.dialogs.answerDialog('Not now');

    expect(app.network.requests).toEqual([]);
  });

  it('records consent before it sends the description', async () => {
    const app = await describeMeal({ account: { hasAiConsent: false } });
    app.network.stubRoute('PUT /account/ai-consent', (body) => ({
      body: { ...app.account, ...body },
    }));

    await app.dialogs.answerDialog('Allow');
    await screen.findByText('Eggs');

    expect(app.network.requests).toEqual([
      { route: 'PUT /account/ai-consent', body: { hasAiConsent: true } },
      { route: 'POST /ai/meal-text', body: { description: 'Eggs on toast' } },
    ]);
  });

  it.each([3001, -5])('flags a food of %i kcal and saves it only after an edit', async (kcal) => {
    const app = await describeMeal({ response: { body: { items: [EGGS, { ...TOAST, kcal }] } } });
    expect(await screen.findByText(/^Check this food/)).toBeVisible();
    await pressButton('Save meal');
    expect(app.listRecords('meal')).toEqual([]);

    await enterText('Calories (kcal)', '80');
    expect(screen.queryByText(/^Check this food/)).toBeNull();
    await pressButton('Save meal');

    expect(app.listRecords('foodItem')).toMatchObject([EGGS, TOAST]);
  });

  it.each([422, 429, 502, 503])('shows the message of a %i and keeps the text', async (status) => {
    await describeMeal({ response: { status, body: { code: 'failed', message: 'The reason.' } } });

    expect(await screen.findByText('The reason.')).toBeVisible();
    expect(screen.getByLabelText('What did you eat?')).toHaveDisplayValue('Eggs on toast');
  });

  it('offers manual entry with the description as the name after a failure', async () => {
    await describeMeal({ response: { status: 502 } });

    await pressButton('Enter it manually');

    expect(screen.getByLabelText('Food name')).toHaveDisplayValue('Eggs on toast');
  });
});

describe('Photo', () => {
  it('stores the photo with the meal, and deletes it with the meal', async () => {
    const app = await photographMeal();
    await pressButton('Save meal');
    expect(app.network.requests[0].body).toEqual({ jpegBase64: '/9j/camera00' });
    expect(app.listPhotoPaths()).toEqual([app.listRecords('meal')[0].photoPath]);

    await pressButton(/^Eggs, Toast/);
    expect(screen.getByLabelText('Photo of the meal')).toBeVisible();
    await pressButton('Delete meal');
    await app.dialogs.answerDialog('Delete');

    expect(app.listPhotoPaths()).toEqual([]);
  });

  it('keeps the draft when the photo cannot be written', async () => {
    const app = await photographMeal();
    jest.spyOn(app.services.mealPhotos, 'savePhoto').mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });
    await pressButton('Save meal');
    expect(await screen.findByText(/^Something went wrong/)).toBeVisible();

    await pressButton('Save meal');

    expect(app.listRecords('foodItem')).toMatchObject([EGGS, TOAST]);
  });

  it('stores nothing of a discarded draft', async () => {
    const app = await photographMeal();
    await screen.findByText('Eggs');

    await pressButton('Back');
    await app.dialogs.answerDialog('Discard');

    expect(await screen.findByRole('heading', { name: 'Add food' })).toBeVisible();
    expect([...app.listPhotoPaths(), ...app.listRecords('meal')]).toEqual([]);
  });

  it('keeps the photo for a retry when offline', async () => {
    const app = await openMethod('Photo');
    app.network.goOffline();
    await pressButton('Choose from library');
    await pressButton('Estimate nutrition');

    expect(await screen.findByText(/^Needs connection/)).toBeVisible();
    expect(screen.getByLabelText('Photo of the meal')).toBeVisible();
  });

  it('offers Settings and the library when the camera is denied', async () => {
    const app = await openMethod('Photo');
    app.services.mealPhotos.pickResults.camera = 'denied';

    await pressButton('Take a photo');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Choose from library' })).toBeEnabled();
  });

  it('reopens a photo that arrived after the app was restarted', async () => {
    await renderApp({
      prepareServices: ({ mealPhotos }) =>
        (mealPhotos.pickResults.pending = { jpegBase64: '/9j/' }),
    });

    expect(await screen.findByLabelText('Photo of the meal')).toBeVisible();
  });
});
