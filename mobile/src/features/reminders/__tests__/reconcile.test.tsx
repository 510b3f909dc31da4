import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createDoseLog,
  createMilestone,
  pickDateTime,
  pressButton,
  renderApp,
  setSwitch,
  setUpTestServer,
} from '../../../../test/index.ts';

const server = setUpTestServer();

/** Launches on Monday at 08:00, one hour before the first reminder. */
async function renderBeforeReminder(options = {}) {
  const app = await renderApp({
    now: '2027-01-04T08:00:00Z',
    records: { milestone: [createMilestone()] },
    ...options,
  });
  return { ...app, reminders: app.services.reminders };
}

function waitForNextReminder(app, instant) {
  return waitFor(() => expect(app.reminders.listPendingTimes()[0]).toBe(instant));
}

async function expireSession(app) {
  app.network.stubRoute('GET /account', () => ({ status: 401 }));
  await app.resumeApp();
  await screen.findByRole('button', { name: 'Continue with email' });
}

it('schedules everything again when the pending list is empty at launch', async () => {
  const app = await renderBeforeReminder();
  app.reminders.pendingReminders.clear();

  await app.restartApp();

  expect(app.reminders.listPendingTimes()).toHaveLength(60);
});

it('schedules nothing on a foreground without changes, and everything on a cold start', async () => {
  const app = await renderBeforeReminder();

  await app.resumeApp();
  expect(app.reminders.scheduleReminder).toHaveBeenCalledTimes(60);

  await app.restartApp();
  expect(app.reminders.scheduleReminder).toHaveBeenCalledTimes(120);
});

it('has one reminder and one follow-up for each dose after a time change and three launches', async () => {
  const app = await renderBeforeReminder({ route: '/reminders' });

  await pickDateTime('Reminder time', '2027-01-04T18:30:00Z');
  for (let launchCount = 0; launchCount < 3; launchCount++) await app.restartApp();

  const times = app.reminders.listPendingTimes();
  expect(times.slice(0, 3)).toEqual([
    '2027-01-04T18:30:00.000Z',
    '2027-01-05T18:30:00.000Z',
    '2027-01-11T18:30:00.000Z',
  ]);
  expect(times.map((time) => time.slice(11, 16))).toEqual(Array(60).fill('18:30'));
});

it('cancels the follow-up and dismisses the delivered reminder when the dose is logged', async () => {
  const app = await renderBeforeReminder();
  app.reminders.deliverNextReminder();
  await app.resumeApp('2027-01-04T09:05:00Z');
  expect(app.reminders.deliveredIds.size).toBe(1);

  await pressButton('Log dose');

  await waitForNextReminder(app, '2027-01-11T09:00:00.000Z');
  expect(app.reminders.deliveredIds.size).toBe(0);
});

it('keeps an inexact alarm that is still pending when the app opens after its time', async () => {
  const app = await renderBeforeReminder();

  await app.resumeApp('2027-01-04T09:05:00Z');

  expect(app.reminders.listPendingTimes()[0]).toBe('2027-01-04T09:00:00.000Z');
});

it('cancels the follow-up for another phone’s log, and restores it when that log is deleted', async () => {
  const app = await renderBeforeReminder({ server, now: '2027-01-04T10:00:00Z' });
  const log = createDoseLog();

  await act(() => app.otherPhone.pushRecords({ doseLog: [log] }));
  await app.resumeApp();
  await waitForNextReminder(app, '2027-01-11T09:00:00.000Z');

  const deletion = { type: 'doseLog', id: log.id, fields: null, updatedAt: '2027-01-04T10:00:00Z' };
  await act(() => app.otherPhone.pushChanges([deletion]));
  await app.resumeApp();
  await waitForNextReminder(app, '2027-01-05T09:00:00.000Z');
});

it('cancels and restores every reminder with the switch', async () => {
  const app = await renderBeforeReminder({ route: '/reminders' });

  await setSwitch('Dose reminders', false);
  await waitFor(() => expect(app.reminders.listPendingTimes()).toEqual([]));

  await setSwitch('Dose reminders', true);
  await waitFor(() => expect(app.reminders.listPendingTimes()).toHaveLength(60));
  expect(screen.getByText('Next reminder: Monday, January 4')).toBeVisible();
});

it('schedules the others when one reminder fails, and retries it on the next run', async () => {
  const app = await renderBeforeReminder();
  const error = new Error('Failed to schedule');
  app.reminders.pendingReminders.clear();
  app.reminders.scheduleReminder.mockRejectedValueOnce(error);

  await app.resumeApp();
  expect(app.reminders.listPendingTimes()).toHaveLength(59);
  expect(app.services.crashReporter.recordedErrors).toEqual([error]);

  await app.resumeApp();
  expect(app.reminders.listPendingTimes()).toHaveLength(60);
});

it('cancels everything when the session ends', async () => {
  const app = await renderBeforeReminder();

  await expireSession(app);

  expect(app.reminders.listPendingTimes()).toEqual([]);
});

it('leaves nothing pending when the session ends during a reconcile', async () => {
  const nativeCall = Promise.withResolvers();
  const app = await renderBeforeReminder({
    prepareServices: ({ reminders }) =>
      reminders.scheduleReminder.mockImplementationOnce(async (reminder) => {
        await nativeCall.promise;
        reminders.pendingReminders.set(reminder.id, reminder);
      }),
  });

  await expireSession(app);
  await act(async () => nativeCall.resolve());

  expect(app.reminders.scheduleReminder).toHaveBeenCalledTimes(1);
  expect(app.reminders.listPendingTimes()).toEqual([]);
});
