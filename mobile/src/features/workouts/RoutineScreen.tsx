import { BEGINNER_ROUTINES } from '@evenstep/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../design/index.ts';
import { StackScreen, useDiscardGuard } from '../navigation/index.ts';
import { PlanPreview } from './PlanPreview.tsx';
import { usePlanActions } from './usePlanActions.ts';

export function RoutineScreen(): ReactNode {
  const params = useLocalSearchParams<{ id?: string }>();
  const routine = BEGINNER_ROUTINES.find(({ id }) => id === params.id);
  const { acceptPlan } = usePlanActions();
  const leaveScreen = useDiscardGuard(false);
  if (!routine) return <Redirect href="/workouts" />;

  return (
    <StackScreen
      title="Beginner routine"
      footer={
        <Button label="Start this routine" onPress={() => acceptPlan(routine) && leaveScreen()} />
      }
    >
      <PlanPreview draft={routine} />
    </StackScreen>
  );
}
