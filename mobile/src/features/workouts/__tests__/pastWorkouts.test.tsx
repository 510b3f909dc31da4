import { screen } from '@testing-library/react-native';
import { createProfile, pickDateTime, pressButton } from '../../../../test/index.ts';
import { createSquatLogs, enterSquatReps, renderPlan } from './fixtures.ts';

async function openPastWorkout(records = {}) {
  const app = await renderPlan({
    records: { setLog: createSquatLogs('2027-01-02', [10, 10, 9]), ...records },
  });
  await pressButton('Past workouts');
  await pressButton('Sat, Jan 2, 2027, Full body · Day 1, 3 sets');
  return app;
}

describe('a past workout', () => {
  it('changes the next target when it is corrected', async () => {
    await openPastWorkout();
    await enterSquatReps('10', '10', '10');
    await pressButton('Save changes');

    expect(await screen.findByText('3 × 8–10 at 42.5 kg')).toBeVisible();
  });

  it('keeps the stored kilograms of an untouched field in pounds', async () => {
    const app = await openPastWorkout({ profile: [createProfile({ unitSystem: 'imperial' })] });
    expect(screen.getAllByDisplayValue('88.2')).toHaveLength(3);
    await enterSquatReps('8', '8', '8');
    await pressButton('Save changes');

    expect(app.listRecords('setLog')).toMatchObject(Array(3).fill({ reps: 8, weightKg: 40 }));
  });

  it('moves to another date without its cleared sets', async () => {
    const app = await openPastWorkout();
    await enterSquatReps('10', '', '');
    await pickDateTime('Date', '2027-01-01T12:00:00Z');
    await pressButton('Save changes');
    await pressButton('Done');

    expect(
      await screen.findByLabelText('Fri, Jan 1, 2027, Full body · Day 1, 1 set'),
    ).toBeVisible();
    expect(app.listRecords('setLog')).toHaveLength(1);
  });

  it('asks before a correction is discarded', async () => {
    const app = await openPastWorkout();
    await enterSquatReps('7');
    await pressButton('Back');

    expect(await app.dialogs.findDialog()).toMatchObject({ title: 'Discard your changes?' });
  });

  it('is deleted after a confirmation', async () => {
    const app = await openPastWorkout();
    await pressButton('Delete workout');
    await app.dialogs.answerDialog('Delete');

    expect(await screen.findByText('No workouts yet')).toBeVisible();
    expect(app.listRecords('setLog')).toEqual([]);
  });
});
