import type { PlanProgress } from '@evenstep/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { Button, Caption, Card, CardHeader, Column, ProgressBar } from '../../design/index.ts';
import { PlanWeeks } from './PlanWeeks.tsx';
import { usePlanActions } from './usePlanActions.ts';

export function PlanCard({ progress }: { progress: PlanProgress }): ReactNode {
  const { plan, currentWeek, nextDay, doneCount, totalCount } = progress;
  const { stopPlan } = usePlanActions();
  return (
    <Card>
      <CardHeader title={plan.name} Icon={CalendarDays} />
      <Column>
        <ProgressBar label="Plan progress" fraction={doneCount / totalCount} />
        <Caption>
          {doneCount} of {totalCount} workouts done
        </Caption>
      </Column>
      <PlanWeeks key={`${plan.id}:${currentWeek}`} progress={progress} />
      {nextDay && (
        <Caption>
          The plan waits if you take a break. After week {plan.weeks}, repeat it from where you are
          or choose a new one.
        </Caption>
      )}
      {nextDay && <Button variant="text" label="Stop plan" onPress={stopPlan} />}
    </Card>
  );
}
