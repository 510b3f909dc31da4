import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  formatFullName,
  signInAsync,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import { Platform, useColorScheme } from 'react-native';
import type { AppleCredential, AppleSignIn } from './AppleSignIn.ts';

const BUTTON_HEIGHT = 50;

function NativeAppleButton({ onPress }: { onPress: () => void }): ReactNode {
  const { WHITE, BLACK } = AppleAuthenticationButtonStyle;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={useColorScheme() === 'dark' ? WHITE : BLACK}
      cornerRadius={BUTTON_HEIGHT / 2}
      style={{ height: BUTTON_HEIGHT, width: '100%' }}
      onPress={onPress}
    />
  );
}

async function requestCredential(nonce: string): Promise<AppleCredential | null> {
  const requestedScopes = [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL];
  const credential = await signInAsync({ nonce, requestedScopes }).catch(
    (error: { code?: unknown }) => {
      if (error.code === 'ERR_REQUEST_CANCELED') return null;
      throw error;
    },
  );
  if (!credential) return null;

  const { user, identityToken, authorizationCode, fullName } = credential;
  if (!identityToken || !authorizationCode) {
    throw new Error('The Apple credential has no identityToken or no authorizationCode');
  }
  return {
    appleUserId: user,
    identityToken,
    authorizationCode,
    // After the first authorization, `fullName` is an object whose fields are null.
    fullName: fullName?.givenName || fullName?.familyName ? formatFullName(fullName) : null,
  };
}

export function createNativeAppleSignIn(): AppleSignIn {
  return { isAvailable: Platform.OS === 'ios', Button: NativeAppleButton, requestCredential };
}
