import type { AppleSignIn } from './AppleSignIn.ts';

export function createNativeAppleSignIn(): AppleSignIn {
  return {};
}
