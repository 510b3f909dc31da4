import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Column } from './Flex.tsx';
import { useColors } from './useColors.ts';

export function IconTile({ Icon, size = 32 }: { Icon: LucideIcon; size?: number }): ReactNode {
  const colors = useColors();
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: size / 3,
        backgroundColor: colors.softPrimary,
      }}
    >
      <Icon size={size * 0.56} color={colors.primary} />
    </Column>
  );
}
