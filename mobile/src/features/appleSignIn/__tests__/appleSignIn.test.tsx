import { screen, waitFor } from '@testing-library/react-native';
import {
  createOnboardedRecords,
  createProfile,
  createTestEmail,
  pressButton,
  renderSignedOutApp,
  selectOption,
  setUpTestServer,
} from '../../../../test/index.ts';

const server = setUpTestServer();

/** The server's own tests verify Apple's tokens, so only the two Apple routes are stubbed. */
async function openWelcome(appleState = {}) {
  const app = await renderSignedOutApp({
    server,
    prepareServices: ({ appleSignIn }) =>
      Object.assign(appleSignIn, { isAvailable: true, ...appleState }),
  });
  const user = await server.signInByEmail(createTestEmail());
  const acceptCredential = () => ({ body: { token: user.token, account: user.account } });
  app.network.stubRoute('POST /auth/apple/nonce', () => ({ body: { nonce: 'nonce-1' } }));
  app.network.stubRoute('POST /auth/apple', acceptCredential);
  return { ...app, user, acceptCredential };
}

it('sends Apple’s tokens with the server’s nonce', async () => {
  const { network } = await openWelcome();

  await pressButton('Continue with Apple');

  expect(await screen.findByText('Step 1 of 5')).toBeVisible();
  expect(network.requests).toContainEqual({
    route: 'POST /auth/apple',
    body: {
      identityToken: 'token-for-nonce-1',
      authorizationCode: 'authorization-code',
      nonce: 'nonce-1',
    },
  });
});

it('keeps the name through a failed sign-in, a restart and onboarding', async () => {
  const { network, user, acceptCredential, restartApp, services } = await openWelcome();
  network.stubRoute('POST /auth/apple', () => ({
    status: 502,
    body: { code: 'apple_unavailable', message: 'Apple didn’t answer.' },
  }));
  await pressButton('Continue with Apple');
  expect(await screen.findByText('Apple didn’t answer.')).toBeVisible();

  network.stubRoute('POST /auth/apple', acceptCredential);
  await restartApp();
  await pressButton('Continue with Apple');
  await selectOption('Zepbound');
  await selectOption('2.5 mg');
  await selectOption('Monday');
  await pressButton('Continue');

  await waitFor(async () => expect(await user.listRecords('medication')).toHaveLength(1));
  expect(await user.listRecords('profile')).toMatchObject([{ displayName: 'Maya Okafor' }]);
  expect(await services.keyValueStore.getItem('appleName/001.maya')).toBeNull();
});

it.each([
  [null, 'Maya Okafor'],
  ['Dr. M', 'Dr. M'],
])('turns an existing profile’s name %p into %p', async (displayName, expectedName) => {
  const { user, listRecords } = await openWelcome();
  const profile = [createProfile({ displayName, heightCm: 164 })];
  await user.pushRecords({ ...createOnboardedRecords(), profile });

  await pressButton('Continue with Apple');

  await screen.findByRole('tab', { name: /Today/ });
  expect(listRecords('profile')).toMatchObject([{ displayName: expectedName, heightCm: 164 }]);
});

it('revokes the new token when saving the name fails', async () => {
  const { network, user } = await openWelcome();
  network.stubRoute('PUT /profile', () => ({ status: 503 }));

  await pressButton('Continue with Apple');

  await screen.findByText(/^Something went wrong/);
  await waitFor(() => expect(user.pushChanges([])).rejects.toMatchObject({ status: 401 }));
});

it('stays on Welcome with no message when the user cancels', async () => {
  const { network } = await openWelcome({ isCancelled: true });

  await pressButton('Continue with Apple');

  await screen.findByRole('button', { name: 'Continue with Apple' });
  expect(screen.queryByRole('alert')).toBeNull();
  expect(network.requests.map(({ route }) => route)).toEqual(['POST /auth/apple/nonce']);
});

it('shows "Needs connection" offline', async () => {
  const { network } = await openWelcome();
  network.goOffline();

  await pressButton('Continue with Apple');

  expect(await screen.findByText(/^Needs connection/)).toBeVisible();
});

it('offers email only where Sign in with Apple is unavailable', async () => {
  await openWelcome({ isAvailable: false });

  await screen.findByRole('button', { name: 'Continue with email' });
  expect(screen.queryByRole('button', { name: 'Continue with Apple' })).toBeNull();
});
