import type { AppleSignIn } from '../../src/services/appleSignIn/AppleSignIn.ts';

export function createBrowserAppleSignIn(): AppleSignIn {
  return {};
}
