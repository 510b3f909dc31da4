import { screen } from '@testing-library/react-native';
import {
  createDoseLevel,
  createWeeklySchedule,
  enterText,
  openTab,
  pressButton,
  selectOption,
} from '../../../../test/index.ts';
import {
  createLogs,
  findDoseChart,
  pickDate,
  renderMedicationTab,
} from '../../medication/__tests__/medicationFixtures.ts';

const TWO_LEVELS = {
  doseLevel: [createDoseLevel(), createDoseLevel({ amountMg: 0.5, startDate: '2027-01-18' })],
};

async function openLevelForm(rowName) {
  await pressButton(rowName);
  await pressButton('Edit dose level');
}

it('acceptance 4: 0.5 mg from today steps the chart up and fills in the next log', async () => {
  const app = await renderMedicationTab({ now: '2027-01-25T09:00:00Z' });

  await pressButton('Change dose');
  await selectOption('0.5 mg');
  await pressButton('Save');

  expect(await findDoseChart()).toHaveAccessibleName(
    /0\.25 mg from Jan 4\. Wegovy 0\.5 mg from Jan 25/,
  );
  const [, startY, endY] = /,([\d.]+)V([\d.]+)/.exec(screen.getByTestId('tracked levels').props.d);
  expect(Number(endY)).toBeLessThan(Number(startY));

  await openTab('Today');
  await pressButton('Log dose');

  await screen.findByText('Dose logged');
  expect(app.listRecords('doseLog')).toContainEqual(
    expect.objectContaining({ amountMg: 0.5, takenAt: '2027-01-25T09:00:00.000Z' }),
  );
});

it('changes no log, streak or filled-in amount until a planned level starts', async () => {
  const app = await renderMedicationTab({
    now: '2026-06-24T09:00:00Z',
    records: {
      doseSchedule: [createWeeklySchedule({ startDate: '2026-06-01' })],
      doseLevel: [createDoseLevel({ startDate: '2026-06-01' })],
      doseLog: createLogs(['2026-06-01', '2026-06-08', '2026-06-15', '2026-06-22']),
    },
  });
  const expectedLogs = app.listRecords('doseLog');

  await pressButton('Change dose');
  await selectOption('0.5 mg');
  await pickDate('Starting', '2026-06-29');
  await pressButton('Save');

  expect(await screen.findByText('Planned from Jun 29')).toBeVisible();
  expect(app.listRecords('doseLog')).toEqual(expectedLogs);
  await openTab('Today');
  expect(await screen.findByText('4-week streak')).toBeVisible();

  await app.restartApp('/log/dose');
  expect(await screen.findByRole('radio', { name: '0.25 mg' })).toBeChecked();

  app.services.setNow('2026-06-29T09:00:00Z');
  await app.restartApp('/log/dose');
  expect(await screen.findByRole('radio', { name: '0.5 mg' })).toBeChecked();
});

it('saves a typed amount from a past date, with a reason and a note', async () => {
  const app = await renderMedicationTab();

  await pressButton('Change dose');
  await selectOption('Other amount');
  await enterText('Amount (mg)', '0,375');
  await pickDate('Starting', '2027-01-11');
  await selectOption('Supply');
  await enterText('Note (optional)', 'Pharmacy was out');
  await pressButton('Save');

  expect(await screen.findByText('Wegovy 0.375 mg · Mondays · since Jan 11')).toBeVisible();
  expect(app.listRecords('doseLevel')[1]).toMatchObject({
    changeReason: 'supply',
    note: 'Pharmacy was out',
  });
});

it('refuses 2500 mg and a date in 2099', async () => {
  const app = await renderMedicationTab();

  await pressButton('Change dose');
  await selectOption('Other amount');
  await enterText('Amount (mg)', '2500');
  await pickDate('Starting', '2099-01-01');
  await pressButton('Save');

  expect(await screen.findByText('Enter a dose of at most 20 mg.')).toBeVisible();
  expect(screen.getByText('Choose Jan 19, 2029 or earlier.')).toBeVisible();
  expect(app.listRecords('doseLevel')).toHaveLength(1);
});

it('replaces the level of the same date only after confirmation', async () => {
  const app = await renderMedicationTab();
  await pressButton('Change dose');
  await selectOption('1 mg');
  await pickDate('Starting', '2027-01-04');

  await pressButton('Save');
  await app.dialogs.answerDialog('Cancel');
  expect(app.listRecords('doseLevel')).toMatchObject([{ amountMg: 0.25 }]);

  await pressButton('Save');
  await app.dialogs.answerDialog('Replace');
  expect(app.listRecords('doseLevel')).toMatchObject([{ amountMg: 1 }]);
});

it('moves a level to another date and returns to the tab', async () => {
  await renderMedicationTab({ records: TWO_LEVELS });

  await openLevelForm(/^0\.5 mg, Jan 18/);
  await pickDate('Starting', '2027-01-11');
  await pressButton('Save');

  expect(await findDoseChart()).toHaveAccessibleName(
    'Dose over time. Wegovy 0.25 mg from Jan 4. Wegovy 0.5 mg from Jan 11. On time: 3.',
  );
});

it('deletes a level, but not the last one', async () => {
  const app = await renderMedicationTab({ records: TWO_LEVELS });

  await openLevelForm(/^0\.5 mg, Jan 18/);
  await pressButton('Delete dose level');
  await app.dialogs.answerDialog('Delete');
  await openLevelForm(/^0\.25 mg, Jan 4 – now/);

  await screen.findByRole('button', { name: 'Save' });
  expect(screen.queryByRole('button', { name: 'Delete dose level' })).toBeNull();
});

it('asks before it discards a chosen amount', async () => {
  const app = await renderMedicationTab();

  await pressButton('Change dose');
  await selectOption('0.5 mg');
  await pressButton('Back');

  expect(await app.dialogs.findDialog()).toMatchObject({ title: 'Discard your changes?' });
});
