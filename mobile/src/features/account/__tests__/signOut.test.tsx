import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createTestEmail,
  pressButton,
  renderApp,
  renderSignedOutApp,
  setUpTestServer,
  signInThroughScreens,
} from '../../../../test/index.ts';
import { expectErasedPhone } from './expectErasedPhone.ts';

const server = setUpTestServer();

async function changeUnits(app) {
  await pressButton(/^Units/);
  await app.dialogs.answerDialog('lb, ft');
  await screen.findByText('1 change waiting to sync');
}

/** Returns the token of the session that ended. */
async function signOut(app) {
  const { token } = await app.services.credentialStore.readCredentials();
  await pressButton('Sign out');
  await app.dialogs.answerDialog('Sign out');
  await expectErasedPhone(app);
  return token;
}

function expectRevokedToken(app, token) {
  const headers = { Authorization: `Bearer ${token}` };
  return waitFor(() =>
    expect(app.network.httpClient.get('/account', { headers })).rejects.toMatchObject({
      status: 401,
    }),
  );
}

describe('signing out', () => {
  it('revokes the token', async () => {
    const app = await renderApp({ server, route: '/menu' });

    await expectRevokedToken(app, await signOut(app));
  });

  it('revokes the token on reconnect after an offline sign-out', async () => {
    const app = await renderApp({ server, route: '/menu' });
    await screen.findByText('Up to date');
    app.network.goOffline();
    const token = await signOut(app);

    await act(async () => app.network.goOnline());

    await expectRevokedToken(app, token);
  });

  it('revokes the token on foreground after a 503', async () => {
    const app = await renderApp({ server, route: '/menu' });
    const removeStub = app.network.stubRoute('POST /auth/sign-out', () => ({ status: 503 }));
    const token = await signOut(app);
    removeStub();

    await app.resumeApp();

    await expectRevokedToken(app, token);
  });

  it.each([204, 401])('sends no second revocation after status %i', async (status) => {
    const app = await renderApp({ route: '/menu' });
    app.network.stubRoute('POST /auth/sign-out', () => ({ status }));
    await signOut(app);

    await app.resumeApp();

    expect(app.network.requests.map(({ route }) => route)).toEqual(['POST /auth/sign-out']);
  });

  it('opens Today at the next sign-in', async () => {
    const app = await renderApp({ server, route: '/menu' });
    await signOut(app);

    await signInThroughScreens(server, app.account.email);

    expect(await screen.findByRole('button', { name: 'Log dose' })).toBeOnTheScreen();
  });

  it('pushes pending changes first', async () => {
    const app = await renderApp({ server, route: '/menu' });
    await screen.findByText('Up to date');
    const removeStub = app.network.stubRoute('POST /sync', () => ({ status: 503 }));
    await changeUnits(app);
    removeStub();

    await pressButton('Sign out');

    expect(await app.dialogs.findDialog()).toMatchObject({ title: 'Sign out?' });
    expect(await app.otherPhone.listRecords('profile')).toMatchObject([{ unitSystem: 'imperial' }]);
  });

  it('warns of unsynced changes, and keeps them on Cancel', async () => {
    const app = await renderApp({ route: '/menu' });
    await changeUnits(app);

    await pressButton('Sign out');

    expect(await app.dialogs.findDialog()).toMatchObject({
      title: 'Sign out and lose 1 unsynced change?',
    });
    await app.dialogs.answerDialog('Cancel');
    expect(app.listRecords('profile')).toMatchObject([{ unitSystem: 'imperial' }]);
  });

  it('works offline', async () => {
    const app = await renderApp({ route: '/menu' });
    await changeUnits(app);

    await pressButton('Sign out');
    await app.dialogs.answerDialog('Sign out anyway');

    await expectErasedPhone(app);
    expect(app.services.crashReporter.recordedErrors).toEqual([]);
  });

  it('erases the phone when a 401 ends the session during the confirmation', async () => {
    const app = await renderApp({ route: '/menu' });
    await pressButton('Sign out');
    app.network.stubRoute('POST /sync', () => ({ status: 401 }));
    await app.resumeApp();
    await screen.findByText(/^You were signed out/);

    await app.dialogs.answerDialog('Sign out');

    await expectErasedPhone(app);
  });

  it('is available during onboarding', async () => {
    const app = await renderSignedOutApp({ server });
    await signInThroughScreens(server, createTestEmail());

    await pressButton('Sign out');
    await app.dialogs.answerDialog('Sign out');

    await expectErasedPhone(app);
  });
});
