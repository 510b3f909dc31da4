import type { ReactNode } from 'react';

export function WeightTodayCard(): ReactNode {
  return null;
}
