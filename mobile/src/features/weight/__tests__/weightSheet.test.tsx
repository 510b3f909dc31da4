import { MILESTONE_KINDS } from '@evenstep/core';
import { screen } from '@testing-library/react-native';
import {
  createMilestone,
  createProfile,
  createWeightEntry,
  enterText,
  pickDateTime,
  pressButton,
  renderApp,
} from '../../../../test/index.ts';

function renderWeights({ profile = {}, weightEntry = [], ...options } = {}) {
  const milestone = MILESTONE_KINDS.map((kind) => createMilestone({ kind }));
  return renderApp({
    route: '/weight-history',
    records: { profile: [createProfile(profile)], weightEntry, milestone },
    ...options,
  });
}

async function saveWeight(text: string) {
  await enterText('Weight (kg)', text);
  await pressButton('Save weight');
}

describe('adding a weight', () => {
  it.each([
    ['80.5', 'metric', 'Weight (kg)', 80.5, '80.5 kg'],
    ['176', 'imperial', 'Weight (lb)', 79.832, '176.0 lb'],
    ['42,5', 'metric', 'Weight (kg)', 42.5, '42.5 kg'],
    [' 80.5 kg', 'metric', 'Weight (kg)', 80.5, '80.5 kg'],
  ])(
    'keeps each prefix of "%s" and saves the value',
    async (text, unitSystem, label, weightKg, expectedText) => {
      const app = await renderWeights({ profile: { unitSystem } });
      await pressButton('Add weight');

      for (let length = 1; length <= text.length; length++) {
        await enterText(label, text.slice(0, length));
        expect(screen.getByLabelText(label)).toHaveProp('value', text.slice(0, length));
      }
      await pressButton('Save weight');

      expect(await screen.findByText(expectedText)).toBeVisible();
      expect(app.listRecords('weightEntry')).toMatchObject([
        { weightKg, date: '2027-01-04', source: 'manual' },
      ]);
    },
  );

  it.each([
    ['', 'Enter a weight.'],
    ['8o', 'Enter a number in kg, such as 80.5.'],
    ['805', 'Enter a weight between 20 and 500 kg.'],
  ])('rejects "%s"', async (text, expectedMessage) => {
    const app = await renderWeights();
    await pressButton('Add weight');

    await saveWeight(text);

    expect(await screen.findByText(expectedMessage)).toBeVisible();
    expect(app.listRecords('weightEntry')).toEqual([]);
  });

  it('rejects a future date', async () => {
    await renderWeights();
    await pressButton('Add weight');
    await pickDateTime('Date', '2099-01-01T12:00:00Z');

    await saveWeight('90');

    expect(await screen.findByText('This can’t be in the future.')).toBeVisible();
  });

  it('previews BMI and loss to date for the typed weight', async () => {
    await renderWeights({ profile: { heightCm: 170, startWeightKg: 95 } });
    await pressButton('Add weight');

    await enterText('Weight (kg)', '86.7');

    expect(screen.getByText('BMI 30.0 · 8.3 kg lost (8.7%)')).toBeVisible();
  });

  it('names the entry that a save replaces', async () => {
    const app = await renderWeights({ weightEntry: [createWeightEntry()] });
    await pressButton('Add weight');
    expect(screen.getByText(/^Saving replaces the 95.0 kg/)).toBeVisible();

    await saveWeight('94');

    expect(app.listRecords('weightEntry')).toMatchObject([{ weightKg: 94 }]);
  });

  it.each([
    ['Change it', 1],
    ['Yes, save it', 2],
  ])(
    'asks about a change above 10%%, and "%s" leaves %d entries',
    async (answer, expectedCount) => {
      const app = await renderWeights({ weightEntry: [createWeightEntry({ date: '2027-01-02' })] });
      await pressButton('Add weight');

      await saveWeight('59');
      expect(await app.dialogs.findDialog()).toMatchObject({
        title: 'Is 59.0 kg right?',
        message: 'It differs by more than 10% from 95.0 kg on Jan 2.',
      });
      await app.dialogs.answerDialog(answer);

      expect(app.listRecords('weightEntry')).toHaveLength(expectedCount);
    },
  );

  it('keeps the typed text when the write fails', async () => {
    const app = await renderWeights();
    await pressButton('Add weight');
    app.database.$client.pragma('query_only = on');

    await saveWeight('90');

    expect(await app.dialogs.findDialog()).toMatchObject({ title: 'Not saved' });
    expect(screen.getByLabelText('Weight (kg)')).toHaveDisplayValue('90');
  });
});

