import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING, type SpacingName } from './tokens.ts';

interface FlexProps extends ViewProps {
  gap?: SpacingName | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Fills the free space along the parent's main axis. */
  grow?: boolean;
}

export function Column({
  gap = 'sm',
  align,
  justify,
  grow,
  style,
  ...viewProps
}: FlexProps): ReactNode {
  const flexStyle = {
    gap: gap === 'none' ? 0 : SPACING[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[flexStyle, grow && { flex: 1 }, style]} {...viewProps} />;
}

export function Row({ wrap, style, ...flexProps }: FlexProps & { wrap?: boolean }): ReactNode {
  return (
    <Column
      align="center"
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...flexProps}
    />
  );
}
