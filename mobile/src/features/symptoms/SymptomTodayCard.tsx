import type { ReactNode } from 'react';

export function SymptomTodayCard(): ReactNode {
  return null;
}
