import { formatDayLabel } from '@evenstep/core';
import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, CardHeader, Row, SPACING, Statistic } from '../../design/index.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { useQuery } from '../session/index.ts';
import { useToday } from '../time/index.ts';
import { HealthConnectionCard } from './HealthConnectionCard.tsx';
import { healthAccessSetting } from './healthQueries.ts';
import { METRIC_FORMATS } from './metricFormats.ts';
import { MetricsGate, type MetricsProps } from './MetricsGate.tsx';

function LatestMetrics({ days }: MetricsProps): ReactNode {
  const today = useToday();
  return (
    <Row wrap align="flex-start" style={styles.grid}>
      {METRIC_FORMATS.map(({ metric, label, formatValue }) => {
        const day = days.findLast((candidate) => candidate[metric] !== null);
        const value = day?.[metric] ?? null;
        if (!day || value === null) return null;
        return (
          <View key={metric} style={styles.cell}>
            <Statistic
              value={formatValue(value)}
              label={day.date === today ? label : `${label} · ${formatDayLabel(day.date, today)}`}
            />
          </View>
        );
      })}
    </Row>
  );
}

export function HealthCard(): ReactNode {
  const { name } = useServices().healthStore;
  const access = useQuery(healthAccessSetting);
  if (access !== 'granted') return <HealthConnectionCard />;

  return (
    <Card>
      <CardHeader
        title={name}
        Icon={HeartPulse}
        trailing={
          <Button
            variant="text"
            label="Details"
            accessibilityLabel={`${name} details`}
            onPress={() => router.navigate('/health')}
          />
        }
      />
      <MetricsGate Metrics={LatestMetrics} />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: SPACING.md },
  cell: { flexBasis: '40%', flexGrow: 1 },
});
