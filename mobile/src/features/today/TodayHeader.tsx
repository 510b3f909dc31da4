import { formatDate } from '@evenstep/core';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Caption, Column, RADIUS, Row, SPACING, useColors } from '../../design/index.ts';
import { MenuButton } from '../navigation/index.ts';
import { useToday } from '../time/index.ts';

export function TodayHeader({ streak }: { streak: number }): ReactNode {
  const colors = useColors();
  return (
    <Column gap="none" style={styles.header}>
      <Caption color="onHeader">{formatDate(useToday(), 'longWeekday')}</Caption>
      <Row gap="xs">
        <Row grow wrap justify="space-between">
          <AppText role="heading" variant="display" color="onHeader">
            Today
          </AppText>
          <Row gap="xs" style={[styles.streak, { backgroundColor: colors.headerTile }]}>
            <Flame size={16} color={colors.onHeader} />
            <AppText variant="captionStrong" color="onHeader">
              {streak}-week streak
            </AppText>
          </Row>
        </Row>
        <MenuButton color="onHeader" />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginLeft: SPACING.xs, marginRight: -SPACING.sm, marginBottom: -SPACING.xs },
  streak: { paddingHorizontal: 10, paddingVertical: 7, borderRadius: RADIUS.pill },
});
