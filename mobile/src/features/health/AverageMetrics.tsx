import {
  calculateHealthAverages,
  formatCount,
  HRV_METHOD_LABELS,
  type DailyAverage,
  type HrvMethod,
} from '@evenstep/core';
import type { ReactNode } from 'react';
import { AppText, DividedList, ListRow } from '../../design/index.ts';
import { METRIC_FORMATS } from './metricFormats.ts';
import type { MetricsProps } from './MetricsGate.tsx';

function formatCoverage({
  dayCount,
  method,
}: DailyAverage & { method?: HrvMethod | null }): string {
  const dayText = formatCount(dayCount, 'day');
  return method ? `${dayText} · ${HRV_METHOD_LABELS[method]}` : dayText;
}

export function AverageMetrics({ days }: MetricsProps): ReactNode {
  const averages = calculateHealthAverages(days);
  return (
    <DividedList>
      {METRIC_FORMATS.flatMap(({ metric, label, Icon, formatValue }) =>
        (metric === 'hrvMs' ? averages.hrvMs : [averages[metric]])
          .filter((average) => average !== null)
          .map((average, index) => (
            <ListRow
              key={`${metric}:${index}`}
              Icon={Icon}
              title={label}
              subtitle={formatCoverage(average)}
              trailing={<AppText variant="heading">{formatValue(average.mean)}</AppText>}
            />
          )),
      )}
    </DividedList>
  );
}
