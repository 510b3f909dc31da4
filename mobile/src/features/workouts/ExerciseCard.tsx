import {
  findExercise,
  formatExerciseTarget,
  formatSetResults,
  WEIGHT_UNITS,
  type ExerciseTarget,
  type UnitSystem,
  type WorkoutText,
} from '@evenstep/core';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { AppText, Caption, Card, Column, Divider, Field } from '../../design/index.ts';
import { SetHeaderRow, SetRow } from './SetRow.tsx';

interface ExerciseCardProps {
  target: ExerciseTarget;
  exerciseIndex: number;
  unitSystem: UnitSystem;
}

export function ExerciseCard({ target, exerciseIndex, unitSystem }: ExerciseCardProps): ReactNode {
  const { plannedExercise, weightKg, lastSets } = target;
  const exercise = findExercise(plannedExercise.exerciseId);
  const weightUnit = exercise?.isWeighted || weightKg > 0 ? WEIGHT_UNITS[unitSystem] : null;
  const setIndexes = Array.from({ length: plannedExercise.sets }, (_, setIndex) => setIndex);

  const setErrors = useFormState<WorkoutText>().errors.exercises?.[exerciseIndex]?.sets;
  const errorLines = setIndexes.flatMap((setIndex) => {
    const error = setErrors?.[setIndex]?.weightText ?? setErrors?.[setIndex]?.repsText;
    return error ? `Set ${setIndex + 1}: ${error.message}` : [];
  });

  return (
    <Card>
      <Column gap="xs">
        <AppText role="heading" variant="heading">
          {plannedExercise.name}
        </AppText>
        <AppText variant="bodyStrong" color="primary">
          {formatExerciseTarget(plannedExercise, weightKg, unitSystem)}
        </AppText>
        {exercise && (
          <Caption>
            {exercise.instruction}
            {exercise.equipment.includes('dumbbells') && ' Weight is per dumbbell.'}
          </Caption>
        )}
      </Column>
      <Divider />
      <Field
        label={
          lastSets.length > 0
            ? `Last time: ${formatSetResults(lastSets, unitSystem)}`
            : 'Type your reps, or tap the check mark.'
        }
        error={errorLines.join('\n')}
      >
        <SetHeaderRow weightUnit={weightUnit} />
        {setIndexes.map((setIndex) => (
          <SetRow
            key={setIndex}
            target={target}
            exerciseIndex={exerciseIndex}
            setIndex={setIndex}
            weightUnit={weightUnit}
          />
        ))}
      </Field>
    </Card>
  );
}
