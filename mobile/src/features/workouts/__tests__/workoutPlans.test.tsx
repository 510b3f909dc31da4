import { screen } from '@testing-library/react-native';
import {
  createPlannedExercise,
  createSetLog,
  createWorkoutPlan,
  openTab,
  pressButton,
  renderApp,
} from '../../../../test/index.ts';
import { createSquatLogs, renderPlan } from './fixtures.ts';

describe('a beginner routine', () => {
  it('starts offline on a free account and appears on Today', async () => {
    const app = await renderApp({ prepareServices: ({ network }) => network.goOffline() });
    await pressButton(/^Workout, Choose a plan/);
    await pressButton(/^Home, no equipment/);
    await pressButton('Start this routine');

    expect(await screen.findByText('0 of 18 workouts done')).toBeVisible();
    expect(app.listRecords('plannedExercise')).toHaveLength(15);

    await openTab('Today');
    expect(screen.getByLabelText('Workout, Full body A, 5 exercises')).toBeVisible();
  });

  it('archives the previous plan and keeps its set logs', async () => {
    const app = await renderPlan({ records: { setLog: createSquatLogs('2027-01-02', [10]) } });
    await pressButton(/^Gym basics/);
    await pressButton('Start this routine');

    expect(app.listRecords('workoutPlan')).toMatchObject([
      { name: 'Full body', status: 'archived' },
      { name: 'Gym basics', status: 'active' },
    ]);
    await pressButton('Past workouts');
    expect(await screen.findByText('Full body · Day 1')).toBeVisible();
  });
});

describe('the plan', () => {
  it('shows what is done and what is next', async () => {
    await renderPlan({ records: { setLog: createSquatLogs('2027-01-02', [10, 10]) } });

    expect(screen.getByText('1 of 16 workouts done')).toBeVisible();
    expect(screen.getByLabelText('Lower body A, Day 1 · Done Jan 2')).toBeVisible();
    expect(screen.getByLabelText('Upper body B, Day 2 · 1 exercise, Next')).toBeVisible();
  });

  it('repeats from the weights reached when it is complete', async () => {
    await renderPlan({
      records: {
        workoutPlan: [createWorkoutPlan({ weeks: 1 })],
        setLog: [
          ...createSquatLogs('2027-01-02', [10, 10, 10]),
          createSetLog({ plannedExerciseId: 'exercise-2', weightKg: 0 }),
        ],
      },
    });
    await pressButton('Repeat plan');

    expect(screen.getByText('0 of 2 workouts done')).toBeVisible();
    expect(screen.getByText('3 × 8–10 at 42.5 kg')).toBeVisible();
  });

  it('is the newer of two active plans, and stopping it archives both', async () => {
    const app = await renderPlan({
      records: {
        workoutPlan: [
          createWorkoutPlan({ createdAt: '2027-01-01T09:00:00.000Z' }),
          createWorkoutPlan({ id: 'plan-0', name: 'Newer plan' }),
        ],
        plannedExercise: [createPlannedExercise(), createPlannedExercise({ planId: 'plan-0' })],
      },
    });
    expect(screen.getByText('Newer plan')).toBeVisible();

    await pressButton('Stop plan');
    await app.dialogs.answerDialog('Stop plan');

    expect(screen.getByText('Keep your muscle')).toBeVisible();
  });
});

it.each(['session?planId=unknown&day=x', 'summary', 'routine?id=unknown'])(
  'the link /workout/%s opens the tab',
  async (path) => {
    await renderApp({ route: `/workout/${path}` });

    expect(await screen.findByText('Beginner routines')).toBeVisible();
  },
);
