import type { DoseMarkKind } from '@evenstep/core';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { useColors } from '../../design/index.ts';

const MARK_STYLES = {
  on_time: { fill: 'primary', stroke: 'primary', strokeWidth: 0 },
  late: { fill: 'warning', stroke: 'surface', strokeWidth: 0.5 },
  missed: { fill: 'surface', stroke: 'warning', strokeWidth: 1.5 },
  unscheduled: { fill: 'text', stroke: 'surface', strokeWidth: 0.5 },
} as const;

const LINE_STYLES = {
  tracked: { stroke: 'primary' },
  planned: { stroke: 'primary', strokeDasharray: '4 3' },
  untracked: { stroke: 'mutedText' },
} as const;

/** In drawing order, so that an exception covers the on-time marks around it. */
export const MARK_KINDS = Object.keys(MARK_STYLES) as DoseMarkKind[];

export function DoseMarks({ kind, path }: { kind: DoseMarkKind; path: string }): ReactNode {
  const colors = useColors();
  const { fill, stroke, strokeWidth } = MARK_STYLES[kind];
  if (!path) return null;
  return <Path d={path} fill={colors[fill]} stroke={colors[stroke]} strokeWidth={strokeWidth} />;
}

export function LevelLine({
  kind,
  path,
}: {
  kind: keyof typeof LINE_STYLES;
  path: string;
}): ReactNode {
  const colors = useColors();
  const style = LINE_STYLES[kind];
  if (!path) return null;
  return (
    <Path
      {...style}
      testID={`${kind} levels`}
      d={path}
      fill="none"
      stroke={colors[style.stroke]}
      strokeWidth={2}
      strokeLinejoin="round"
    />
  );
}
