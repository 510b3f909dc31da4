import {
  createWeightPlot,
  describeWeightSeries,
  formatShortDate,
  formatWeight,
  type LocalDate,
  type WeightSeries,
} from '@evenstep/core';
import { useMemo, type ReactNode } from 'react';
import { Circle, G, Line, Path } from 'react-native-svg';
import { useColors } from '../../design/index.ts';
import { ChartFrame, ChartText, useChartLayout } from '../charts/index.ts';
import { useProfile } from '../session/index.ts';
import { useToday } from '../time/index.ts';

const CHART_HEIGHT = 190;
const VALUE_AXIS_WIDTH = 32;

export function WeightChart({ series }: { series: WeightSeries }): ReactNode {
  const colors = useColors();
  const today = useToday();
  const profile = useProfile();
  const { unitSystem } = profile;
  const layout = useChartLayout({
    range: series.range,
    height: CHART_HEIGHT,
    leftInset: VALUE_AXIS_WIDTH,
  });
  const { plot, fontSize } = layout;
  const { linePath, gapPath, areaPath, dots, valueTicks, goalY, goalLabel } = useMemo(
    () => createWeightPlot({ series, profile, fontSize, plot: { ...plot, top: fontSize / 2 } }),
    [series, profile, plot, fontSize],
  );
  const lineProps = {
    fill: 'none',
    stroke: colors.primary,
    strokeWidth: 2,
    strokeLinecap: 'round',
  } as const;

  function formatReadout(date: LocalDate): string {
    const weight = series.weights.find((candidate) => candidate.date === date);
    return weight
      ? `${formatShortDate(date, today)}: ${formatWeight(weight.weightKg, unitSystem)}`
      : '';
  }

  return (
    <ChartFrame
      layout={layout}
      description={describeWeightSeries(series, profile, today)}
      readoutDates={series.weights.map(({ date }) => date)}
      formatReadout={formatReadout}
    >
      <Path d={areaPath} fill={colors.softPrimary} fillOpacity={0.55} />
      {valueTicks.map(({ label, y }) => (
        <G key={label}>
          <Line
            x1={plot.left}
            x2={plot.right}
            y1={y}
            y2={y}
            stroke={colors.border}
            strokeWidth={0.75}
          />
          <ChartText text={label} x={0} y={y + fontSize / 3} anchor="start" fontSize={fontSize} />
        </G>
      ))}
      {goalY !== null && (
        <Line
          x1={plot.left}
          x2={plot.right}
          y1={goalY}
          y2={goalY}
          stroke={colors.mutedText}
          strokeDasharray="5 4"
        />
      )}
      {goalLabel && <ChartText {...goalLabel} font="semibold" fontSize={fontSize} />}
      <Path d={gapPath} strokeDasharray="0.1 5" {...lineProps} />
      <Path d={linePath} strokeLinejoin="round" {...lineProps} />
      {dots.map(({ day, x, y }, index) => (
        <Circle
          key={day}
          cx={x}
          cy={y}
          r={index === dots.length - 1 ? 4.5 : 2.5}
          fill={colors.primary}
        />
      ))}
    </ChartFrame>
  );
}
