import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createDailySchedule,
  createDoseLog,
  createMilestone,
  enterText,
  pressButton,
  renderApp,
} from '../../../../test/index.ts';

let performanceNow;

beforeEach(() => {
  performanceNow = jest.spyOn(performance, 'now').mockReturnValue(0);
});
afterEach(() => performanceNow.mockRestore());

function renderToday({ records = {}, ...options } = {}) {
  return renderApp({ records: { milestone: [createMilestone()], ...records }, ...options });
}

async function logByTap() {
  await pressButton('Log dose');
  performanceNow.mockReturnValue(400);
}

async function logBySheet() {
  await pressButton('Change dose, site or time');
  await pressButton('Save dose');
}

async function logByNotification({ services: { reminders } }) {
  await waitFor(() => expect(reminders.listPendingTimes()).not.toEqual([]));
  const reminderId = reminders.deliverNextReminder();
  await act(async () => reminders.emitResponse({ reminderId, action: 'logDose' }));
}

const LOGGING_METHODS = [
  ['a tap', logByTap],
  ['the sheet', logBySheet],
  ['a notification', logByNotification],
];

describe('Undo', () => {
  it.each(LOGGING_METHODS)('deletes a dose just logged by %s', async (_method, logDose) => {
    const app = await renderToday();
    await logDose(app);

    await pressButton('Undo');

    expect(app.listRecords('doseLog')).toEqual([]);
    expect(screen.getByText('Dose due today')).toBeVisible();
  });

  it('ignores the second tap of a double tap', async () => {
    const app = await renderToday();
    await pressButton('Log dose');
    performanceNow.mockReturnValue(300);

    await pressButton('Undo');

    expect(app.listRecords('doseLog')).toHaveLength(1);
  });

  it('asks 5 minutes after the dose was logged', async () => {
    const app = await renderToday();
    await logByTap();
    app.services.setNow('2027-01-04T09:05:00Z');

    await pressButton('Undo');
    await app.dialogs.answerDialog('Cancel');

    expect(app.listRecords('doseLog')).toHaveLength(1);
  });

  it('asks after the dose was edited', async () => {
    const app = await renderToday();
    await logByTap();
    await pressButton('Edit dose');
    await enterText('Note (optional)', 'New pen');
    await pressButton('Save dose');

    await pressButton('Undo');

    expect(await app.dialogs.findDialog()).toMatchObject({ title: 'Remove today’s dose?' });
  });

  it('deletes a dose from another phone after confirmation', async () => {
    const app = await renderToday({ records: { doseLog: [createDoseLog()] } });

    await pressButton('Undo');
    await app.dialogs.answerDialog('Remove');

    expect(app.listRecords('doseLog')).toEqual([]);
  });
});

describe('a daily dose logged at 00:20, which counts for the previous date', () => {
  function renderAfterMidnight() {
    return renderToday({
      now: '2027-01-05T00:20:00Z',
      records: { doseSchedule: [createDailySchedule()] },
    });
  }

  it.each(LOGGING_METHODS)('is shown as logged after %s', async (_method, logDose) => {
    const app = await renderAfterMidnight();

    await logDose(app);

    expect(await screen.findByText('Dose logged')).toBeVisible();
  });

  it('is still shown as logged when the app resumes at 00:30', async () => {
    const app = await renderAfterMidnight();
    await logByTap();

    await app.resumeApp('2027-01-05T00:30:00Z');

    expect(screen.getByText('Dose logged')).toBeVisible();
  });

  it('leaves the evening dose due, and says why', async () => {
    const app = await renderAfterMidnight();
    await logByTap();

    await app.resumeApp('2027-01-05T20:00:00Z');

    expect(screen.getByText('Dose due today')).toBeVisible();
    expect(screen.getByText('Last dose today at 12:20 AM, counted for yesterday')).toBeVisible();
  });
});
