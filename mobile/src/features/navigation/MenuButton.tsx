import { router } from 'expo-router';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactNode } from 'react';
import { IconButton, type ColorName } from '../../design/index.ts';

export function MenuButton({ color }: { color?: ColorName }): ReactNode {
  return (
    <IconButton label="Menu" Icon={Menu} color={color} onPress={() => router.navigate('/menu')} />
  );
}
