import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createDoseLog, createMilestone, pressButton, renderApp } from '../../../../test/index.ts';

const LOG_DOSE_RESPONSE = { reminderId: '2027-01-04_dose_1799053200000', action: 'logDose' };

function renderWithReminder({ records = {}, ...options } = {}) {
  return renderApp({
    records: { milestone: [createMilestone()], ...records },
    prepareServices: ({ reminders }) => reminders.deliveredIds.add(LOG_DOSE_RESPONSE.reminderId),
    ...options,
  });
}

function emitResponse(app, response = LOG_DOSE_RESPONSE) {
  return act(async () => app.services.reminders.emitResponse(response));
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
  await app.dialogs.answerDialog('Remove');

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

  await emitResponse(app, { ...LOG_DOSE_RESPONSE, action: 'open' });

  expect(await screen.findByText('Dose due today')).toBeVisible();
  expect(app.listRecords('doseLog')).toEqual([]);
});
