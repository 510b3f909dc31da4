import { BEGINNER_ROUTINES } from '@evenstep/core';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createProfile,
  pressButton,
  PRO_ENTITLEMENT,
  renderApp,
  selectOption,
  setUpTestServer,
} from '../../../../test/index.ts';

const server = setUpTestServer();

const DRAFT = { name: 'Steady strength', weeks: 4, days: BEGINNER_ROUTINES[1].days };

async function openGenerator({ hasAiConsent = true, fitnessLevel = 'beginner' } = {}) {
  const app = await renderApp({
    route: '/workouts',
    account: { entitlement: PRO_ENTITLEMENT, hasAiConsent },
    records: { profile: [createProfile({ fitnessLevel, location: 'home', equipment: [] })] },
  });
  const handlePlanRequest = jest.fn(() => ({ body: DRAFT }));
  app.network.stubRoute('POST /ai/plan', handlePlanRequest);
  await pressButton('Generate plan');
  return { ...app, handlePlanRequest };
}

describe('Generate plan', () => {
  it('acceptance 8: opens the paywall for a free user, and works after a trial starts', async () => {
    const app = await renderApp({ server, route: '/workouts' });
    const handlePlanRequest = jest.fn(() => ({ body: DRAFT }));
    app.network.stubRoute('POST /ai/plan', handlePlanRequest);

    await pressButton('Generate plan');
    await pressButton('Start trial');
    await pressButton('Generate plan');
    await selectOption('Beginner');
    await selectOption('Home');
    await selectOption('Dumbbells');
    await pressButton('Create my plan');
    await app.dialogs.answerDialog('Allow');
    await pressButton('Accept plan');

    const answers = { fitnessLevel: 'beginner', location: 'home', equipment: ['dumbbells'] };
    expect(await screen.findByRole('button', { name: 'Start workout' })).toBeVisible();
    expect(handlePlanRequest.mock.calls).toEqual([[answers]]);
    expect(app.listRecords('profile')).toMatchObject([answers]);
    await waitFor(async () =>
      expect(await app.otherPhone.listRecords('workoutPlan')).toMatchObject([
        { name: 'Steady strength', status: 'active', daysPerWeek: 2 },
      ]),
    );
  });

  it('stores nothing of a draft that is discarded', async () => {
    const app = await openGenerator();
    await pressButton('Create my plan');
    await screen.findByText('Steady strength');
    await pressButton('Back');
    await app.dialogs.answerDialog('Discard');

    expect(await screen.findByText('Keep your muscle')).toBeVisible();
    expect(app.listRecords('workoutPlan')).toEqual([]);
  });

  it('sends nothing without consent', async () => {
    const app = await openGenerator({ hasAiConsent: false });
    await pressButton('Create my plan');
    await app.dialogs.answerDialog('Not now');

    expect(app.handlePlanRequest).not.toHaveBeenCalled();
  });

  it('asks for a fitness level that was skipped', async () => {
    await openGenerator({ fitnessLevel: null });
    await pressButton('Create my plan');

    expect(await screen.findByText('Choose your fitness level.')).toBeVisible();
  });

  it('needs a connection, and keeps the answers', async () => {
    const app = await openGenerator();
    app.network.goOffline();
    await selectOption('Bench');
    await pressButton('Create my plan');

    expect(await screen.findByText(/^Needs connection/)).toBeVisible();
    expect(screen.getByRole('checkbox', { name: 'Bench' })).toBeChecked();
  });

  it('shows the message of a server error', async () => {
    const app = await openGenerator();
    app.handlePlanRequest.mockReturnValue({
      status: 503,
      body: { code: 'ai_busy', message: 'The AI service is busy.' },
    });
    await pressButton('Create my plan');

    expect(await screen.findByText('The AI service is busy.')).toBeVisible();
  });
});
