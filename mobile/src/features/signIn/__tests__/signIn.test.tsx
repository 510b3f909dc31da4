import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createDoseLog,
  createMilestone,
  createOnboardedRecords,
  createTestEmail,
  enterText,
  pressButton,
  renderApp,
  renderSignedOutApp,
  setUpTestServer,
  signInThroughScreens,
} from '../../../../test/index.ts';

const server = setUpTestServer();

async function requestCode(email) {
  await pressButton('Continue with email');
  await enterText('Email', email);
  await pressButton('Send code');
}

async function createReturningUser(records = {}) {
  const user = await server.signInByEmail(createTestEmail());
  await user.pushRecords({
    ...createOnboardedRecords(),
    milestone: [createMilestone()],
    ...records,
  });
  return user;
}

describe('email sign-in', () => {
  it('takes a returning user to Today with their data, whatever the case of the address', async () => {
    await renderSignedOutApp({ server, now: '2027-01-04T12:00:00Z' });
    const { account } = await createReturningUser({ doseLog: [createDoseLog()] });

    await signInThroughScreens(server, ` ${account.email.toUpperCase()} `);

    expect(await screen.findByText('Dose logged')).toBeVisible();
  });

  it('names the cause for an invalid address', async () => {
    await renderSignedOutApp({ server });

    await requestCode('name@');

    expect(
      await screen.findByText('Enter an email address, such as name@example.com.'),
    ).toBeVisible();
  });

  it('says that it needs a connection when offline', async () => {
    await renderSignedOutApp();

    await requestCode('name@example.com');

    expect(await screen.findByText(/^Needs connection/)).toBeVisible();
  });

  it('shows an error for a wrong code', async () => {
    const email = createTestEmail();
    await renderSignedOutApp({ server });
    await requestCode(email);
    await screen.findByLabelText('Six-digit code');

    await enterText(
      'Six-digit code',
      (await server.getSignInCode(email)) === '000000' ? '111111' : '000000',
    );

    expect(await screen.findByRole('alert')).toHaveTextContent(/code/);
  });

  it('accepts a resent code that is pasted with a space', async () => {
    const email = createTestEmail();
    await renderSignedOutApp({ server });
    await requestCode(email);

    await pressButton('Send a new code');
    await screen.findByText(/We sent a new code/);
    await enterText('Six-digit code', (await server.getSignInCode(email)).replace(/^.../, '$& '));

    expect(await screen.findByText('Step 1 of 5')).toBeVisible();
  });

  it('does not start onboarding before the first pull succeeds', async () => {
    const app = await renderSignedOutApp({ server });
    const removeStub = app.network.stubRoute('POST /sync', () => ({ status: 503 }));
    await signInThroughScreens(server, createTestEmail());
    await screen.findByText('Something went wrong. Please try again.');

    removeStub();
    await app.resumeApp();

    expect(await screen.findByText('Step 1 of 5')).toBeVisible();
  });
});

describe('the session', () => {
  it('pushes a dose that was logged offline before a restart', async () => {
    const app = await renderApp({
      server,
      records: { milestone: [createMilestone()] },
      prepareServices: ({ network }) => network.goOffline(),
    });
    await pressButton('Log dose');
    await app.restartApp();

    await act(async () => app.network.goOnline());

    await waitFor(async () =>
      expect(await app.otherPhone.listRecords('doseLog')).toMatchObject([{ amountMg: 0.25 }]),
    );
  });

  it('keeps a pending record for its own account after a 401 and another user’s sign-in', async () => {
    const app = await renderApp({
      server,
      records: { milestone: [createMilestone()] },
      prepareServices: ({ network }) => network.goOffline(),
    });
    const secondUser = await createReturningUser();
    async function expireSession() {
      const removeStub = app.network.stubRoute('POST /sync', () => ({ status: 401 }));
      await act(async () => app.network.goOnline());
      await screen.findByText(/^You were signed out/);
      removeStub();
    }
    await pressButton('Log dose');
    await expireSession();

    await signInThroughScreens(server, secondUser.account.email);
    expect(await screen.findByText('Dose due today')).toBeVisible();
    await expireSession();
    await signInThroughScreens(server, app.account.email);

    await waitFor(async () => expect(await app.otherPhone.listRecords('doseLog')).toHaveLength(1));
    expect(await secondUser.listRecords('doseLog')).toEqual([]);
  });

  it('deletes a token that outlived its database', async () => {
    const app = await renderSignedOutApp({
      prepareServices: ({ credentialStore }) =>
        credentialStore.saveCredentials({ accountId: 'previous-install', token: 'token' }),
    });

    await screen.findByRole('button', { name: 'Continue with email' });
    expect(await app.services.credentialStore.readCredentials()).toBeNull();
  });

  it('stays signed in after the keychain was locked at launch', async () => {
    const app = await renderApp({
      prepareServices: ({ credentialStore }) =>
        jest
          .spyOn(credentialStore, 'readCredentials')
          .mockRejectedValueOnce(new Error('Keychain is locked')),
    });
    await screen.findByText('Evenstep couldn’t open your records');

    await app.resumeApp();

    expect(await screen.findByText('Dose due today')).toBeVisible();
  });
});
