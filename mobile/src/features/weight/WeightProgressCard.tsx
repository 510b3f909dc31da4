import { formatDayLabel, formatWeightProgress, type ChartRangePreset } from '@evenstep/core';
import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactNode } from 'react';
import {
  AppText,
  Button,
  Caption,
  Card,
  CardHeader,
  Column,
  EmptyState,
  Row,
  SPACING,
} from '../../design/index.ts';
import { ChartRangeSelector } from '../charts/index.ts';
import { useProfile, useQuery } from '../session/index.ts';
import { useToday } from '../time/index.ts';
import { openWeightSheet } from './openWeightSheet.ts';
import { WeightChart } from './WeightChart.tsx';
import { WeightHeadline } from './WeightHeadline.tsx';
import { weightProgressQuery, weightSeriesQuery } from './weightQueries.ts';
import { WeightStatistics } from './WeightStatistics.tsx';

export function WeightProgressCard(): ReactNode {
  const today = useToday();
  const { unitSystem } = useProfile();
  const [preset, setPreset] = useState<ChartRangePreset>('all');
  const progress = useQuery(weightProgressQuery);
  const series = useQuery(weightSeriesQuery, preset, today);
  const { latest } = progress;
  const progressText = formatWeightProgress(progress, unitSystem);

  if (!latest) {
    return (
      <Card>
        <EmptyState
          Icon={Scale}
          title="No weights yet"
          message="Add one to start your chart."
          action={{ label: 'Add weight', onPress: openWeightSheet }}
        />
      </Card>
    );
  }

  return (
    <Card>
      <CardHeader
        title="Weight"
        Icon={Scale}
        trailing={<ChartRangeSelector value={preset} onChange={setPreset} />}
      />
      <Column gap="none">
        <Row wrap align="baseline" justify="space-between">
          <WeightHeadline variant="display" weightKg={latest.weightKg} unitSystem={unitSystem} />
          <Caption>{formatDayLabel(latest.date, today)}</Caption>
        </Row>
        {progressText ? <AppText color="mutedText">{progressText}</AppText> : null}
      </Column>
      {series.weights.length > 0 ? (
        <WeightChart series={series} />
      ) : (
        <AppText color="mutedText" align="center" style={{ paddingVertical: SPACING.xl }}>
          No weights in this period. Add one, or choose a longer period.
        </AppText>
      )}
      <WeightStatistics progress={progress} />
      <Row wrap>
        <Button grow label="Add weight" onPress={openWeightSheet} />
        <Button
          grow
          variant="outlined"
          label="History"
          accessibilityLabel="Weight history"
          onPress={() => router.navigate('/weight-history')}
        />
      </Row>
    </Card>
  );
}
