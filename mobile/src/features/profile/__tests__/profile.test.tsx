import { screen, waitFor } from '@testing-library/react-native';
import {
  createProfile,
  createWeightEntry,
  enterText,
  pickDateTime,
  pressButton,
  renderApp,
  selectOption,
} from '../../../../test/index.ts';

function renderProfile(profileFields = {}, records = {}) {
  return renderApp({
    route: '/profile',
    records: { profile: [createProfile(profileFields)], ...records },
  });
}

async function expectSavedProfile(app, expectedFields) {
  await pressButton('Save');
  await waitFor(() => expect(app.listRecords('profile')).toMatchObject([expectedFields]));
}

describe('profile and goals', () => {
  it('saves the start weight with its date, a target and the fitness level', async () => {
    const app = await renderProfile();

    await enterText('Start weight (kg)', '95');
    await pickDateTime('Date of start weight', '2026-11-02T12:00:00Z');
    await enterText('Protein target (g)', '130');
    await selectOption('Advanced');

    await expectSavedProfile(app, {
      startWeightKg: 95,
      startWeightDate: '2026-11-02',
      proteinTargetG: 130,
      calorieTargetKcal: null,
      fitnessLevel: 'advanced',
    });
  });

  it('returns to the target calculated from the goal weight being typed', async () => {
    const app = await renderProfile({ goalWeightKg: 60, proteinTargetG: 130 });

    await enterText('Goal weight (kg)', '80');
    await pressButton('Use calculated 110 g');

    await expectSavedProfile(app, { goalWeightKg: 80, proteinTargetG: null });
  });

  it('keeps the target of the typed goal weight while another field is incomplete', async () => {
    await renderProfile({ goalWeightKg: 60, proteinTargetG: 130 });

    await enterText('Goal weight (kg)', '80');
    await enterText(/^Birth year/, '19');

    expect(screen.getByRole('button', { name: 'Use calculated 110 g' })).toBeOnTheScreen();
  });

  it('shows the range of a refused target and saves nothing', async () => {
    const app = await renderProfile();

    await enterText('Calorie target (kcal)', '900');
    await pressButton('Save');

    expect(
      await screen.findByText('Enter a target between 1,200 and 10,000 kcal.'),
    ).toBeOnTheScreen();
    expect(app.listRecords('profile')).toMatchObject([{ calorieTargetKcal: null }]);
  });

  it('asks before saving a start weight far from the nearest entry', async () => {
    const app = await renderProfile({}, { weightEntry: [createWeightEntry({ weightKg: 95 })] });

    await enterText('Start weight (kg)', '195');
    await pressButton('Save');

    expect(await app.dialogs.findDialog()).toMatchObject({ title: 'Is 195.0 kg right?' });
    await app.dialogs.answerDialog('Change it');
    expect(app.listRecords('profile')).toMatchObject([{ startWeightKg: null }]);
  });

  it('asks before discarding typed text', async () => {
    const app = await renderProfile();

    await enterText('Name (optional)', 'Dana');
    await pressButton('Back');

    expect(await app.dialogs.findDialog()).toMatchObject({ title: 'Discard your changes?' });
  });
});
