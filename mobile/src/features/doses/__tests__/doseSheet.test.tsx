import { addDays } from '@evenstep/core';
import { screen } from '@testing-library/react-native';
import {
  createDoseLevel,
  createDoseLog,
  createMedication,
  createMilestone,
  enterText,
  pickDateTime,
  pressButton,
  renderApp,
  selectOption,
} from '../../../../test/index.ts';

async function openSheet({ records = {}, ...options } = {}) {
  const app = await renderApp({
    records: { milestone: [createMilestone()], ...records },
    ...options,
  });
  await pressButton(/^Change dose.* or time$/);
  return app;
}

function openHistory(doseLogs, now = '2027-01-06T09:00:00Z') {
  return renderApp({
    now,
    route: '/dose-history',
    records: { milestone: [createMilestone()], doseLog: doseLogs },
  });
}

async function enterAmount(text) {
  await selectOption('Other amount');
  await enterText('Amount (mg)', text);
}

describe('a new log', () => {
  it('acceptance 3: warns about a site used 3 days ago and still saves', async () => {
    const app = await openSheet({
      records: { doseLog: [createDoseLog({ takenAt: '2027-01-01T09:00:00.000Z' })] },
    });

    await selectOption(/^Left belly/);
    expect(screen.getByText(/You used this spot 3 days ago\./)).toBeVisible();
    await pressButton('Save dose');

    expect(await screen.findByText('Dose logged')).toBeVisible();
    expect(app.listRecords('doseLog').map(({ site }) => site)).toEqual([
      'abdomen_left',
      'abdomen_left',
    ]);
  });

  it('has no site field for an oral medication', async () => {
    await openSheet({
      records: { medication: [createMedication({ productId: null, form: 'oral' })] },
    });

    await screen.findByRole('button', { name: 'Save dose' });
    expect(screen.queryByText(/Injection site/)).toBeNull();
  });

  it('refuses an amount of 2500', async () => {
    const app = await openSheet();

    await enterAmount('2500');
    await pressButton('Save dose');

    expect(await screen.findByText('Enter a dose of at most 20 mg.')).toBeVisible();
    expect(app.listRecords('doseLog')).toEqual([]);
  });

  it('refuses a date in 2099', async () => {
    const app = await openSheet();

    await pickDateTime('Time', '2099-01-01T09:00');
    await pressButton('Save dose');

    expect(await screen.findByText('This can’t be in the future.')).toBeVisible();
    expect(app.listRecords('doseLog')).toEqual([]);
  });

  it('asks about an amount above the highest strength', async () => {
    const app = await openSheet();

    await enterAmount('10');
    await pressButton('Save dose');

    expect(await app.dialogs.findDialog()).toMatchObject({ title: 'Is 10 mg right?' });
  });

  it('keeps the level after "Just this once"', async () => {
    const app = await openSheet();

    await enterAmount(' 0,125 mg');
    await pressButton('Save dose');
    await app.dialogs.answerDialog('Just this once');

    expect(app.listRecords('doseLog')).toMatchObject([{ amountMg: 0.125 }]);
    expect(app.listRecords('doseLevel')).toMatchObject([{ amountMg: 0.25 }]);
  });

  it('adds a level from the date of the log after "This is my new dose"', async () => {
    const app = await openSheet({ now: '2027-01-11T09:00:00Z' });

    await selectOption('0.5 mg');
    await pressButton('Save dose');
    await app.dialogs.answerDialog('This is my new dose');

    expect(app.listRecords('doseLevel')).toMatchObject([
      { amountMg: 0.25 },
      { amountMg: 0.5, startDate: '2027-01-11' },
    ]);
  });

  it('fills in the level of an earlier date when the time changes', async () => {
    const app = await openSheet({
      now: '2027-01-11T09:00:00Z',
      records: {
        doseLevel: [createDoseLevel(), createDoseLevel({ amountMg: 0.5, startDate: '2027-01-11' })],
      },
    });

    await pickDateTime('Time', '2027-01-04T18:00');
    await pressButton('Save dose');

    expect(app.listRecords('doseLog')).toMatchObject([
      { amountMg: 0.25, takenAt: '2027-01-04T18:00:00.000Z' },
    ]);
  });

  it('keeps a typed note when the user closes the sheet and chooses to keep editing', async () => {
    const app = await openSheet();
    await enterText('Note (optional)', 'New pen');

    await pressButton('Close');
    await app.dialogs.answerDialog('Keep editing');

    expect(screen.getByDisplayValue('New pen')).toBeVisible();
  });

  it('closes the sheet when the user discards the changes', async () => {
    const app = await openSheet();
    await enterText('Note (optional)', 'New pen');

    await pressButton('Close');
    await app.dialogs.answerDialog('Discard');

    expect(screen.queryByRole('button', { name: 'Save dose' })).toBeNull();
  });
});

describe('the dose history', () => {
  it('edits a log', async () => {
    const app = await openHistory([createDoseLog({ id: 'log-1' })]);

    await pressButton(/^0\.25 mg Wegovy/);
    await selectOption(/^Right thigh/);
    await pressButton('Save dose');

    expect(await screen.findByText('Jan 4, 9:00 AM · Right thigh')).toBeVisible();
    expect(app.listRecords('doseLog')).toMatchObject([{ id: 'log-1', site: 'thigh_right' }]);
  });

  it('deletes a log after confirmation', async () => {
    const app = await openHistory([createDoseLog()]);

    await pressButton(/^0\.25 mg Wegovy/);
    await pressButton('Delete dose');
    await app.dialogs.answerDialog('Delete');

    expect(await screen.findByText('No doses yet')).toBeVisible();
  });

  it('logs a dose that was not logged, on its scheduled date', async () => {
    const app = await openHistory([], '2027-01-08T12:00:00Z');

    await pressButton('Not logged, Jan 4, Add');
    await pressButton('Save dose');

    expect(app.listRecords('doseLog')).toMatchObject([{ takenAt: '2027-01-04T09:00:00.000Z' }]);
  });

  it('shows a dose from another time zone at its own date and time', async () => {
    await openHistory([
      createDoseLog({ takenAt: '2027-01-05T06:00:00.000Z', utcOffsetMinutes: -480 }),
    ]);

    expect(await screen.findByText('Jan 4, 10:00 PM · Left belly')).toBeVisible();
  });

  it('keeps the offset of a dose from another time zone when its time is edited', async () => {
    const app = await openHistory([
      createDoseLog({ takenAt: '2027-01-05T06:00:00.000Z', utcOffsetMinutes: -480 }),
    ]);

    await pressButton(/^0\.25 mg Wegovy/);
    await pickDateTime('Time', '2027-01-04T21:00');
    await pressButton('Save dose');

    expect(app.listRecords('doseLog')).toMatchObject([
      { takenAt: '2027-01-05T05:00:00.000Z', utcOffsetMinutes: -480 },
    ]);
  });

  it('lists 12 earlier Mondays that are logged today', async () => {
    await openHistory([]);

    for (let weekCount = 1; weekCount <= 12; weekCount++) {
      await pressButton('Add a dose');
      await pickDateTime('Time', `${addDays('2027-01-04', -7 * weekCount)}T09:00`);
      await pressButton('Save dose');
    }

    expect(await screen.findAllByRole('button', { name: /^0\.25 mg Wegovy/ })).toHaveLength(12);
  });
});
