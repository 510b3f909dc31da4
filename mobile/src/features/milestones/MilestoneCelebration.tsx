import type { ReactNode } from 'react';

export function MilestoneCelebration(): ReactNode {
  return null;
}
