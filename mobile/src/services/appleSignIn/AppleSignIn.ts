import type { ComponentType } from 'react';

export interface AppleCredential {
  appleUserId: string;
  identityToken: string;
  authorizationCode: string;
  /** Apple supplies it only at the user's first authorization. */
  fullName: string | null;
}

export interface AppleSignIn {
  isAvailable: boolean;
  /** The system button, which Apple's guidelines require. */
  Button: ComponentType<{ onPress: () => void }>;
  /** Resolves to null when the user cancels. */
  requestCredential(nonce: string): Promise<AppleCredential | null>;
}
