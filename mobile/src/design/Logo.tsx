import type { ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { DARK_COLORS, LIGHT_COLORS } from './tokens.ts';

/** The mark of assets/icon.svg, inverted for the gradient header. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 1024 1024">
      <Rect width={1024} height={1024} rx={280} fill={LIGHT_COLORS.surface} />
      <G strokeWidth={136} strokeLinecap="round">
        <Path d="M264 692h152M436 512h152" stroke={LIGHT_COLORS.primary} />
        <Path d="M608 332h152" stroke={DARK_COLORS.primary} />
      </G>
    </Svg>
  );
}
