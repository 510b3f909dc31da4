import type { ReactNode } from 'react';
import { RecentDosesCard } from '../doses/RecentDosesCard.tsx';
import { TabScreen } from '../navigation/index.ts';

export function MedicationScreen(): ReactNode {
  return (
    <TabScreen title="Medication">
      <RecentDosesCard />
    </TabScreen>
  );
}
