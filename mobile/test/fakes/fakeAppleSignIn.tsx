import type { AppleSignIn } from '../../src/services/appleSignIn/AppleSignIn.ts';

export function createFakeAppleSignIn(): AppleSignIn {
  return {};
}
