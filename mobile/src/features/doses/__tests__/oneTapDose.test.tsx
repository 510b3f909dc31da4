import { act, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import {
  createDoseLevel,
  createDoseLog,
  createMedication,
  createMilestone,
  createWeeklySchedule,
  pressButton,
  renderApp,
} from '../../../../test/index.ts';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

function renderToday({ records = {}, ...options } = {}) {
  return renderApp({ records: { milestone: [createMilestone()], ...records }, ...options });
}

describe('Log dose', () => {
  it('acceptance 2: saves 0.25 mg at the suggested site, and the streak is 1 after the week ends', async () => {
    const app = await renderToday();
    expect(await screen.findByText('Left belly')).toBeVisible();

    await pressButton('Log dose');
    await app.resumeApp('2027-01-11T07:00:00Z');

    expect(app.listRecords('doseLog')).toMatchObject([
      { amountMg: 0.25, site: 'abdomen_left', takenAt: '2027-01-04T09:00:00.000Z' },
    ]);
    expect(screen.getByText('1-week streak')).toBeVisible();
  });

  it('shows the logged dose and the next date', async () => {
    await renderToday();

    await pressButton('Log dose');

    expect(await screen.findByText('Dose logged')).toBeVisible();
    expect(screen.getByText('0.25 mg')).toBeVisible();
    expect(screen.getByText('Mon, Jan 11')).toBeVisible();
  });

  it('gives haptic feedback', async () => {
    await renderToday();
    jest.mocked(notificationAsync).mockClear();

    await pressButton('Log dose');

    expect(notificationAsync).toHaveBeenCalledWith('success');
  });

  it('saves one log and asks nothing after a double tap', async () => {
    const app = await renderToday();
    const { onClick } = (await screen.findByRole('button', { name: 'Log dose' })).props;

    await act(async () => [onClick({}), onClick({})]);

    expect(app.listRecords('doseLog')).toHaveLength(1);
    expect(app.dialogs.openDialogs).toEqual([]);
  });

  it('saves an oral dose without a site', async () => {
    const app = await renderToday({
      records: {
        medication: [createMedication({ name: 'Rybelsus', productId: 'rybelsus', form: 'oral' })],
        doseLevel: [createDoseLevel({ amountMg: 3 })],
      },
    });

    await pressButton('Log dose');

    expect(app.listRecords('doseLog')).toMatchObject([{ amountMg: 3, site: null }]);
  });

  it('names the last dose when the new log would be unscheduled', async () => {
    const app = await renderToday({
      now: '2027-01-05T09:00:00Z',
      records: { doseLog: [createDoseLog()] },
    });

    await pressButton('Log dose');

    expect(await app.dialogs.findDialog()).toMatchObject({
      title: 'Log another dose?',
      message: 'You already logged 0.25 mg (Yesterday, 9:00 AM).',
    });
  });

  it('saves nothing when the repeated dose is cancelled', async () => {
    const app = await renderToday({
      now: '2027-01-05T09:00:00Z',
      records: { doseLog: [createDoseLog()] },
    });

    await pressButton('Log dose');
    await app.dialogs.answerDialog('Cancel');

    expect(app.listRecords('doseLog')).toHaveLength(1);
  });

  it('reports a failed local write and keeps the dose due', async () => {
    const app = await renderToday();
    app.database.$client.pragma('query_only = on');

    await pressButton('Log dose');

    expect(await app.dialogs.findDialog()).toMatchObject({ title: 'Not saved' });
    expect(screen.getByText('Dose due today')).toBeVisible();
  });
});

describe('the dose card', () => {
  it.each([
    ['2027-01-01T09:00:00Z', 'Next dose in 3 days'],
    ['2027-01-04T09:00:00Z', 'Dose due today'],
    ['2027-01-07T09:00:00Z', 'Dose was due 3 days ago'],
  ])('at %s has the title "%s"', async (now, expectedTitle) => {
    await renderToday({ now });

    expect(await screen.findByText(expectedTitle)).toBeVisible();
  });

  it('acceptance 5: resets the streak when a week with a missing dose ends', async () => {
    const app = await renderToday({
      now: '2027-01-13T23:59:00Z',
      records: { doseLog: [createDoseLog()] },
    });
    expect(await screen.findByText('1-week streak')).toBeVisible();

    await app.resumeApp('2027-01-18T00:00:00Z');

    expect(screen.getByText('0-week streak')).toBeVisible();
  });

  it('shows the new day when the app stays open past midnight', async () => {
    const app = await renderToday({ now: '2027-01-03T23:59:59Z' });

    app.services.setNow('2027-01-04T00:00:01Z');

    await waitFor(() => expect(screen.getByText('Dose due today')).toBeVisible());
  });

  it('says when the next dose is the first at a new amount', async () => {
    await renderToday({
      now: '2027-01-11T08:00:00Z',
      records: {
        doseLog: [createDoseLog()],
        doseLevel: [createDoseLevel(), createDoseLevel({ amountMg: 0.5, startDate: '2027-01-11' })],
      },
    });

    expect(
      await screen.findByText('Your next dose is the first at a new amount: Wegovy 0.5 mg.'),
    ).toBeVisible();
  });

  it('names the amount on the button while the next level is still planned', async () => {
    await renderToday({
      now: '2027-01-10T08:00:00Z',
      records: {
        doseLog: [createDoseLog()],
        doseLevel: [createDoseLevel(), createDoseLevel({ amountMg: 0.5, startDate: '2027-01-11' })],
      },
    });

    expect(await screen.findByRole('button', { name: 'Log Wegovy 0.25 mg today' })).toBeVisible();
  });

  it('shows a pause with its reason', async () => {
    await renderToday({
      now: '2027-01-12T08:00:00Z',
      records: {
        doseSchedule: [createWeeklySchedule({ endDate: '2027-01-10', pauseReason: 'surgery' })],
      },
    });

    expect(await screen.findByText(/Reason: surgery/)).toBeVisible();
  });
});
