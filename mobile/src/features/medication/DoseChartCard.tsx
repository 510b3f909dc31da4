import type { ChartedTreatment, ChartRangePreset } from '@evenstep/core';
import { router } from 'expo-router';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState, type ReactNode } from 'react';
import { Button, Card, CardHeader, Row } from '../../design/index.ts';
import { ChartRangeSelector } from '../charts/index.ts';
import { DoseChart } from './DoseChart.tsx';

export function DoseChartCard({ treatment }: { treatment: ChartedTreatment }): ReactNode {
  const [preset, setPreset] = useState<ChartRangePreset>('all');
  return (
    <Card>
      <CardHeader
        title="Dose over time"
        Icon={TrendingUp}
        trailing={<ChartRangeSelector value={preset} onChange={setPreset} />}
      />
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
