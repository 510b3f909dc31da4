import type { ReactNode } from 'react';

export function SignOutButton(): ReactNode {
  return null;
}
