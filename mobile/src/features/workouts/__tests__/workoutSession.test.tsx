import { screen } from '@testing-library/react-native';
import {
  createPlannedExercise,
  createProfile,
  enterText,
  pressButton,
  selectOption,
} from '../../../../test/index.ts';
import { createSquatLogs, enterSquatReps, renderPlan } from './fixtures.ts';

const IMPERIAL_PROFILE = [createProfile({ unitSystem: 'imperial' })];

const getSquatField = (name) => screen.getByLabelText(`Barbell squat, ${name}`);

describe('a new workout', () => {
  it('acceptance 9: three sets of 10 at 40 kg raise the next target to 42.5 kg', async () => {
    const app = await renderPlan();
    await pressButton('Start workout');
    await enterSquatReps('10', '10', '10');
    await pressButton('Finish');

    expect(await screen.findByText('3 × 8–10 at 42.5 kg')).toBeVisible();
    expect(app.listRecords('setLog')).toMatchObject(Array(3).fill({ reps: 10, weightKg: 40 }));

    await pressButton('Done');
    await app.resumeApp('2027-01-11T09:00:00Z');
    await pressButton('Next week');
    await pressButton(/^Lower body A, Day 1/);

    expect(getSquatField('set 1, weight (kg)')).toHaveDisplayValue('42.5');
    expect(getSquatField('set 1, reps')).toHaveDisplayValue('');
    expect(screen.getByText('Last time: 10, 10, 10 reps at 40 kg')).toBeVisible();
  });

  it('awards first_workout at Finish, not before', async () => {
    const app = await renderPlan({ records: { milestone: [] } });
    await pressButton('Start workout');
    await enterSquatReps('8');
    expect(app.listRecords('milestone')).toEqual([]);

    await pressButton('Finish');

    expect(app.listRecords('milestone')).toMatchObject([{ kind: 'first_workout' }]);
  });

  it('opens from Today, which then shows it as done', async () => {
    const app = await renderPlan({ route: '/' });
    await pressButton('Workout, Lower body A, 1 exercise');
    await selectOption('Barbell squat, set 1, done');
    await pressButton('Finish');
    await pressButton('Done');

    expect(await screen.findByLabelText('Workout, Done today, Next: Upper body B')).toBeVisible();
    expect(app.listRecords('setLog')).toMatchObject([{ reps: 8, weightKg: 40 }]);
  });

  it('keeps its sets and date when the app closes overnight', async () => {
    const app = await renderPlan();
    await pressButton('Start workout');
    await enterText('Barbell squat, set 1, weight (kg)', '37,5');
    await enterSquatReps('9');

    app.services.setNow('2027-01-05T09:00:00Z');
    await app.restartApp();
    await pressButton('Workout, Lower body A, In progress');
    expect(getSquatField('set 3, weight (kg)')).toHaveDisplayValue('37,5');
    await pressButton('Finish');

    expect(app.listRecords('setLog')).toMatchObject([
      { sessionDate: '2027-01-04', reps: 9, weightKg: 37.5 },
    ]);
  });

  it('names the date of an earlier draft, and moves it to today on request', async () => {
    const app = await renderPlan();
    await pressButton('Start workout');
    await enterSquatReps('9');
    await pressButton('Back');
    await app.resumeApp('2027-01-18T09:00:00Z');
    await pressButton('Continue workout');
    expect(screen.getByText('This workout will be saved under Jan 4.')).toBeVisible();

    await pressButton('Move to today');
    await pressButton('Finish');

    expect(app.listRecords('setLog')).toMatchObject([{ sessionDate: '2027-01-18', reps: 9 }]);
  });

  it('restores typed reps when a set is unchecked and checked again', async () => {
    await renderPlan();
    await pressButton('Start workout');
    await enterSquatReps('10');

    await selectOption('Barbell squat, set 1, done');
    await selectOption('Barbell squat, set 1, done');

    expect(getSquatField('set 1, reps')).toHaveDisplayValue('10');
  });

  it.each([
    ['Keep going', 0],
    ['Finish anyway', 1],
  ])('with a skipped exercise, answering "%s" saves %i sets', async (answer, expectedCount) => {
    const plannedExercise = [
      createPlannedExercise({ id: 'exercise-1' }),
      createPlannedExercise({ id: 'exercise-2', exerciseIndex: 1, name: 'Leg press' }),
    ];
    const app = await renderPlan({ records: { plannedExercise } });
    await pressButton('Start workout');
    await enterSquatReps('9');
    await pressButton('Finish');

    await app.dialogs.answerDialog(answer);

    expect(app.listRecords('setLog')).toHaveLength(expectedCount);
  });

  it('can be finished after its plan has stopped', async () => {
    const app = await renderPlan();
    await pressButton('Start workout');
    await enterSquatReps('9');
    await pressButton('Back');
    await pressButton('Stop plan');
    await app.dialogs.answerDialog('Stop plan');

    await pressButton('Continue Lower body A');

    expect(getSquatField('set 1, reps')).toHaveDisplayValue('9');
  });

  it('is discarded after a confirmation', async () => {
    const app = await renderPlan();
    await pressButton('Start workout');
    await enterSquatReps('9');
    await pressButton('Discard workout');
    await app.dialogs.answerDialog('Discard');
    await pressButton('Start workout');

    expect(getSquatField('set 1, reps')).toHaveDisplayValue('');
  });

  it('fills in and raises a weight that pound plates can make', async () => {
    await renderPlan({ records: { profile: IMPERIAL_PROFILE } });
    await pressButton('Start workout');
    expect(getSquatField('set 1, weight (lb)')).toHaveDisplayValue('90');
    await enterSquatReps('10', '10', '10');
    await pressButton('Finish');

    expect(await screen.findByText('3 × 8–10 at 95 lb')).toBeVisible();
    expect(screen.getByText('Up 5 lb')).toBeVisible();
  });

  it('has no weight field for a bodyweight exercise', async () => {
    await renderPlan();
    await pressButton(/^Upper body B, Day 2/);

    expect(screen.getByLabelText('Wall push-up, set 1, reps')).toBeVisible();
    expect(screen.queryByLabelText(/weight \(kg\)/)).toBeNull();
  });

  it('names an invalid set until it is corrected, and saves nothing', async () => {
    const app = await renderPlan();
    await pressButton('Start workout');
    await enterSquatReps('10', '8.5');
    await pressButton('Finish');

    expect(
      await screen.findByText('Set 2: Enter a whole number of reps from 0 to 200.'),
    ).toBeVisible();
    expect(app.listRecords('setLog')).toEqual([]);

    await enterSquatReps('10', '8');
    expect(screen.queryByText(/^Set 2:/)).toBeNull();
  });

  it('asks for a set when none is done', async () => {
    const app = await renderPlan();
    await pressButton('Start workout');
    await pressButton('Finish');

    expect(await app.dialogs.findDialog()).toMatchObject({ title: 'No sets yet' });
  });

  it('does not overwrite the same workout of the same date', async () => {
    const app = await renderPlan({
      route: '/workout/session?planId=plan-1&day=1',
      records: { setLog: createSquatLogs('2027-01-04', [9]) },
    });
    await enterSquatReps('10');
    await pressButton('Finish');

    expect(await screen.findByText(/already logged on that date/)).toBeVisible();
    expect(app.listRecords('setLog')).toMatchObject([{ reps: 9 }]);
  });
});
