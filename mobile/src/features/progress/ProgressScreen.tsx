import type { ReactNode } from 'react';
import { TabScreen } from '../navigation/index.ts';

export function ProgressScreen(): ReactNode {
  return <TabScreen title="Progress"></TabScreen>;
}
