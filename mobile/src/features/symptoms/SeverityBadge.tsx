import { isSevere } from '@evenstep/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Column, RADIUS, useColors } from '../../design/index.ts';

export function SeverityBadge({ severity }: { severity: number }): ReactNode {
  const colors = useColors();
  const backgroundColor = isSevere(severity) ? colors.warning : colors.softPrimary;
  return (
    <Column aria-hidden align="center" justify="center" style={[styles.badge, { backgroundColor }]}>
      <AppText variant="captionStrong" color={isSevere(severity) ? 'onPrimary' : 'primary'}>
        {severity}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 24, minHeight: 24, borderRadius: RADIUS.pill },
});
