import type { ChartLabel } from '@evenstep/core';
import type { ReactNode } from 'react';
import { Text } from 'react-native-svg';
import { FONTS, useColors, type ColorName } from '../../design/index.ts';

interface ChartTextProps extends ChartLabel {
  fontSize: number;
  color?: ColorName;
  font?: keyof typeof FONTS;
  anchor?: 'start' | 'middle' | 'end';
}

export function ChartText({
  text,
  x,
  y,
  fontSize,
  color = 'mutedText',
  font = 'regular',
  anchor = 'middle',
}: ChartTextProps): ReactNode {
  const fill = useColors()[color];
  return (
    <Text x={x} y={y} fill={fill} fontSize={fontSize} fontFamily={FONTS[font]} textAnchor={anchor}>
      {text}
    </Text>
  );
}
