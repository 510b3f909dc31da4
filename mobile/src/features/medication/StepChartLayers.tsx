import type { StepChart } from '@evenstep/core';
import type { ReactNode } from 'react';
import { Defs, Line, Path, Pattern, Rect } from 'react-native-svg';
import { useColors } from '../../design/index.ts';
import { ChartText, type ChartLayout } from '../charts/index.ts';
import { DoseMarks, LevelLine, MARK_KINDS } from './DoseChartShapes.tsx';

const HATCH_PATH = 'M-1,1L1,-1M0,6L6,0M5,7L7,5';

interface LayerProps {
  chart: StepChart;
  layout: ChartLayout;
}

function BackgroundLayer({ chart, layout: { plot } }: LayerProps): ReactNode {
  const colors = useColors();
  const ruleXs = new Set(chart.segments.slice(1).map(({ left }) => left));
  if (chart.todayLine) ruleXs.add(chart.todayLine.x);
  return (
    <>
      <Defs>
        <Pattern id="pause" width={6} height={6} patternUnits="userSpaceOnUse">
          <Path d={HATCH_PATH} stroke={colors.mutedText} strokeOpacity={0.45} />
        </Pattern>
      </Defs>
      {chart.areaPath ? <Path d={chart.areaPath} fill={colors.primary} fillOpacity={0.11} /> : null}
      {chart.pauses.map(({ left, right, top, bottom }) => (
        <Rect
          key={left}
          x={left}
          y={top}
          width={right - left}
          height={bottom - top}
          fill="url(#pause)"
        />
      ))}
      {[...ruleXs].map((x) => (
        <Line
          key={x}
          x1={x}
          x2={x}
          y1={chart.dividerTop}
          y2={plot.bottom}
          stroke={colors.mutedText}
          strokeOpacity={0.6}
        />
      ))}
    </>
  );
}

function LabelLayer({ chart, layout: { fontSize } }: LayerProps): ReactNode {
  return (
    <>
      {chart.segmentLabels.map((label) => (
        <ChartText key={label.x} {...label} fontSize={fontSize} font="bold" color="primary" />
      ))}
      {chart.annotations.map((label) => (
        <ChartText key={label.x} {...label} fontSize={fontSize} />
      ))}
      {chart.levelLabels.map(({ isPlanned, ...label }) => (
        <ChartText
          key={`${label.x},${label.y}`}
          {...label}
          fontSize={fontSize}
          font={isPlanned ? 'regular' : 'bold'}
          color={isPlanned ? 'mutedText' : 'text'}
        />
      ))}
    </>
  );
}

export function StepChartLayers(props: LayerProps): ReactNode {
  const { chart } = props;
  return (
    <>
      <BackgroundLayer {...props} />
      <LevelLine kind="untracked" path={chart.untrackedPath} />
      <LevelLine kind="tracked" path={chart.linePath} />
      <LevelLine kind="planned" path={chart.plannedPath} />
      {MARK_KINDS.map((kind) => (
        <DoseMarks key={kind} kind={kind} path={chart.markPaths[kind]} />
      ))}
      <LabelLayer {...props} />
    </>
  );
}
