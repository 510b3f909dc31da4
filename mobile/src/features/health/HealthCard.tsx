import type { ReactNode } from 'react';

export function HealthCard(): ReactNode {
  return null;
}
