import { Platform, Pressable } from 'react-native';
import type { AppleCredential } from '../../src/services/appleSignIn/AppleSignIn.ts';

function FakeAppleButton({ onPress }) {
  return <Pressable role="button" aria-label="Continue with Apple" onPress={onPress} />;
}

/** Like Apple, it supplies the name only at the first authorization. */
export function createFakeAppleSignIn() {
  const appleSignIn = {
    isAvailable: Platform.OS === 'ios',
    Button: FakeAppleButton,
    isCancelled: false,
    fullName: 'Maya Okafor' as string | null,

    async requestCredential(nonce: string): Promise<AppleCredential | null> {
      if (appleSignIn.isCancelled) return null;
      const { fullName } = appleSignIn;
      appleSignIn.fullName = null;
      return {
        appleUserId: '001.maya',
        identityToken: `token-for-${nonce}`,
        authorizationCode: 'authorization-code',
        fullName,
      };
    },
  };
  return appleSignIn;
}
