import {
  formatDate,
  formatWeight,
  formatWeightChange,
  type UnitSystem,
  type WeightEntry,
} from '@evenstep/core';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { Button, EmptyState, ListRow, VirtualList } from '../../design/index.ts';
import { StackScreen } from '../navigation/index.ts';
import { useProfile, useQuery } from '../session/index.ts';
import { openWeightSheet } from './openWeightSheet.ts';
import { weightHistoryQuery } from './weightQueries.ts';

interface WeightRowProps {
  entry: WeightEntry;
  previousEntry: WeightEntry | undefined;
  unitSystem: UnitSystem;
}

function WeightRow({ entry, previousEntry, unitSystem }: WeightRowProps): ReactNode {
  const dateText = formatDate(entry.date, 'shortWeekdayYear');
  return (
    <ListRow
      title={formatWeight(entry.weightKg, unitSystem)}
      subtitle={entry.source === 'health' ? `${dateText} · Health app` : dateText}
      value={
        previousEntry && formatWeightChange(entry.weightKg - previousEntry.weightKg, unitSystem)
      }
      onPress={() => openWeightSheet({ id: entry.id })}
    />
  );
}

export function WeightHistoryScreen(): ReactNode {
  const entries = useQuery(weightHistoryQuery);
  const { unitSystem } = useProfile();
  return (
    <StackScreen
      title="All weights"
      isScrollable={false}
      trailing={
        <Button
          variant="text"
          label="Add"
          accessibilityLabel="Add weight"
          onPress={openWeightSheet}
        />
      }
    >
      <VirtualList
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <WeightRow entry={item} previousEntry={entries[index + 1]} unitSystem={unitSystem} />
        )}
        ListEmptyComponent={
          <EmptyState Icon={Scale} title="No weights yet" message="Tap Add to record one." />
        }
      />
    </StackScreen>
  );
}
