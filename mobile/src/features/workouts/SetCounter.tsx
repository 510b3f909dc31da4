import { countWorkoutSets, formatCount, type WorkoutText } from '@evenstep/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Caption } from '../../design/index.ts';

export function SetCounter(): ReactNode {
  const exercises = useWatch<WorkoutText, 'exercises'>({ name: 'exercises' });
  const { doneCount, totalCount } = countWorkoutSets({ exercises });
  return (
    <Caption>
      {doneCount} of {formatCount(totalCount, 'set')}
    </Caption>
  );
}
