import {
  createStepChart,
  describeStepChart,
  formatStepReadout,
  getStepChartRange,
  listStepReadoutDates,
  type ChartedTreatment,
  type ChartRangePreset,
} from '@evenstep/core';
import { useMemo, type ReactNode } from 'react';
import { Column } from '../../design/index.ts';
import { ChartFrame, useChartLayout } from '../charts/index.ts';
import { DoseChartLegend } from './DoseChartLegend.tsx';
import { StepChartLayers } from './StepChartLayers.tsx';

const CHART_HEIGHT = 184;

interface DoseChartProps {
  treatment: ChartedTreatment;
  preset: ChartRangePreset;
}

export function DoseChart({ treatment, preset }: DoseChartProps): ReactNode {
  const layout = useChartLayout({
    range: getStepChartRange(treatment, preset),
    height: CHART_HEIGHT,
  });
  const { chart, ...frameProps } = useMemo(
    () => ({
      chart: createStepChart({ ...treatment, ...layout }),
      description: describeStepChart(treatment, layout.range),
      readoutDates: listStepReadoutDates(treatment, layout.range),
    }),
    [treatment, layout],
  );

  return (
    <Column>
      <ChartFrame
        layout={layout}
        formatReadout={(date) => formatStepReadout(treatment, date)}
        {...frameProps}
      >
        <StepChartLayers chart={chart} layout={layout} />
      </ChartFrame>
      <DoseChartLegend chart={chart} />
    </Column>
  );
}
