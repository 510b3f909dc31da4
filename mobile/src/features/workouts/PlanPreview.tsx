import {
  formatPlanLength,
  formatWorkoutTitle,
  roundStartingWeight,
  type PlanDraft,
} from '@evenstep/core';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { useState, type ReactNode } from 'react';
import {
  AppText,
  Banner,
  Caption,
  Card,
  CardHeader,
  Column,
  DividedList,
} from '../../design/index.ts';
import { useProfile, useQuery } from '../session/index.ts';
import { ExerciseTargetRow } from './ExerciseTargetRow.tsx';
import { planProgressQuery } from './workoutQueries.ts';

export function PlanPreview({ draft }: { draft: PlanDraft }): ReactNode {
  const { unitSystem } = useProfile();
  // Read once, so that the banner does not name the accepted draft while the screen closes.
  const [currentPlan] = useState(useQuery(planProgressQuery)?.plan);
  return (
    <>
      <Column gap="none">
        <AppText role="heading" variant="heading">
          {draft.name}
        </AppText>
        <AppText color="mutedText">{formatPlanLength(draft.weeks, draft.days.length)}</AppText>
      </Column>
      <Banner
        tone="info"
        message={currentPlan && `This replaces “${currentPlan.name}”. Your past workouts are kept.`}
      />
      {draft.days.map(({ exercises }, dayIndex) => (
        <Card key={dayIndex}>
          <CardHeader
            title={formatWorkoutTitle(dayIndex + 1, exercises)}
            Icon={Dumbbell}
            trailing={<Caption>Day {dayIndex + 1}</Caption>}
          />
          <DividedList>
            {exercises.map((exercise) => (
              <ExerciseTargetRow
                key={exercise.exerciseId}
                exercise={exercise}
                weightKg={roundStartingWeight(exercise.targetWeightKg, unitSystem)}
                unitSystem={unitSystem}
              />
            ))}
          </DividedList>
        </Card>
      ))}
      <Caption>
        The numbers are sets × reps, and only a starting point. Stop if you feel pain, dizziness or
        nausea, and ask your doctor if you’re unsure about exercising.
      </Caption>
    </>
  );
}
