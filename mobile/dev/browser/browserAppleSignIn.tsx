import type { AppleSignIn } from '../../src/services/appleSignIn/AppleSignIn.ts';

/** As on Android, Welcome offers email only. */
export function createBrowserAppleSignIn(): AppleSignIn {
  return {
    isAvailable: false,
    Button: () => null,
    requestCredential: () => Promise.reject(new Error('Sign in with Apple requires iOS')),
  };
}
