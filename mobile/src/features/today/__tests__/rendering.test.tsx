import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import {
  createMilestone,
  createProfile,
  enterText,
  pressButton,
  renderApp,
  selectOption,
  setUpTestServer,
} from '../../../../test/index.ts';

const CARD_MODULES = {
  DoseCard: '../../doses/DoseCard.tsx',
  FoodTodayCard: '../../food/FoodTodayCard.tsx',
  HealthCard: '../../health/HealthCard.tsx',
  SymptomTodayCard: '../../symptoms/SymptomTodayCard.tsx',
  SyncProblemBanner: '../../account/SyncProblemBanner.tsx',
  WeightTodayCard: '../../weight/WeightTodayCard.tsx',
  WorkoutTodayCard: '../../workouts/WorkoutTodayCard.tsx',
};

const server = setUpTestServer();
const renderedCardNames = new Set();
const createSyncEngine = jest.spyOn(
  jest.requireActual('../../../sync/syncEngine.ts'),
  'createSyncEngine',
);

for (const [name, modulePath] of Object.entries(CARD_MODULES)) {
  const cardModule = jest.requireActual(modulePath);
  const Card = cardModule[name];
  jest.spyOn(cardModule, name).mockImplementation((props) => (
    <Profiler id={name} onRender={() => renderedCardNames.add(name)}>
      <Card {...props} />
    </Profiler>
  ));
}

function completeSync() {
  return act(() => createSyncEngine.mock.results.at(-1).value.requestSync());
}

/** Returns the cards in which any component renders during `runAction` and the sync after it. */
async function listRenderedCards(runAction) {
  await renderApp({
    server,
    records: {
      profile: [createProfile({ startWeightKg: 91, startWeightDate: '2027-01-01' })],
      milestone: [createMilestone()],
    },
  });
  await screen.findByText('Dose due today');
  await completeSync();
  renderedCardNames.clear();

  await runAction();
  await completeSync();
  return [...renderedCardNames].sort();
}

it('renders only the dose card when a dose is logged', async () => {
  expect(await listRenderedCards(() => pressButton('Log dose'))).toEqual(['DoseCard']);
});

it('renders only the side effect card when a symptom is logged', async () => {
  const cardNames = await listRenderedCards(async () => {
    await pressButton(/side effect/);
    await selectOption('Nausea');
    await selectOption('2 Mild');
    await pressButton('Save side effect');
  });

  expect(cardNames).toEqual(['SymptomTodayCard']);
});

it('renders the weight card and the calorie target when a weight is logged', async () => {
  const cardNames = await listRenderedCards(async () => {
    await pressButton(/first weight/);
    await enterText('Weight (kg)', '90');
    await pressButton('Save weight');
  });

  expect(cardNames).toEqual(['FoodTodayCard', 'WeightTodayCard']);
});

it('renders no card for a sync without changes', async () => {
  expect(await listRenderedCards(completeSync)).toEqual([]);
});
