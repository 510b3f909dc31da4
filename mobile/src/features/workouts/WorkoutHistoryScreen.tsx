import { formatCount, formatDate } from '@evenstep/core';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { EmptyState, ListRow, VirtualList } from '../../design/index.ts';
import { StackScreen } from '../navigation/index.ts';
import { useQuery } from '../session/index.ts';
import { workoutHistoryQuery } from './workoutQueries.ts';
import { openWorkout } from './workoutRoutes.ts';

export function WorkoutHistoryScreen(): ReactNode {
  const workouts = useQuery(workoutHistoryQuery);
  return (
    <StackScreen title="Past workouts" isScrollable={false}>
      <VirtualList
        data={workouts}
        keyExtractor={({ planId, day, sessionDate }) => `${planId}:${day}:${sessionDate}`}
        renderItem={({ item }) => (
          <ListRow
            title={formatDate(item.sessionDate, 'shortWeekdayYear')}
            subtitle={`${item.planName} · Day ${item.day}`}
            value={formatCount(item.setCount, 'set')}
            onPress={() => openWorkout(item)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            Icon={ListChecks}
            title="No workouts yet"
            message="Finish a workout and it will appear here."
          />
        }
      />
    </StackScreen>
  );
}
