import {
  estimateMedicationLevel,
  formatEstimatedAmount,
  hasRecentUntrackedDoses,
  type Medication,
  type TreatmentHistory,
} from '@evenstep/core';
import { useFocusEffect } from 'expo-router';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import { useCallback, useState, type ReactNode } from 'react';
import { AppText, Banner, Caption, Card, CardHeader, Statistic } from '../../design/index.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { useForegroundListener } from '../time/index.ts';
import { EstimatedLevelChart } from './EstimatedLevelChart.tsx';

const DAY_COUNT = 28;

/** Returns the time at which the screen last came into view. */
function useViewTime(): Date {
  const { getNow } = useServices();
  const [viewTime, setViewTime] = useState(getNow);
  const updateViewTime = useCallback(() => setViewTime(getNow()), [getNow]);
  useFocusEffect(updateViewTime);
  useForegroundListener(updateViewTime);
  return viewTime;
}

interface EstimatedLevelCardProps {
  history: TreatmentHistory;
  medication: Medication;
}

/** Renders nothing unless `medication` is a catalog injection. */
export function EstimatedLevelCard({ history, medication }: EstimatedLevelCardProps): ReactNode {
  const now = useViewTime();
  const estimate = estimateMedicationLevel({ ...history, medication, now, dayCount: DAY_COUNT });
  if (!estimate) return null;

  return (
    <Card>
      <CardHeader title="Estimated level" Icon={ChartSpline} />
      {estimate.doseCount === 0 ? (
        <AppText color="mutedText">
          Log a dose to see an estimate of how much is in your body.
        </AppText>
      ) : (
        <>
          <Statistic
            variant="title"
            value={formatEstimatedAmount(estimate.currentMg)}
            label={`of ${estimate.ingredient} in your body now`}
          />
          {hasRecentUntrackedDoses(history, medication) && (
            <Banner
              tone="info"
              message="This may be too low: doses from before you used Evenstep count only if you log them."
            />
          )}
          <EstimatedLevelChart estimate={estimate} today={history.today} />
          <Caption>
            An estimate from your logged doses and published averages, not a measurement. Don’t use
            it to decide on a dose.
          </Caption>
        </>
      )}
    </Card>
  );
}
