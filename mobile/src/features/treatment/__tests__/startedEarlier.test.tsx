import { fireEvent, screen } from '@testing-library/react-native';
import {
  createDoseLevel,
  createMedication,
  enterText,
  pressButton,
  renderApp,
  selectOption,
  setSwitch,
} from '../../../../test/index.ts';
import {
  findDoseChart,
  pickDate,
  renderMedicationTab,
} from '../../medication/__tests__/medicationFixtures.ts';

it('records earlier levels and a dated start weight during onboarding', async () => {
  const app = await renderApp({
    records: { profile: [], medication: [], doseSchedule: [], doseLevel: [] },
  });
  await selectOption('Wegovy');
  await selectOption('0.5 mg');
  await selectOption('Monday');
  await setSwitch('I started earlier', true);
  await pressButton('Continue');

  await pickDate('Started Wegovy 0.5 mg on', '2026-12-07');
  await pressButton('Add an earlier dose');
  await selectOption('0.25 mg');
  await pickDate('From', '2026-11-02');
  await enterText(/^Start weight/, '101.5');
  await pressButton('Save');

  expect(await screen.findByText('About you')).toBeVisible();
  expect(app.listRecords('doseLevel')).toMatchObject([
    { amountMg: 0.25, startDate: '2026-11-02' },
    { amountMg: 0.5, startDate: '2026-12-07' },
  ]);
  expect(app.listRecords('doseSchedule')).toMatchObject([{ startDate: '2027-01-04' }]);
  expect(app.listRecords('profile')).toMatchObject([
    { startWeightKg: 101.5, startWeightDate: '2026-11-02' },
  ]);
});

it('shows an earlier level as not tracked, with no unlogged dose', async () => {
  await renderMedicationTab();

  await pressButton('I started earlier');
  await pressButton('Add an earlier dose');
  await selectOption('0.5 mg');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: /^0\.5 mg, .* 4 weeks, Not tracked/ }),
  ).toBeVisible();
  expect(await findDoseChart()).toHaveAccessibleName(
    'Dose over time. Wegovy 0.5 mg from Dec 7, 2026. Wegovy 0.25 mg from Jan 4. On time: 3.',
  );
});

it('removes an earlier level on a second visit', async () => {
  const doseLevel = [
    createDoseLevel({ amountMg: 0.5, startDate: '2026-12-07' }),
    createDoseLevel(),
  ];
  const app = await renderMedicationTab({ records: { doseLevel } });

  await pressButton('I started earlier');
  await pressButton('Remove earlier dose 1');
  await pressButton('Save');

  await findDoseChart();
  expect(app.listRecords('doseLevel')).toMatchObject([{ amountMg: 0.25 }]);
});

describe('an earlier medication', () => {
  const SWITCHED = {
    medication: [
      createMedication(),
      createMedication({ id: 'ozempic', name: 'Ozempic', productId: 'ozempic' }),
    ],
    doseLevel: [
      createDoseLevel({ medicationId: 'ozempic', amountMg: 1, startDate: '2026-07-06' }),
      createDoseLevel({ startDate: '2026-12-07' }),
    ],
  };

  it('is added with its own levels', async () => {
    await renderMedicationTab();

    await pressButton('I started earlier');
    await pressButton('I took another medication before');
    await selectOption('Zepbound');
    await selectOption('5 mg');
    await pressButton('Add medication');
    await pickDate('From', '2026-08-03');
    await pressButton('Earlier Zepbound dose');
    await fireEvent.press(screen.getAllByRole('radio', { name: '2.5 mg' })[1]);
    await pressButton('Save');

    expect(await findDoseChart()).toHaveAccessibleName(
      'Dose over time. Zepbound 2.5 mg from Jul 6, 2026. Zepbound 5 mg from Aug 3, 2026. Wegovy 0.25 mg from Jan 4. On time: 3.',
    );
  });

  it('leaves room for another level of the medication after it', async () => {
    await renderMedicationTab({ records: SWITCHED });

    await pressButton('I started earlier');
    await pressButton('Earlier Wegovy dose');
    await selectOption('1.7 mg');
    await pressButton('Save');

    expect(await findDoseChart()).toHaveAccessibleName(
      /Ozempic 1 mg from Jul 6, 2026\. Wegovy 1\.7 mg from Nov 9, 2026\. Wegovy 0\.25 mg/,
    );
  });

  it('has a switch date that is corrected without changing the schedule', async () => {
    const app = await renderMedicationTab({ records: SWITCHED, route: '/treatment' });
    const expectedSchedules = app.listRecords('doseSchedule');

    await pressButton(/^Switched to Wegovy/);
    await pickDate('Starting', '2026-11-18');
    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: 'Switched to Wegovy, 0.25 mg, Nov 18, 2026' }),
    ).toBeVisible();
    expect(app.listRecords('doseSchedule')).toEqual(expectedSchedules);
  });
});

it('says that the estimated level omits the untracked doses', async () => {
  await renderMedicationTab({
    records: { doseLevel: [createDoseLevel({ startDate: '2026-07-06' })] },
  });

  expect(await screen.findByText(/^This may be too low/)).toBeVisible();
});
