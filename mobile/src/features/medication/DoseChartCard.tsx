import type { ChartedTreatment, ChartRangePreset } from '@evenstep/core';
import { router } from 'expo-router';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button, Card, CardHeader, Row } from '../../design/index.ts';
import { ChartRangeSelector } from '../charts/index.ts';
import { DoseChart } from './DoseChart.tsx';

const MIN_FULL_TITLE_WIDTH = 370;
const MAX_INLINE_FONT_SCALE = 1.3;

export function DoseChartCard({ treatment }: { treatment: ChartedTreatment }): ReactNode {
  const [preset, setPreset] = useState<ChartRangePreset>('all');
  const { width, fontScale } = useWindowDimensions();
  const isInline = fontScale <= MAX_INLINE_FONT_SCALE;
  const selector = <ChartRangeSelector value={preset} onChange={setPreset} />;
  return (
    <Card>
      <CardHeader
        title={isInline && width < MIN_FULL_TITLE_WIDTH ? 'Dose' : 'Dose over time'}
        Icon={TrendingUp}
        trailing={isInline && selector}
      />
      {!isInline && selector}
      <DoseChart treatment={treatment} preset={preset} />
      <Row wrap>
        <Button grow label="Change dose" onPress={() => router.navigate('/treatment/dose')} />
        <Button
          grow
          variant="outlined"
          label="Pause or switch"
          onPress={() => router.navigate('/treatment')}
        />
      </Row>
    </Card>
  );
}
