import { formatRelativeDays, type LocalDate, type PlanDay } from '@evenstep/core';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import {
  AppText,
  Button,
  Caption,
  Card,
  CardHeader,
  Column,
  DividedList,
} from '../../design/index.ts';
import { useProfile, useQuery } from '../session/index.ts';
import { useToday } from '../time/index.ts';
import { ExerciseTargetRow } from './ExerciseTargetRow.tsx';
import { exerciseTargetsQuery } from './workoutQueries.ts';
import { openWorkout } from './workoutRoutes.ts';

interface NextWorkoutCardProps {
  planDay: PlanDay;
  week: number;
  latestDate: LocalDate | null;
  hasDraft: boolean;
}

export function NextWorkoutCard({
  planDay,
  week,
  latestDate,
  hasDraft,
}: NextWorkoutCardProps): ReactNode {
  const today = useToday();
  const { unitSystem } = useProfile();
  const targets = useQuery(exerciseTargetsQuery, planDay.planId, planDay.day);
  return (
    <Card>
      <CardHeader title="Next workout" Icon={Dumbbell} />
      <Column gap="none">
        <AppText variant="title">{planDay.title}</AppText>
        <Caption>
          Week {week}, day {planDay.day}
          {latestDate && ` · Last workout ${formatRelativeDays(latestDate, today)}`}
        </Caption>
      </Column>
      <DividedList>
        {targets.map(({ plannedExercise, weightKg }) => (
          <ExerciseTargetRow
            key={plannedExercise.id}
            exercise={plannedExercise}
            weightKg={weightKg}
            unitSystem={unitSystem}
          />
        ))}
      </DividedList>
      <Button
        label={hasDraft ? 'Continue workout' : 'Start workout'}
        onPress={() => openWorkout(planDay)}
      />
    </Card>
  );
}
