import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { TEXT_STYLES, type ColorName } from './tokens.ts';
import { useColors } from './useColors.ts';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}

/** Secondary text: small and muted. */
export function Caption(props: AppTextProps): ReactNode {
  return <AppText variant="caption" color="mutedText" {...props} />;
}
