import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderApp, setSwitch } from '../../../../test/index.ts';
import { onboardingStepSetting } from '../../onboarding/onboardingProgress.ts';

const BANNER_TEXT = /Notifications are off/;

async function renderWithPermission(permission, route = '/') {
  const app = await renderApp({
    route,
    prepareServices: ({ reminders }) => Object.assign(reminders.permission, permission),
  });
  return { ...app, reminders: app.services.reminders };
}

describe('the banner', () => {
  it('requests the permission, and reminders are then scheduled', async () => {
    const app = await renderWithPermission({ status: 'requestable' });
    expect(app.reminders.listPendingTimes()).toEqual([]);

    await pressButton('Allow notifications');

    await waitFor(() => expect(app.reminders.listPendingTimes()).toHaveLength(60));
    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });

  it('links to the system settings after a denial, and disappears on return', async () => {
    const app = await renderWithPermission({ status: 'blocked' });

    await pressButton('Open settings');
    expect(app.reminders.openSettings).toHaveBeenCalledTimes(1);
    app.reminders.permission.status = 'granted';
    await app.resumeApp();

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });

  it('disappears when the user turns reminders off', async () => {
    await renderWithPermission({ status: 'blocked' }, '/reminders');
    expect(await screen.findByText(BANNER_TEXT)).toBeVisible();

    await setSwitch('Dose reminders', false);

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });
});

it('schedules every reminder again once exact alarms are allowed', async () => {
  const app = await renderWithPermission({ allowsExactAlarms: false }, '/reminders');

  await pressButton('Allow exact timing');

  await waitFor(() => expect(app.reminders.scheduleReminder).toHaveBeenCalledTimes(120));
  expect(screen.queryByRole('button', { name: 'Allow exact timing' })).toBeNull();
});

describe('the onboarding step', () => {
  async function renderPermissionsStep() {
    const app = await renderWithPermission({ status: 'requestable' });
    onboardingStepSetting.saveValue(app.database, 4);
    await app.restartApp();
    return app;
  }

  it('says that health data syncs to the account', async () => {
    await renderPermissionsStep();

    expect(await screen.findByText(/This data syncs to your account/)).toBeVisible();
  });

  it('requests the notification permission on Finish', async () => {
    const app = await renderPermissionsStep();

    await pressButton('Finish');

    await waitFor(() => expect(app.reminders.listPendingTimes()).toHaveLength(60));
  });

  it('does not prompt again on Finish after a denial', async () => {
    const app = await renderPermissionsStep();
    app.reminders.promptResult = 'requestable';

    await pressButton('Allow notifications');
    await pressButton('Finish');

    expect(await screen.findByText(BANNER_TEXT)).toBeVisible();
    expect(app.reminders.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('requests nothing on Skip', async () => {
    const app = await renderPermissionsStep();

    await pressButton('Skip');

    expect(await screen.findByText(BANNER_TEXT)).toBeVisible();
    expect(app.reminders.requestPermission).not.toHaveBeenCalled();
  });
});
