import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { DARK_COLORS, LIGHT_COLORS } from './tokens.ts';

/** The mark of assets/icon.svg, inverted for the gradient header. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 1024 1024">
      <Rect width={1024} height={1024} rx={280} fill={LIGHT_COLORS.surface} />
      <Path
        d="M248 756h144q32 0 32-32V628q0-32 32-32h112q32 0 32-32v-96q0-32 32-32h144"
        fill="none"
        stroke={LIGHT_COLORS.primary}
        strokeWidth={92}
        strokeLinecap="round"
      />
      <Circle cx={688} cy={276} r={72} fill={DARK_COLORS.primary} />
    </Svg>
  );
}
