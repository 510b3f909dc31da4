import type { ReactNode } from 'react';
import { G, Line } from 'react-native-svg';
import { SPACING, useColors } from '../../design/index.ts';
import { ChartText } from './ChartText.tsx';
import type { ChartLayout } from './useChartLayout.ts';

export function TimeAxisLayer({ layout }: { layout: ChartLayout }): ReactNode {
  const { axis, plot, fontSize } = layout;
  const stroke = useColors().border;
  const tickBottom = plot.bottom + SPACING.xs;
  return (
    <>
      <Line x1={plot.left} x2={plot.right} y1={plot.bottom} y2={plot.bottom} stroke={stroke} />
      {axis.ticks.map(({ date, x, label, labelX }) => (
        <G key={date}>
          <Line x1={x} x2={x} y1={plot.bottom} y2={tickBottom} stroke={stroke} />
          <ChartText text={label} x={labelX} y={tickBottom + fontSize} fontSize={fontSize} />
        </G>
      ))}
    </>
  );
}
