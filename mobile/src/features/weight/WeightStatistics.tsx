import {
  formatBmi,
  formatGoalStatus,
  formatShortDate,
  formatWeight,
  type WeightProgress,
} from '@evenstep/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Row, Statistic } from '../../design/index.ts';
import { useProfile } from '../session/index.ts';
import { useToday } from '../time/index.ts';

export function WeightStatistics({ progress }: { progress: WeightProgress }): ReactNode {
  const today = useToday();
  const profile = useProfile();
  const { unitSystem, goalWeightKg, heightCm } = profile;
  const { baseline, bmi } = progress;
  // Health-store weights never become the baseline, and without one there is no loss to date.
  const missingFields = baseline
    ? [heightCm === null && 'height', goalWeightKg === null && 'goal'].filter(Boolean)
    : ['start weight'];

  return (
    <>
      <Row wrap align="flex-start">
        {baseline && (
          <Statistic
            value={formatWeight(baseline.weightKg, unitSystem)}
            label={baseline.date ? `Start\n${formatShortDate(baseline.date, today)}` : 'Start'}
          />
        )}
        {goalWeightKg !== null && (
          <Statistic
            value={formatWeight(goalWeightKg, unitSystem)}
            label={['Goal', formatGoalStatus(progress, profile)].filter(Boolean).join('\n')}
          />
        )}
        {bmi !== null && <Statistic value={formatBmi(bmi)} label="BMI" />}
      </Row>
      {missingFields.length > 0 && (
        <Button
          variant="text"
          label={`Add your ${missingFields.join(' and ')}`}
          onPress={() => router.navigate('/profile')}
        />
      )}
    </>
  );
}
