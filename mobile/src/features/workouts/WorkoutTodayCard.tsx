import type { ReactNode } from 'react';

export function WorkoutTodayCard(): ReactNode {
  return null;
}
