import {
  addDays,
  createLevelCurve,
  formatDayLabel,
  formatEstimatedAmount,
  type EstimatedLevel,
  type LocalDate,
} from '@evenstep/core';
import type { ReactNode } from 'react';
import { Circle, G, Line, Path } from 'react-native-svg';
import { SPACING, useColors } from '../../design/index.ts';
import { ChartFrame, ChartText, useChartLayout } from '../charts/index.ts';

const CHART_SIZE = { height: 132, leftInset: SPACING.xl };

interface EstimatedLevelChartProps {
  estimate: EstimatedLevel;
  today: LocalDate;
}

export function EstimatedLevelChart({
  estimate: { samples },
  today,
}: EstimatedLevelChartProps): ReactNode {
  const colors = useColors();
  const amountsByDate = new Map(
    samples
      .filter(({ dayOffset }) => Number.isInteger(dayOffset))
      .map(({ dayOffset, amountMg }) => [addDays(today, dayOffset), amountMg]),
  );
  const dates = [...amountsByDate.keys()];
  const startDate = dates[0] ?? today;
  const layout = useChartLayout({ range: { startDate, endDate: today }, ...CHART_SIZE });
  const { plot, fontSize } = layout;
  const curve = createLevelCurve({ samples, ...layout });
  const formatReadout = (date: LocalDate): string =>
    `${formatDayLabel(date, today)} · ${formatEstimatedAmount(amountsByDate.get(date) ?? 0)}`;

  return (
    <ChartFrame
      layout={layout}
      description={`Estimated level over time. ${formatReadout(startDate)}. ${formatReadout(today)}.`}
      readoutDates={dates}
      formatReadout={formatReadout}
    >
      {curve.gridLines.map(({ text, y }) => (
        <G key={text}>
          <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={colors.border} />
          <ChartText
            text={text}
            x={plot.left - SPACING.xs}
            y={y + fontSize / 3}
            fontSize={fontSize}
            anchor="end"
          />
        </G>
      ))}
      <Path d={curve.areaPath} fill={colors.primary} fillOpacity={0.11} />
      <Path
        d={curve.linePath}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={plot.right} cy={curve.endY} r={4} fill={colors.primary} />
    </ChartFrame>
  );
}
