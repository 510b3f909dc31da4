import {
  formatShortDate,
  MILESTONE_KINDS,
  MILESTONE_LABELS,
  type LocalDate,
  type MilestoneKind,
} from '@evenstep/core';
import Check from 'lucide-react-native/icons/check';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Caption,
  Card,
  CardHeader,
  Column,
  RADIUS,
  Row,
  useColors,
} from '../../design/index.ts';
import { useQuery } from '../session/index.ts';
import { useToday } from '../time/index.ts';
import { MILESTONE_ICONS } from './milestoneIcons.ts';
import { milestoneDatesQuery } from './milestoneQueries.ts';

function MilestoneRow({ kind, date }: { kind: MilestoneKind; date?: LocalDate | null }): ReactNode {
  const colors = useColors();
  const today = useToday();
  const Icon = MILESTONE_ICONS[kind];
  const { title, requirement } = MILESTONE_LABELS[kind];
  const detail = date ? `Reached ${formatShortDate(date, today)}` : requirement;
  return (
    <Row accessible aria-label={`${title}, ${date ? '' : 'Not yet, '}${detail}`}>
      <Column
        align="center"
        justify="center"
        style={[styles.badge, { backgroundColor: date ? colors.primary : colors.background }]}
      >
        <Icon size={16} color={date ? colors.onPrimary : colors.mutedText} />
      </Column>
      <Column grow gap="none">
        <AppText variant="bodyStrong" color={date ? 'text' : 'mutedText'}>
          {title}
        </AppText>
        <Caption>{detail}</Caption>
      </Column>
      {date ? <Check size={18} color={colors.primary} /> : null}
    </Row>
  );
}

export function MilestonesCard(): ReactNode {
  const dates = useQuery(milestoneDatesQuery);
  const reachedKinds = MILESTONE_KINDS.filter((kind) => dates[kind]);
  const remainingKinds = MILESTONE_KINDS.filter((kind) => !dates[kind]);
  return (
    <Card>
      <CardHeader
        title="Milestones"
        Icon={Trophy}
        trailing={<Caption>{`${reachedKinds.length} of ${MILESTONE_KINDS.length}`}</Caption>}
      />
      {[...reachedKinds, ...remainingKinds].map((kind) => (
        <MilestoneRow key={kind} kind={kind} date={dates[kind]} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ badge: { width: 32, height: 32, borderRadius: RADIUS.pill } });
