import { addDays, INJECTION_SITES } from '@evenstep/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  createDoseLevel,
  createMedication,
  createProfile,
  createSymptom,
  createWeightEntry,
  pressButton,
  selectOption,
  setSwitch,
} from '../../../../test/index.ts';
import { createLogs, findDoseChart, renderMedicationTab } from './medicationFixtures.ts';

describe('the chart', () => {
  it('shows the nearest dose on a tap, and hides it on a second tap', async () => {
    await renderMedicationTab({ records: { medication: [createMedication({ productId: null })] } });
    const tapChart = () =>
      act(() => fireGestureHandler(getByGestureTestId('chart tap'), [{ x: 10 }]));
    await findDoseChart();

    await tapChart();
    expect(screen.getByText('Jan 4 · Wegovy 0.25 mg · On time')).toBeVisible();

    await tapChart();
    expect(screen.queryByText('Jan 4 · Wegovy 0.25 mg · On time')).toBeNull();
  });

  it('follows a drag', async () => {
    await renderMedicationTab({ records: { medication: [createMedication({ productId: null })] } });
    await fireEvent(await findDoseChart(), 'layout', { nativeEvent: { layout: { width: 242 } } });

    await act(() =>
      fireGestureHandler(getByGestureTestId('chart drag'), [
        { x: 10 },
        { x: 40 },
        { x: 60 },
        { x: 76 },
      ]),
    );

    expect(screen.getByText('Jan 11 · Wegovy 0.25 mg · On time')).toBeVisible();
  });

  it('lets a screen reader step back from today', async () => {
    await renderMedicationTab();
    const event = { nativeEvent: { actionName: 'decrement' } };

    await fireEvent(await findDoseChart(), 'accessibilityAction', event);
    await fireEvent(await findDoseChart(), 'accessibilityAction', event);

    expect(await findDoseChart()).toHaveAccessibilityValue({
      text: 'Jan 18 · Wegovy 0.25 mg · On time',
    });
  });

  it('limits itself to three months', async () => {
    await renderMedicationTab({
      records: {
        doseLevel: [
          createDoseLevel({ amountMg: 1, startDate: '2026-05-04' }),
          createDoseLevel({ startDate: '2026-09-07' }),
        ],
      },
    });
    expect(await findDoseChart()).toHaveAccessibleName(/Wegovy 1 mg from May 4, 2026/);

    await selectOption('3 months');

    expect(await findDoseChart()).toHaveAccessibleName(
      'Dose over time. Wegovy 0.25 mg from Sep 7, 2026. On time: 3.',
    );
  });
});

it('opens a period from its row and compares it with the previous one', async () => {
  await renderMedicationTab({
    records: {
      doseLevel: [
        createDoseLevel({ amountMg: 0.5, startDate: '2026-12-07' }),
        createDoseLevel({ changeReason: 'side_effects' }),
      ],
      weightEntry: [
        createWeightEntry({ date: '2026-12-07', weightKg: 98 }),
        createWeightEntry(),
        createWeightEntry({ date: '2027-01-18', weightKg: 94 }),
      ],
      symptom: [createSymptom()],
    },
  });

  await pressButton(
    '0.25 mg, Jan 4 – now · 2 weeks, −1.0 kg −0.50 a week, 3 of 3 doses logged, 1 day side effects',
  );

  expect(await screen.findByText('Down from 0.5 mg · Side effects')).toBeVisible();
  expect(screen.getByLabelText('Change a week: −0.50 kg, previously −0.75 kg')).toBeVisible();
  expect(screen.getByLabelText('Doses logged: 3 of 3, previously Not tracked')).toBeVisible();
  expect(screen.getByText('Nausea')).toBeVisible();
});

it('lists the oldest of many levels on a screen of their own', async () => {
  const doseLevel = [0.1, 0.2, 0.3, 0.4, 0.5].map((amountMg, day) =>
    createDoseLevel({ amountMg, startDate: addDays('2027-01-04', day) }),
  );
  await renderMedicationTab({ records: { doseLevel } });

  await pressButton('See all 5 levels');

  expect(await screen.findByRole('button', { name: /^0\.1 mg, Jan 4/ })).toBeOnTheScreen();
});

it('labels the medication level as an estimate', async () => {
  await renderMedicationTab();

  expect(await screen.findByText('About 0.37 mg')).toBeVisible();
  expect(screen.getByText(/^An estimate from your logged doses/)).toBeVisible();
});

it('shows neither an estimate nor sites for a tablet', async () => {
  await renderMedicationTab({
    records: { medication: [createMedication({ productId: 'rybelsus', form: 'oral' })] },
  });

  await findDoseChart();

  expect(screen.queryByText(/^(Estimated level|Injection sites)$/)).toBeNull();
});

it('opens the paywall from the provider report row for a free user', async () => {
  await renderMedicationTab();

  await pressButton(/^Provider report, .*, Pro$/);

  expect(await screen.findByRole('button', { name: /^Restore/ })).toBeVisible();
});

describe('the site map', () => {
  it('dates each site from 12 earlier Mondays', async () => {
    const doseLog = [...INJECTION_SITES, ...INJECTION_SITES].flatMap((site, week) =>
      createLogs([addDays('2026-10-12', week * 7)], { site }),
    );
    await renderMedicationTab({
      now: '2027-01-04T08:00:00Z',
      records: { doseLog: doseLog.reverse() },
    });

    expect(await screen.findByLabelText('Left belly, Nov 23, Up next')).toBeVisible();
    expect(screen.getByLabelText('Right arm, Dec 28')).toBeVisible();
  });

  it('does not suggest a site that is turned off', async () => {
    await renderMedicationTab();

    await pressButton('Choose sites');
    await setSwitch('Right belly', false);
    await pressButton('Back');

    expect(await screen.findByLabelText('Right belly, Turned off')).toBeVisible();
    expect(screen.getByLabelText('Left thigh, Not used, Up next')).toBeVisible();
  });

  it('keeps the last site on', async () => {
    const app = await renderMedicationTab({
      records: { profile: [createProfile({ enabledSites: ['arm_left'] })] },
    });

    await pressButton('Choose sites');
    await setSwitch('Left arm', false);

    expect(await screen.findByText('Keep at least one site.')).toBeVisible();
    expect(app.listRecords('profile')).toMatchObject([{ enabledSites: ['arm_left'] }]);
  });
});
