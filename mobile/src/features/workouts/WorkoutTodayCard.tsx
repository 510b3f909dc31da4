import { formatCount } from '@evenstep/core';
import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Caption, Card, CardHeader, Column, Touchable } from '../../design/index.ts';
import { useQuery } from '../session/index.ts';
import { useToday } from '../time/index.ts';
import { workoutDraftsSetting } from './useWorkoutDrafts.ts';
import { planProgressQuery } from './workoutQueries.ts';
import { openWorkout } from './workoutRoutes.ts';

function openWorkoutsTab(): void {
  router.navigate('/workouts');
}

function useCardContent(): { title: string; detail: string; onPress: () => void } {
  const today = useToday();
  const progress = useQuery(planProgressQuery);
  const draft = useQuery(workoutDraftsSetting).find(({ planId }) => planId === progress?.plan.id);

  if (!progress)
    return {
      title: 'Choose a plan',
      detail: 'Routines are free',
      onPress: openWorkoutsTab,
    };
  if (draft)
    return { title: draft.title, detail: 'In progress', onPress: () => openWorkout(draft) };

  const { nextDay, days } = progress;
  if (!nextDay)
    return { title: 'Plan complete', detail: 'Choose what’s next', onPress: openWorkoutsTab };
  if (days.some(({ sessionDates }) => sessionDates.includes(today)))
    return { title: 'Done today', detail: `Next: ${nextDay.title}`, onPress: openWorkoutsTab };
  return {
    title: nextDay.title,
    detail: formatCount(nextDay.exercises.length, 'exercise'),
    onPress: () => openWorkout(nextDay),
  };
}

export function WorkoutTodayCard(): ReactNode {
  const { title, detail, onPress } = useCardContent();
  return (
    <Touchable label={`Workout, ${title}, ${detail}`} onPress={onPress} style={styles.fill}>
      <Card style={styles.fill}>
        <CardHeader title="Workout" Icon={Dumbbell} />
        <Column gap="xs" style={styles.fill}>
          <Column justify="center" style={styles.fill}>
            <AppText variant="heading">{title}</AppText>
          </Column>
          <Caption>{detail}</Caption>
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
