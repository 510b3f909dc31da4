import type { ReactNode } from 'react';

export function HealthImporter(): ReactNode {
  return null;
}
