import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  createDoseLog,
  createMilestone,
  pressButton,
  renderApp,
  setUpTestServer,
} from '../../../../test/index.ts';

const server = setUpTestServer();

const ACCOUNT_ID = '0b6f5c1e-7a52-4c0e-9d3b-2f4a8e6c1d70';
const MONDAY_REMINDER = '2027-01-04_dose_1799053200000';
const TUESDAY_FOLLOW_UP = '2027-01-04_followUp_1799139600000';
const LOG_DOSE_RESPONSE = { reminderId: `${ACCOUNT_ID}_${MONDAY_REMINDER}`, action: 'logDose' };

function renderWithReminder({ records = {}, ...options } = {}) {
  return renderApp({
    account: { id: ACCOUNT_ID },
    records: { milestone: [createMilestone()], ...records },
    prepareServices: ({ reminders }) => reminders.deliveredIds.add(LOG_DOSE_RESPONSE.reminderId),
    ...options,
  });
}

function emitResponse(app, overrides = {}) {
  return act(async () =>
    app.services.reminders.emitResponse({ ...LOG_DOSE_RESPONSE, ...overrides }),
  );
}

it.each(['/', '/progress', '/reminders', '/log/dose'])(
  'logs the dose and shows Today from %s',
  async (route) => {
    const app = await renderWithReminder({ route });

    await emitResponse(app);

    expect(await screen.findByRole('heading', { name: 'Dose logged' })).toBeVisible();
    expect(router.canDismiss()).toBe(false);
    expect(app.listRecords('doseLog')).toMatchObject([
      { amountMg: 0.25, site: 'abdomen_left', takenAt: '2027-01-04T09:00:00.000Z' },
    ]);
    expect(app.services.reminders.deliveredIds.size).toBe(0);
  },
);

it('shows Today from a screen above another tab', async () => {
  const app = await renderWithReminder({ route: '/progress' });
  await act(async () => router.navigate('/reminders'));

  await emitResponse(app);

  expect(await screen.findByRole('heading', { name: 'Dose logged' })).toBeVisible();
});

it('logs the dose from a cold start', async () => {
  const app = await renderWithReminder({
    prepareServices: ({ reminders }) => reminders.emitResponse(LOG_DOSE_RESPONSE),
  });

  expect(await screen.findByRole('heading', { name: 'Dose logged' })).toBeVisible();
  expect(app.listRecords('doseLog')).toHaveLength(1);
  expect(router.canDismiss()).toBe(false);
  expect(app.services.crashReporter.recordedErrors).toEqual([]);
});

it('ignores a repeated response', async () => {
  const app = await renderWithReminder();

  await emitResponse(app);
  await app.resumeApp('2027-01-04T09:01:00Z');
  await emitResponse(app);

  expect(app.listRecords('doseLog')).toHaveLength(1);
  expect(app.dialogs.openDialogs).toEqual([]);
});

it('ignores a response that is replayed at a launch one week later', async () => {
  const app = await renderWithReminder();
  await emitResponse(app);

  app.services.setNow('2027-01-11T09:00:00Z');
  await app.restartApp();

  expect(await screen.findByText('Dose due today')).toBeVisible();
  expect(app.listRecords('doseLog')).toHaveLength(1);
});

it('does not log again after Undo and a relaunch', async () => {
  const app = await renderWithReminder();
  await emitResponse(app);
  await pressButton('Undo');

  await app.restartApp();

  expect(app.listRecords('doseLog')).toEqual([]);
});

it('asks before it logs a second dose on one day', async () => {
  const doseLog = [createDoseLog({ takenAt: '2027-01-04T07:00:00.000Z' })];
  const app = await renderWithReminder({ records: { doseLog } });

  await emitResponse(app);

  expect(await app.dialogs.findDialog()).toMatchObject({ title: 'Log another dose?' });
  expect(app.listRecords('doseLog')).toHaveLength(1);
});

it('shows Today and logs nothing for a tap on the notification itself', async () => {
  const app = await renderWithReminder({ route: '/reminders' });

  await emitResponse(app, { action: 'open' });

  expect(await screen.findByText('Dose due today')).toBeVisible();
  expect(app.listRecords('doseLog')).toEqual([]);
});

it('logs nothing for a reminder of another account', async () => {
  const app = await renderWithReminder({ account: {} });

  await emitResponse(app);

  expect(app.listRecords('doseLog')).toEqual([]);
});

it('logs at once from a follow-up on its own date', async () => {
  const app = await renderWithReminder({ now: '2027-01-05T09:10:00Z' });

  await emitResponse(app, { reminderId: `${ACCOUNT_ID}_${TUESDAY_FOLLOW_UP}` });

  expect(app.listRecords('doseLog')).toMatchObject([{ takenAt: '2027-01-05T09:10:00.000Z' }]);
});

it('asks when the sync pulls another phone’s log of the dose, and Cancel keeps only that log', async () => {
  const app = await renderWithReminder({ server, account: {} });
  await act(() =>
    app.otherPhone.pushRecords({
      doseLog: [createDoseLog({ takenAt: '2027-01-04T07:00:00.000Z' })],
    }),
  );

  await emitResponse(app, { reminderId: `${app.account.id}_${MONDAY_REMINDER}` });
  await app.dialogs.answerDialog('Cancel');

  await waitFor(async () =>
    expect(await app.otherPhone.listRecords('doseLog')).toMatchObject([
      { takenAt: '2027-01-04T07:00:00.000Z' },
    ]),
  );
});

it('keeps the dose when the sync finds that the session has expired', async () => {
  const app = await renderWithReminder();
  app.network.stubRoute('POST /sync', () => ({ status: 401 }));

  await emitResponse(app);

  expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeVisible();
  expect(app.listRecords('doseLog')).toHaveLength(1);
});

describe('Monday’s reminder on Thursday', () => {
  async function answerOldReminder(label) {
    const app = await renderWithReminder({ now: '2027-01-07T15:00:00Z' });
    await emitResponse(app);
    await app.dialogs.answerDialog(label);
    return app;
  }

  it('logs the current time for "Just now"', async () => {
    const app = await answerOldReminder('Just now');

    expect(app.listRecords('doseLog')).toMatchObject([{ takenAt: '2027-01-07T15:00:00.000Z' }]);
  });

  it('opens the dose sheet at Monday’s time for "Earlier"', async () => {
    const app = await answerOldReminder('Earlier');

    await pressButton('Save dose');

    expect(app.listRecords('doseLog')).toMatchObject([{ takenAt: '2027-01-04T09:00:00.000Z' }]);
  });

  it('logs nothing for "Cancel"', async () => {
    const app = await answerOldReminder('Cancel');

    expect(app.listRecords('doseLog')).toEqual([]);
  });
});
