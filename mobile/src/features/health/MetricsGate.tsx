import { HEALTH_DAY_COUNT, type HealthDaily } from '@evenstep/core';
import { router } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { Button, Caption } from '../../design/index.ts';
import { useIsPro } from '../pro/useProGate.ts';
import { useQuery } from '../session/index.ts';
import { useToday } from '../time/index.ts';
import { recentHealthDaysQuery } from './healthQueries.ts';

export interface MetricsProps {
  /** The last 30 days that have data, oldest first. */
  days: HealthDaily[];
}

/** Renders `Metrics` for a Pro user who has data, and otherwise the Pro prompt or the empty state. */
export function MetricsGate({ Metrics }: { Metrics: ComponentType<MetricsProps> }): ReactNode {
  const isPro = useIsPro();
  const days = useQuery(recentHealthDaysQuery, useToday());

  if (!isPro) {
    return (
      <>
        <Caption>
          Your weight is imported for free. Pro adds your steps, sleep and heart data, here and in
          your provider report.
        </Caption>
        <Button
          variant="outlined"
          label="See Pro plans"
          onPress={() => router.navigate('/paywall')}
        />
      </>
    );
  }
  if (days.length === 0) {
    return (
      <Caption>
        No steps, sleep or heart data in the last {HEALTH_DAY_COUNT} days. They appear here once
        your phone or watch records them.
      </Caption>
    );
  }
  return <Metrics days={days} />;
}
