import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderApp, setSwitch } from '../../../../test/index.ts';
import { accountSetting } from '../../session/accountSession.ts';

describe('the Menu', () => {
  it('changes the units', async () => {
    const app = await renderApp();

    await pressButton('Menu');
    await pressButton('Units, kg, cm');
    await app.dialogs.answerDialog('lb, ft');

    expect(screen.getByRole('button', { name: 'Units, lb, ft' })).toBeOnTheScreen();
    expect(app.listRecords('profile')).toMatchObject([{ unitSystem: 'imperial' }]);
  });

  it('opens the paywall over the report for a free user', async () => {
    await renderApp({ route: '/menu' });

    await pressButton(/^Provider report, .*, Pro$/);

    expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
  });

  it('withdraws AI consent', async () => {
    const app = await renderApp({ route: '/menu', account: { hasAiConsent: true } });
    app.network.stubRoute('PUT /account/ai-consent', (body) => ({
      body: { ...app.account, ...body },
    }));

    await setSwitch('AI features', false);

    await waitFor(() => expect(accountSetting.loadResult(app.database).hasAiConsent).toBe(false));
  });

  it('leaves AI consent off, with the cause, when the request fails', async () => {
    const app = await renderApp({ route: '/menu' });

    await setSwitch('AI features', true);
    await app.dialogs.answerDialog('Allow');

    expect(await screen.findByText(/^Needs connection/)).toBeOnTheScreen();
    expect(accountSetting.loadResult(app.database).hasAiConsent).toBe(false);
  });
});
