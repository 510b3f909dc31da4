import {
  formatCount,
  formatExerciseTarget,
  formatTargetChange,
  formatWorkoutTitle,
} from '@evenstep/core';
import { Redirect } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import {
  AppText,
  Button,
  Caption,
  Card,
  CardHeader,
  DividedList,
  EmptyState,
  ListRow,
} from '../../design/index.ts';
import { goBack, StackScreen } from '../navigation/index.ts';
import { useProfile, useQuery } from '../session/index.ts';
import { exerciseTargetsQuery, planDayQuery } from './workoutQueries.ts';
import { useWorkoutKey } from './workoutRoutes.ts';

const WEIGHTED_EXPLANATION =
  'A weight goes up when every set reaches the top of its rep range. It eases by about 10% after two workouts in a row below the range.';
const BODYWEIGHT_EXPLANATION =
  'Add a rep when you can. When the top of each range feels easy, try a plan with weights.';

export function WorkoutSummaryScreen(): ReactNode {
  const { planId, day, sessionDate } = useWorkoutKey();
  const { unitSystem } = useProfile();
  const { exercises, setLogs } = useQuery(planDayQuery, planId, day);
  const targets = useQuery(exerciseTargetsQuery, planId, day);
  const setCount = setLogs.filter((log) => log.sessionDate === sessionDate).length;
  if (setCount === 0) return <Redirect href="/workouts" />;

  return (
    <StackScreen
      title={formatWorkoutTitle(day, exercises)}
      footer={<Button label="Done" onPress={goBack} />}
    >
      <EmptyState
        Icon={CircleCheck}
        title="Workout saved"
        message={`You did ${formatCount(setCount, 'set')}.`}
      />
      <Card>
        <CardHeader title="Next time" Icon={TrendingUp} />
        <DividedList>
          {targets.map((target) => (
            <ListRow
              key={target.plannedExercise.id}
              title={target.plannedExercise.name}
              subtitle={formatExerciseTarget(target.plannedExercise, target.weightKg, unitSystem)}
              trailing={
                <AppText variant="captionStrong" color="primary">
                  {target.lastSets[0]?.sessionDate === sessionDate &&
                    formatTargetChange(target, unitSystem)}
                </AppText>
              }
            />
          ))}
        </DividedList>
      </Card>
      <Caption>
        {targets.some(({ weightKg }) => weightKg > 0)
          ? WEIGHTED_EXPLANATION
          : BODYWEIGHT_EXPLANATION}
      </Caption>
    </StackScreen>
  );
}
