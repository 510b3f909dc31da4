import type { ReactNode } from 'react';
import { TabScreen } from '../navigation/index.ts';

export function FoodScreen(): ReactNode {
  return <TabScreen title="Food"></TabScreen>;
}
