import type { ReactNode } from 'react';

export function AppleSignInButton(): ReactNode {
  return null;
}
