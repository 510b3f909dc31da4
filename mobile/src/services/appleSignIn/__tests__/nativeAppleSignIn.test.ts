import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { createNativeAppleSignIn } from '../nativeAppleSignIn.tsx';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
  formatFullName: ({ givenName, familyName }) => `${givenName} ${familyName}`,
}));

const { requestCredential } = createNativeAppleSignIn();
const TOKENS = { identityToken: 'token', authorizationCode: 'code' };

it('passes the nonce unchanged and returns the tokens and the name', async () => {
  const fullName = { givenName: 'Maya', familyName: 'Okafor' };
  jest.mocked(signInAsync).mockResolvedValue({ user: '001.a', ...TOKENS, fullName });

  expect(await requestCredential('nonce-1')).toEqual({
    appleUserId: '001.a',
    ...TOKENS,
    fullName: 'Maya Okafor',
  });
  expect(signInAsync).toHaveBeenCalledWith({
    nonce: 'nonce-1',
    requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
  });
});

it('returns no name at a later authorization', async () => {
  const fullName = { givenName: null, familyName: null };
  jest.mocked(signInAsync).mockResolvedValue({ user: '001.a', ...TOKENS, fullName });

  expect(await requestCredential('nonce-1')).toMatchObject({ fullName: null });
});

it('returns null when the user cancels', async () => {
  jest.mocked(signInAsync).mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

  expect(await requestCredential('nonce-1')).toBeNull();
});

it('rejects for any other failure', async () => {
  jest.mocked(signInAsync).mockRejectedValue({ code: 'ERR_REQUEST_FAILED' });

  await expect(requestCredential('nonce-1')).rejects.toEqual({ code: 'ERR_REQUEST_FAILED' });
});
