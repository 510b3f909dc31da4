import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { ListRow } from './ListRow.tsx';
import { useColors } from './useColors.ts';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          accessible
          aria-label={title}
          value={value}
          onValueChange={(nextValue) => void onChange(nextValue)}
          thumbColor={colors.onHeader}
          trackColor={{ true: colors.primary, false: colors.mutedText }}
        />
      }
    />
  );
}
