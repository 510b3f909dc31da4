import type { PlanProgress } from '@evenstep/core';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { Card, EmptyState } from '../../design/index.ts';
import { usePlanActions } from './usePlanActions.ts';

export function PlanCompleteCard({ progress }: { progress: PlanProgress }): ReactNode {
  const { repeatPlan } = usePlanActions();
  return (
    <Card>
      <EmptyState
        Icon={Trophy}
        title="Plan complete"
        message="Repeat it from the weights you’ve reached, or choose a new plan below."
        action={{ label: 'Repeat plan', onPress: () => repeatPlan(progress) }}
      />
    </Card>
  );
}
