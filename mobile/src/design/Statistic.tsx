import type { ReactNode } from 'react';
import { AppText, Caption } from './AppText.tsx';
import { Column } from './Flex.tsx';

interface StatisticProps {
  value: string;
  label: string;
  variant?: 'title' | 'heading' | 'bodyStrong';
}

/** A figure above its label. Several share a wrapping `Row`. */
export function Statistic({ value, label, variant = 'heading' }: StatisticProps): ReactNode {
  return (
    <Column accessible gap="none" style={{ flexGrow: 1, maxWidth: '100%' }}>
      <AppText variant={variant}>{value}</AppText>
      <Caption>{label}</Caption>
    </Column>
  );
}
