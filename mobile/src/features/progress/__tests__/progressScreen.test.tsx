import { fireEvent, screen } from '@testing-library/react-native';
import {
  createDoseLog,
  createMilestone,
  createProfile,
  createSymptom,
  createWeightEntry,
  pressButton,
  PRO_ENTITLEMENT,
  renderApp,
  selectOption,
} from '../../../../test/index.ts';

function renderProgress(records = {}, account = {}) {
  return renderApp({ route: '/progress', now: '2027-01-10T20:00:00Z', records, account });
}

describe('the weight card', () => {
  const records = {
    profile: [createProfile({ goalWeightKg: 80 })],
    weightEntry: [createWeightEntry({ date: '2026-06-01' }), createWeightEntry({ weightKg: 92 })],
  };

  it('prompts for a weight when there is none', async () => {
    await renderProgress();

    expect(await screen.findByText('No weights yet')).toBeVisible();
  });

  it('describes the whole history and the goal', async () => {
    await renderProgress(records);

    expect(
      await screen.findByLabelText(
        'Weight chart, 2 weigh-ins: 95.0 kg on Jun 1, 2026 to 92.0 kg on Jan 4. Goal: 80.0 kg.',
      ),
    ).toBeVisible();
    expect(screen.getByText(/12.0 kg to go/)).toBeVisible();
  });

  it('limits the chart to 3 months and keeps the loss to date', async () => {
    await renderProgress(records);

    await selectOption('3 months');

    expect(screen.getByLabelText(/^Weight chart, 1 weigh-in: 92.0 kg on Jan 4\./)).toBeVisible();
    expect(screen.getByText('3.0 kg lost (3.2%)')).toBeVisible();
  });

  it('reads out a weight for a screen reader', async () => {
    await renderProgress(records);

    await fireEvent(await screen.findByLabelText(/^Weight chart/), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(screen.getByText('Jan 4: 92.0 kg')).toBeVisible();
  });

  it('asks for a height in place of BMI', async () => {
    await renderProgress(records);

    expect(await screen.findByRole('button', { name: 'Add your height' })).toBeVisible();
    expect(screen.queryByText('BMI')).toBeNull();
  });
});

describe('the patterns card', () => {
  const records = {
    doseLog: [createDoseLog()],
    symptom: [
      createSymptom({ occurredAt: '2027-01-05T08:00:00.000Z', severity: 2 }),
      createSymptom({ occurredAt: '2027-01-05T18:00:00.000Z', severity: 3 }),
      createSymptom({ occurredAt: '2027-01-05T19:00:00.000Z', severity: 4, type: 'fatigue' }),
      createSymptom({ occurredAt: '2026-06-01T09:00:00.000Z', severity: 1, type: 'reflux' }),
    ],
  };

  it('shows frequency and mean severity by symptom and by days since the dose', async () => {
    await renderProgress(records);

    expect(await screen.findByLabelText('Nausea, 2 times, severity 2.5')).toBeVisible();
    expect(screen.getByLabelText('Day 1: 3 times, severity 3.0')).toBeVisible();
    expect(screen.getByLabelText('Day 0: none')).toBeVisible();
  });

  it('filters the days by the selected symptom', async () => {
    await renderProgress(records);

    await selectOption(/^Fatigue/);

    expect(screen.getByLabelText('Day 1: 1 time, severity 4.0')).toBeVisible();
  });

  it('includes older entries only in a longer range', async () => {
    await renderProgress(records);
    expect(screen.queryByLabelText('Reflux, 1 time, severity 1.0')).toBeNull();

    await selectOption('1 year');

    expect(screen.getByLabelText('Reflux, 1 time, severity 1.0')).toBeVisible();
  });
});

it('lists reached milestones with their date, and the others with their requirement', async () => {
  await renderProgress({ milestone: [createMilestone({ kind: 'loss_5pct' })] });

  expect(await screen.findByLabelText('5% lost, Reached Jan 4')).toBeVisible();
  expect(screen.getByLabelText('First workout, Not yet, Log a workout')).toBeVisible();
  expect(screen.getByText('1 of 7')).toBeVisible();
});

it.each([
  ['Evenstep Pro', /^Provider report/, {}],
  ['Provider report', /^Provider report/, { entitlement: PRO_ENTITLEMENT }],
  [/^About/, 'BMI formula and sources', {}],
])('opens the screen titled %s', async (expectedTitle, name, account) => {
  await renderProgress({}, account);

  await pressButton(name);

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeVisible();
});
