import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { LIGHT_COLORS } from './tokens.ts';

/** The mark of assets/icon.svg, inverted for the gradient header. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 1024 1024">
      <Rect width={1024} height={1024} rx={280} fill={LIGHT_COLORS.surface} />
      <Path
        d="M232 736h176V576h184V416h200"
        fill="none"
        stroke={LIGHT_COLORS.primary}
        strokeWidth={88}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={700} cy={264} r={64} fill={LIGHT_COLORS.primary} />
    </Svg>
  );
}
