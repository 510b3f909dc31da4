import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated, Platform } from 'react-native';
import { dismissCelebration } from '../../../../test/celebration.ts';
import {
  createProfile,
  createWeightEntry,
  enterText,
  openTab,
  pressButton,
  renderApp,
} from '../../../../test/index.ts';

const profile = createProfile({ heightCm: 170, startWeightKg: 95 });

async function addWeight(text: string) {
  await pressButton('Add weight');
  await enterText(/^Weight \(/, text);
  await pressButton('Save weight');
}

async function celebrateFirstDose() {
  const app = await renderApp();
  await pressButton('Log dose');
  await screen.findByRole('heading', { name: 'First dose' });
  return app;
}

describe('weight milestones', () => {
  it('acceptance 6: 86.7 kg shows BMI 30.0, 8.3 kg lost (8.7%) and one celebration', async () => {
    const app = await renderApp({ route: '/progress', records: { profile: [profile] } });

    await addWeight('86.7');
    await dismissCelebration('5% lost');

    expect(screen.getByText('30.0')).toBeVisible();
    expect(screen.getByText('8.3 kg lost (8.7%)')).toBeVisible();

    await app.restartApp('/progress');
    await addWeight('86.5');

    expect(await screen.findByText('8.5 kg lost (8.9%)')).toBeVisible();
    expect(screen.queryByText('Milestone reached')).toBeNull();
    expect(app.listRecords('milestone')).toMatchObject([{ kind: 'loss_5pct', shown: true }]);
  });

  it.each([
    ['200', '190', 'imperial'],
    ['96', '91.2', 'metric'],
  ])(
    'celebrates exactly 5%% from %s to %s in %s units',
    async (startText, nextText, unitSystem) => {
      const app = await renderApp({
        route: '/progress',
        records: { profile: [createProfile({ unitSystem })] },
      });
      await addWeight(startText);
      await app.resumeApp('2027-02-01T09:00:00Z');

      await addWeight(nextText);

      expect(await screen.findByRole('heading', { name: '5% lost' })).toBeVisible();
    },
  );

  it('shows several milestones one at a time, and continues after a restart', async () => {
    const app = await renderApp({
      route: '/progress',
      records: {
        profile: [{ ...profile, goalWeightKg: 85 }],
        weightEntry: [createWeightEntry({ date: '2027-01-01', weightKg: 91 })],
      },
    });

    await addWeight('85');
    expect(await screen.findAllByText('Milestone reached')).toHaveLength(1);
    await dismissCelebration('5% lost');
    await app.restartApp();
    await dismissCelebration('10% lost');
    await dismissCelebration('Goal weight');

    expect(screen.queryByText('Milestone reached')).toBeNull();
  });

  it('waits until a tab is in front', async () => {
    await renderApp({ route: '/weight-history', records: { profile: [profile] } });

    await addWeight('90');
    expect(screen.queryByText('Milestone reached')).toBeNull();
    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: '5% lost' })).toBeVisible();
  });
});

describe('the first dose', () => {
  it('can be undone after the celebration, which removes it from the list', async () => {
    const app = await celebrateFirstDose();
    await dismissCelebration('First dose');

    await pressButton('Undo');
    await openTab('Progress');

    expect(app.listRecords('doseLog')).toEqual([]);
    expect(await screen.findByLabelText('First dose, Not yet, Log a dose')).toBeVisible();
  });

  it('is not celebrated again after Undo', async () => {
    await celebrateFirstDose();
    await dismissCelebration('First dose');
    await pressButton('Undo');

    await pressButton('Log dose');

    expect(await screen.findByText('Dose logged')).toBeVisible();
    expect(screen.queryByText('Milestone reached')).toBeNull();
  });
});

describe('the overlay', () => {
  it('ignores Continue 300 ms after it appears', async () => {
    const clock = jest.spyOn(performance, 'now').mockReturnValue(1000);
    await celebrateFirstDose();

    clock.mockReturnValue(1300);
    await pressButton('Continue');
    clock.mockRestore();

    expect(screen.getByText('Milestone reached')).toBeVisible();
  });

  it('closes with the back button or the escape gesture', async () => {
    await celebrateFirstDose();

    const [overlay] = screen.container.queryAll(({ props }) =>
      Boolean(props.onAccessibilityEscape ?? props.onRequestClose),
    );
    await fireEvent(overlay, Platform.OS === 'ios' ? 'accessibilityEscape' : 'requestClose');

    expect(screen.queryByText('Milestone reached')).toBeNull();
  });

  it('is announced to a screen reader', async () => {
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await celebrateFirstDose();

    expect(announce).toHaveBeenCalledWith(
      expect.stringMatching(/^Milestone reached: First dose\./),
    );
  });

  it.each([
    [false, 1],
    [true, 0],
  ])('with reduced motion %s starts %d animations', async (isMotionReduced, expectedCount) => {
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isMotionReduced);
    const spring = jest.spyOn(Animated, 'spring').mockClear();

    await celebrateFirstDose();
    await act(async () => undefined);

    expect(spring).toHaveBeenCalledTimes(expectedCount);
  });
});
