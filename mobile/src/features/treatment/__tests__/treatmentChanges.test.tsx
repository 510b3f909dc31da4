import { screen } from '@testing-library/react-native';
import {
  createDailySchedule,
  createDoseLevel,
  createMedication,
  createWeeklySchedule,
  enterText,
  openTab,
  pressButton,
  selectOption,
  setSwitch,
} from '../../../../test/index.ts';
import {
  createLogs,
  findDoseChart,
  pickDate,
  renderMedicationTab,
} from '../../medication/__tests__/medicationFixtures.ts';

const PAUSED = {
  doseSchedule: [createWeeklySchedule({ endDate: '2027-01-18', pauseReason: 'supply' })],
};
const TABLET_START = { medicationId: 'tablets', startDate: '2027-01-19' };
const SWITCHED = {
  medication: [
    createMedication(),
    createMedication({ id: 'tablets', name: 'Rybelsus', productId: 'rybelsus', form: 'oral' }),
  ],
  doseLevel: [createDoseLevel(), createDoseLevel({ ...TABLET_START, amountMg: 7 })],
  doseSchedule: [createWeeklySchedule(), createDailySchedule(TABLET_START)],
};

async function openTreatmentForm(rowName, records = {}) {
  const app = await renderMedicationTab({ records });
  await pressButton('Pause or switch');
  await pressButton(rowName);
  return app;
}

async function returnToTab() {
  await screen.findByRole('heading', { name: 'Your treatment' });
  await pressButton('Back');
}

describe('schedule', () => {
  it('changes the weekday from a chosen date and keeps the streak', async () => {
    await openTreatmentForm(/^Change schedule/);

    await selectOption('Monday');
    await selectOption('Thursday');
    await pickDate('Starting', '2027-01-25');
    await pressButton('Save');
    await returnToTab();
    await openTab('Today');

    expect(await screen.findByText('Thu, Jan 28')).toBeVisible();
    expect(screen.getByText('3-week streak')).toBeVisible();
  });

  it('names the first dose day before the change is saved', async () => {
    await openTreatmentForm(/^Change schedule/);

    await selectOption('Monday');
    await selectOption('Thursday');

    expect(await screen.findByText(/^The first dose day is Thu, Jan 21\./)).toBeVisible();
  });

  it('corrects and then deletes a change', async () => {
    const doseSchedule = [createWeeklySchedule(), createDailySchedule({ startDate: '2027-01-19' })];
    const app = await openTreatmentForm(/^New schedule/, { doseSchedule });

    await selectOption('Every few days');
    await enterText('One dose every (days)', '10');
    await pressButton('Save');
    await pressButton('New schedule, Every 10 days, Jan 19');
    await pressButton('Delete change');
    await app.dialogs.answerDialog('Delete');

    expect(app.listRecords('doseSchedule')).toMatchObject([{ doseWeekdays: [1], endDate: null }]);
  });
});

describe('pause', () => {
  it('shows on Today with its reason and its end', async () => {
    await openTreatmentForm(/^Pause, /);

    await selectOption('Surgery');
    await setSwitch('Set a day to resume', true);
    await pickDate('Resume on', '2027-02-03');
    await pressButton('Save');
    await returnToTab();
    await openTab('Today');

    expect(await screen.findByText('Reason: surgery. Your next dose is on Feb 8.')).toBeVisible();
  });

  it('resumes from Today with the streak intact', async () => {
    await renderMedicationTab({ now: '2027-02-10T09:00:00Z', route: '/', records: PAUSED });

    await pressButton('Resume');
    await pressButton('Save');

    expect(await screen.findByText('Mon, Feb 15')).toBeVisible();
    expect(screen.getByText('3-week streak')).toBeVisible();
  });

  it('resumes before its planned end', async () => {
    const doseSchedule = [
      ...PAUSED.doseSchedule,
      createWeeklySchedule({ startDate: '2027-03-01' }),
    ];
    await openTreatmentForm(/^Resume, /, { doseSchedule });

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Resumed, Mondays, Jan 20' })).toBeVisible();
    expect(screen.queryByText('Resuming')).toBeNull();
  });

  it('is corrected and then deleted', async () => {
    const app = await openTreatmentForm('Paused, Supply, Jan 19', PAUSED);

    await selectOption('Cost');
    await pickDate('Paused from', '2027-01-20');
    await pressButton('Save');
    await pressButton('Paused, Cost, Jan 20');
    await pressButton('Delete pause');
    await app.dialogs.answerDialog('Delete');

    expect(app.listRecords('doseSchedule')).toMatchObject([{ endDate: null, pauseReason: null }]);
  });
});

describe('medication', () => {
  it('switches to a daily tablet, and names the planned level that it removes', async () => {
    const doseLevel = [
      createDoseLevel(),
      createDoseLevel({ amountMg: 0.5, startDate: '2027-02-01' }),
    ];
    const app = await openTreatmentForm(/^Switch medication/, { doseLevel });

    await selectOption('Wegovy tablets');
    await selectOption('25 mg');
    await pressButton('Save');
    expect(await app.dialogs.findDialog()).toMatchObject({
      message: 'Wegovy 0.5 mg from Feb 1 will be removed.',
    });
    await app.dialogs.answerDialog('Switch');
    await returnToTab();

    expect(
      await screen.findByText('Wegovy tablets 25 mg · Every day · since Jan 20'),
    ).toBeVisible();
    expect(await findDoseChart()).toHaveAccessibleName(
      'Dose over time. Wegovy 0.25 mg from Jan 4. Wegovy tablets 25 mg from Jan 20. On time: 3.',
    );
  });

  it('corrects the amount and the date of a switch', async () => {
    await openTreatmentForm(/^Switched to Rybelsus/, SWITCHED);

    await selectOption('3 mg');
    await pickDate('Starting', '2027-01-25');
    await pressButton('Save');

    expect(
      await screen.findByRole('button', {
        name: 'Switching to Rybelsus, 3 mg · Every day, Jan 25',
      }),
    ).toBeVisible();
  });

  it('removes a switch and keeps its logged dose', async () => {
    const doseLog = createLogs(['2027-01-19'], {
      medicationId: 'tablets',
      amountMg: 7,
      site: null,
    });
    const app = await openTreatmentForm(/^Switched to Rybelsus/, { ...SWITCHED, doseLog });

    await pressButton('Remove Rybelsus');
    await app.dialogs.answerDialog('Remove and keep doses');
    await returnToTab();

    expect(await screen.findByText('Wegovy 0.25 mg · Mondays · since Jan 4')).toBeVisible();
    expect(screen.getByText('7 mg Rybelsus')).toBeVisible();
  });

  it('corrects a wrongly chosen product', async () => {
    const app = await openTreatmentForm(/^Started Wegovy/);

    await selectOption('Other medication');
    await enterText('Medication name', 'Compounded semaglutide');
    await enterText('Starting dose (mg)', '0.25');
    await pressButton('Save');

    expect(await screen.findByText('Started Compounded semaglutide')).toBeVisible();
    expect(app.listRecords('medication')).toMatchObject([{ id: 'medication-1', productId: null }]);
  });

  it('clears the amount of a new level when its date moves to another product', async () => {
    await renderMedicationTab({ records: SWITCHED });

    await pressButton('Change dose');
    await selectOption('14 mg');
    await pickDate('Starting', '2027-01-11');
    await pressButton('Save');

    expect(await screen.findByText('Choose or enter your dose.')).toBeVisible();
    expect(screen.getByText('Wegovy (mg)')).toBeVisible();
  });
});
