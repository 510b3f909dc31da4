import type { ReactNode } from 'react';
import { TabScreen } from '../navigation/index.ts';

export function WorkoutsScreen(): ReactNode {
  return <TabScreen title="Workouts"></TabScreen>;
}
