import type { ReactNode } from 'react';
import { VirtualList } from '../../design/index.ts';
import { StackScreen } from '../navigation/index.ts';
import { useQuery } from '../session/index.ts';
import { useToday } from '../time/index.ts';
import { DosePeriodRow } from './DosePeriodRow.tsx';
import { dosePeriodsQuery } from './medicationQueries.ts';

export function DosePeriodsScreen(): ReactNode {
  const { periods, hasSwitch } = useQuery(dosePeriodsQuery, useToday());
  return (
    <StackScreen title="All dose levels" isScrollable={false}>
      <VirtualList
        data={periods}
        keyExtractor={({ level }) => level.id}
        renderItem={({ item }) => <DosePeriodRow period={item} showsMedication={hasSwitch} />}
      />
    </StackScreen>
  );
}
