import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { AppText } from './AppText.tsx';
import { Button } from './Button.tsx';
import { Column } from './Flex.tsx';
import { IconTile } from './IconTile.tsx';
import { SPACING } from './tokens.ts';

interface EmptyStateProps {
  Icon: LucideIcon;
  title: string;
  message: string;
  action?: { label: string; onPress: () => unknown };
}

export function EmptyState({ Icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Column align="center" gap="md" style={{ padding: SPACING.md }}>
      <IconTile Icon={Icon} size={56} />
      <Column gap="xs">
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="mutedText" align="center">
          {message}
        </AppText>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}
