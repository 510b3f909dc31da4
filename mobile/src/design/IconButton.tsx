import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { ColorName } from './tokens.ts';
import { Touchable } from './Touchable.tsx';
import { useColors } from './useColors.ts';

interface IconButtonProps {
  label: string;
  Icon: LucideIcon;
  onPress: () => unknown;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  Icon,
  onPress,
  color = 'text',
  isDisabled,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      label={label}
      onPress={() => void onPress()}
      disabled={isDisabled}
      style={{ alignItems: 'center' }}
    >
      <Icon size={24} color={colors[color]} />
    </Touchable>
  );
}
