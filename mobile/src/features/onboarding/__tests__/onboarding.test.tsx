import { screen, userEvent } from '@testing-library/react-native';
import {
  createTestEmail,
  enterText,
  pickDateTime,
  pressButton,
  renderApp,
  renderSignedOutApp,
  selectOption,
  setUpTestServer,
  signInThroughScreens,
} from '../../../../test/index.ts';

const THURSDAY = '2027-01-07T10:00:00Z';
const server = setUpTestServer();

function renderOnboarding(options = {}) {
  return renderApp({
    now: THURSDAY,
    records: { profile: [], medication: [], doseSchedule: [], doseLevel: [] },
    ...options,
  });
}

async function completeMedicationStep() {
  await selectOption('Wegovy');
  await selectOption('0.25 mg');
  await selectOption('Monday');
  await pressButton('Continue');
}

it('acceptance 1: a new user sees the next dose on Monday and a protein target of 110 g', async () => {
  await renderSignedOutApp({ server, now: THURSDAY });
  await signInThroughScreens(server, createTestEmail());

  await completeMedicationStep();
  await enterText('Goal weight (kg)', '80');
  await pressButton('Continue');
  await pressButton('Skip');
  await pressButton('Skip');
  await pressButton('Skip');

  expect(await screen.findByText('Mon, Jan 11')).toBeVisible();
  expect(screen.getByText(/of 110 g/)).toBeVisible();
});

it('requires a medication and a dose day', async () => {
  await renderOnboarding();

  await pressButton('Continue');

  expect(await screen.findByText('Choose your medication.')).toBeVisible();
  expect(screen.getByText('Choose at least one day.')).toBeVisible();
});

it('stores null for every skipped answer', async () => {
  const app = await renderOnboarding();

  await completeMedicationStep();
  for (let skipCount = 0; skipCount < 4; skipCount++) await pressButton('Skip');

  await screen.findByText('Next dose in 4 days');
  expect(app.listRecords('profile')).toMatchObject([
    {
      heightCm: null,
      goalWeightKg: null,
      startWeightKg: null,
      fitnessLevel: null,
      equipment: null,
      location: null,
    },
  ]);
});

it('saves a typed medication on an interval schedule', async () => {
  const app = await renderOnboarding();

  await selectOption('Other medication');
  await enterText('Medication name', ' Compounded semaglutide ');
  await enterText('Current dose (mg)', ',3');
  await selectOption('Every few days');
  await enterText('One dose every (days)', '5');
  await pickDateTime('Next dose', '2027-01-09T12:00');
  await pressButton('Continue');

  expect(app.listRecords('medication')).toMatchObject([
    { name: 'Compounded semaglutide', productId: null },
  ]);
  expect(app.listRecords('doseLevel')).toMatchObject([{ amountMg: 0.3 }]);
  expect(app.listRecords('doseSchedule')).toMatchObject([
    { scheduleType: 'interval', intervalDays: 5, startDate: '2027-01-09' },
  ]);
});

it('accepts the labelled 25 mg tablet on a daily schedule', async () => {
  const app = await renderOnboarding();

  await selectOption('Wegovy tablets');
  await selectOption('25 mg');
  await pressButton('Continue');

  expect(app.listRecords('doseLevel')).toMatchObject([{ amountMg: 25 }]);
  expect(app.listRecords('doseSchedule')).toMatchObject([{ scheduleType: 'daily' }]);
});

it('updates the same level after Back', async () => {
  const app = await renderOnboarding();
  await completeMedicationStep();

  await pressButton('Back');
  await selectOption('0.5 mg');
  await pressButton('Continue');

  expect(app.listRecords('doseLevel')).toMatchObject([{ amountMg: 0.5 }]);
});

it('keeps typed text after Back', async () => {
  await renderOnboarding();
  await completeMedicationStep();
  await enterText('Goal weight (kg)', '80');

  await pressButton('Back');
  await pressButton('Continue');

  expect(await screen.findByDisplayValue('80')).toBeVisible();
});

it('resumes at the same step after a restart', async () => {
  const app = await renderOnboarding();
  await completeMedicationStep();

  await app.restartApp();

  expect(await screen.findByText('Step 2 of 5')).toBeVisible();
});

it.each([
  ['metric', 'Current weight (kg)', '80.5', 80.5],
  ['metric', 'Current weight (kg)', '42,5', 42.5],
  ['us', 'Current weight (lb)', '176', 79.832],
])(
  'in a %s locale, saves %s typed as %s one key at a time',
  async (measurementSystem, label, text, expectedKg) => {
    const app = await renderOnboarding({ locale: { measurementSystem } });
    await completeMedicationStep();

    await userEvent.type(await screen.findByLabelText(label), text);
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    await pressButton('Continue');

    expect(app.listRecords('weightEntry')).toMatchObject([
      { date: '2027-01-07', weightKg: expectedKg },
    ]);
  },
);
