import { formatExerciseTarget, type DraftExercise, type UnitSystem } from '@evenstep/core';
import type { ReactNode } from 'react';
import { AppText, Caption, Row, SPACING } from '../../design/index.ts';

interface ExerciseTargetRowProps {
  exercise: DraftExercise;
  weightKg: number;
  unitSystem: UnitSystem;
}

export function ExerciseTargetRow({
  exercise,
  weightKg,
  unitSystem,
}: ExerciseTargetRowProps): ReactNode {
  return (
    <Row accessible style={{ paddingVertical: SPACING.sm }}>
      <AppText style={{ flex: 1 }}>{exercise.name}</AppText>
      <Caption align="right" style={{ maxWidth: '50%' }}>
        {formatExerciseTarget(exercise, weightKg, unitSystem)}
      </Caption>
    </Row>
  );
}
