import type { ReactNode } from 'react';

export function FoodTodayCard(): ReactNode {
  return null;
}
