import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText.tsx';
import { Button } from './Button.tsx';
import { Column, Row } from './Flex.tsx';
import { RADIUS, SPACING } from './tokens.ts';
import { useAnnouncement } from './useAnnouncement.ts';
import { useColors } from './useColors.ts';

const TONES = {
  info: { Icon: Info, iconColor: 'primary', backgroundColor: 'softPrimary' },
  warning: { Icon: TriangleAlert, iconColor: 'warning', backgroundColor: 'softWarning' },
  danger: { Icon: CircleAlert, iconColor: 'danger', backgroundColor: 'softDanger' },
} as const;

interface BannerProps {
  tone: keyof typeof TONES;
  /** Nothing is rendered without a message. */
  message: string | null | undefined;
  action?: { label: string; onPress: () => unknown };
}

export function Banner({ tone, message, action }: BannerProps): ReactNode {
  const colors = useColors();
  const { Icon, iconColor, backgroundColor } = TONES[tone];
  useAnnouncement(tone === 'info' ? null : message);
  if (!message) return null;

  return (
    <Row
      align="flex-start"
      style={[
        styles.banner,
        { backgroundColor: colors[backgroundColor] },
        action && styles.withAction,
      ]}
    >
      <Icon size={20} color={colors[iconColor]} />
      <Column grow gap="none" align="flex-start">
        <AppText role={tone === 'info' ? undefined : 'alert'} style={styles.message}>
          {message}
        </AppText>
        {action && <Button variant="text" {...action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.sm + SPACING.xs, borderRadius: RADIUS.banner },
  withAction: { paddingBottom: 0 },
  message: { fontSize: 14, lineHeight: 20 },
});
