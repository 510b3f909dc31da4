import { screen } from '@testing-library/react-native';
import {
  createDoseLevel,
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
