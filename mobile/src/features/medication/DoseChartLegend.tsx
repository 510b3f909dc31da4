import { createMarkPath, DOSE_MARK_LABELS, type StepChart } from '@evenstep/core';
import type { PropsWithChildren, ReactNode } from 'react';
import Svg from 'react-native-svg';
import { Caption, Row, SPACING } from '../../design/index.ts';
import { DoseMarks, LevelLine, MARK_KINDS } from './DoseChartShapes.tsx';

const SYMBOL_SIZE = 11;
const CENTER = SYMBOL_SIZE / 2;
const LINE_PATH = `M0,${CENTER}H${SYMBOL_SIZE}`;

function LegendItem({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <Row gap="xs" style={{ marginRight: SPACING.sm }}>
      <Svg width={SYMBOL_SIZE} height={SYMBOL_SIZE}>
        {children}
      </Svg>
      <Caption>{label}</Caption>
    </Row>
  );
}

/** Lists only what the chart shows. Screen readers get the chart's text equivalent instead. */
export function DoseChartLegend({ chart }: { chart: StepChart }): ReactNode {
  return (
    <Row wrap aria-hidden gap="none">
      {MARK_KINDS.filter((kind) => chart.markPaths[kind]).map((kind) => (
        <LegendItem key={kind} label={DOSE_MARK_LABELS[kind]}>
          <DoseMarks
            kind={kind}
            path={createMarkPath({ kind, x: CENTER, y: CENTER, radius: 3.5 })}
          />
        </LegendItem>
      ))}
      {chart.untrackedPath ? (
        <LegendItem label="Not tracked">
          <LevelLine kind="untracked" path={LINE_PATH} />
        </LegendItem>
      ) : null}
      {chart.plannedPath ? (
        <LegendItem label="Planned">
          <LevelLine kind="planned" path={LINE_PATH} />
        </LegendItem>
      ) : null}
    </Row>
  );
}
