import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { Button, EmptyState, VirtualList } from '../../design/index.ts';
import { StackScreen } from '../navigation/index.ts';
import { useQuery } from '../session/index.ts';
import { useToday } from '../time/index.ts';
import { DoseHistoryRow, getEntryKey } from './DoseHistoryRow.tsx';
import { doseHistoryQuery } from './doseQueries.ts';
import { openDoseSheet } from './openDoseSheet.ts';

export function DoseHistoryScreen(): ReactNode {
  const { entries, medications } = useQuery(doseHistoryQuery, useToday());
  return (
    <StackScreen
      title="All doses"
      isScrollable={false}
      trailing={
        <Button
          variant="text"
          label="Add"
          accessibilityLabel="Add a dose"
          onPress={openDoseSheet}
        />
      }
    >
      <VirtualList
        data={entries}
        keyExtractor={getEntryKey}
        renderItem={({ item }) => <DoseHistoryRow entry={item} medications={medications} />}
        ListEmptyComponent={
          <EmptyState Icon={CalendarCheck} title="No doses yet" message="Tap Add to record one." />
        }
      />
    </StackScreen>
  );
}