describe('editing a weight', () => {
  it('moves the entry to another date and keeps its grams', async () => {
    const app = await renderWeights({ weightEntry: [createWeightEntry({ weightKg: 79.832 })] });
    await pressButton(/^79.8 kg/);

    await pickDateTime('Date', '2027-01-01T12:00:00Z');
    await pressButton('Save weight');

    expect(app.listRecords('weightEntry')).toMatchObject([
      { date: '2027-01-01', weightKg: 79.832 },
    ]);
  });

  it.each([
    ['94', { source: 'manual', weightKg: 94 }],
    ['95', { source: 'health', weightKg: 95 }],
  ])('saves "%s" over a health-store entry of 95 kg as %j', async (text, expectedEntry) => {
    const app = await renderWeights({ weightEntry: [createWeightEntry({ source: 'health' })] });
    await pressButton(/^95.0 kg.*Health app/);

    await saveWeight(text);

    expect(app.listRecords('weightEntry')).toMatchObject([expectedEntry]);
  });

  it.each([
    ['Change it', 96],
    ['Keep start weight', 95],
  ])('after "%s" for the start entry, the start weight is %d kg', async (answer, startWeightKg) => {
    const app = await renderWeights({
      profile: { startWeightKg: 95, startWeightDate: '2027-01-04' },
      weightEntry: [createWeightEntry()],
    });
    await pressButton(/^95.0 kg/);

    await saveWeight('96');
    await app.dialogs.answerDialog(answer);

    expect(app.listRecords('profile')).toMatchObject([{ startWeightKg }]);
    expect(app.listRecords('weightEntry')).toMatchObject([{ weightKg: 96 }]);
  });

  it('deletes the entry after confirmation', async () => {
    const app = await renderWeights({ weightEntry: [createWeightEntry()] });
    await pressButton(/^95.0 kg/);

    await pressButton('Delete weight');
    await app.dialogs.answerDialog('Delete');

    expect(await screen.findByText('No weights yet')).toBeVisible();
  });
});

describe('a mistyped start weight from onboarding', () => {
  const records = {
    profile: { startWeightKg: 98, startWeightDate: '2027-01-04' },
    weightEntry: [createWeightEntry({ weightKg: 98 })],
  };

  it('is corrected by a new weight for the same date', async () => {
    const app = await renderWeights(records);
    await pressButton('Add weight');

    await saveWeight('89');
    await app.dialogs.answerDialog('Change it');

    expect(app.listRecords('profile')).toMatchObject([{ startWeightKg: 89 }]);
  });

  it('is cleared when its entry is deleted', async () => {
    const app = await renderWeights(records);
    await pressButton(/^98.0 kg/);

    await pressButton('Delete weight');
    await app.dialogs.answerDialog('Delete');

    expect(app.listRecords('profile')).toMatchObject([
      { startWeightKg: null, startWeightDate: null },
    ]);
  });
});

describe('the Today card', () => {
  it('prompts for the first entry and then shows it as the start weight', async () => {
    await renderWeights({ route: '/' });

    await pressButton('Add your first weight');
    await saveWeight('95');

    expect(
      await screen.findByRole('button', { name: /^Weight, 95.0 kg, Your start weight/ }),
    ).toBeVisible();
  });

  it('words a gain as a gain, from the manual entry of the latest date', async () => {
    await renderWeights({
      route: '/',
      weightEntry: [
        createWeightEntry({ date: '2027-01-01' }),
        createWeightEntry({ weightKg: 96.2 }),
        createWeightEntry({ weightKg: 94, source: 'health' }),
      ],
    });

    expect(await screen.findByText('1.2 kg gained (1.3%)')).toBeVisible();
  });
});
