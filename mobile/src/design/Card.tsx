import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { AppText } from './AppText.tsx';
import { Row } from './Flex.tsx';
import { IconTile } from './IconTile.tsx';
import { RADIUS, SPACING } from './tokens.ts';
import { useColors } from './useColors.ts';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const colors = useColors();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...viewProps} />;
}

interface CardHeaderProps {
  title: string;
  Icon: LucideIcon;
  /** A short value or one action, at the end of the row. */
  trailing?: ReactNode;
}

export function CardHeader({ title, Icon, trailing }: CardHeaderProps): ReactNode {
  return (
    <Row>
      <IconTile Icon={Icon} />
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.card,
    padding: SPACING.md,
    gap: SPACING.sm + SPACING.xs,
    boxShadow: '0 4px 16px rgba(14, 31, 36, 0.06)',
  },
  title: { flex: 1 },
  // A 44 pt action does not make the header taller than its 32 pt icon.
  trailing: { marginVertical: -6 },
});
