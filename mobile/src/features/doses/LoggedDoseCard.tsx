import {
  formatCount,
  formatDate,
  formatDose,
  getLocalTime,
  INJECTION_SITE_LABELS,
  type DoseLog,
  type NextDose,
} from '@evenstep/core';
import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  Caption,
  Card,
  CardHeader,
  Column,
  RADIUS,
  Row,
  SPACING,
  useColors,
} from '../../design/index.ts';
import { useQuery } from '../session/index.ts';
import { useTimeFormat } from '../time/index.ts';
import { DoseHeadline } from './DoseHeadline.tsx';
import { doseCountQuery } from './doseQueries.ts';
import { NewLevelBanner } from './NewLevelBanner.tsx';
import { openDoseSheet } from './openDoseSheet.ts';

interface LoggedDoseCardProps {
  log: DoseLog;
  nextDose: NextDose;
  onUndo: () => unknown;
}

/** The next date takes the position of "Log dose", so that a second tap there changes nothing. */
export function LoggedDoseCard({ log, nextDose, onUndo }: LoggedDoseCardProps): ReactNode {
  const colors = useColors();
  const { formatClockTime } = useTimeFormat();
  const { name } = nextDose.lastMedication;
  const doseCount = useQuery(doseCountQuery, log.medicationId, log.amountMg);
  const countText = `${formatCount(doseCount, 'dose')} at ${formatDose(log.amountMg)} so far`;

  return (
    <Card>
      <CardHeader
        title="Dose logged"
        Icon={Check}
        trailing={
          <Caption>{formatClockTime(getLocalTime(log.takenAt, log.utcOffsetMinutes))}</Caption>
        }
      />
      <Column gap="xs">
        <DoseHeadline
          amountMg={log.amountMg}
          detail={log.site ? INJECTION_SITE_LABELS[log.site] : name}
        />
        <Caption>{log.site ? `${name} · ${countText}` : countText}</Caption>
      </Column>
      <Column gap="none" style={styles.actions}>
        <Row justify="center" style={[styles.nextDate, { backgroundColor: colors.background }]}>
          <Calendar size={18} color={colors.primary} />
          <AppText>
            Next dose:{' '}
            <AppText variant="bodyStrong">
              {nextDose.date ? formatDate(nextDose.date, 'shortWeekday') : 'none scheduled'}
            </AppText>
          </AppText>
        </Row>
        <Row wrap justify="space-around">
          <Button variant="text" label="Undo" onPress={onUndo} />
          <Button
            variant="text"
            label="Edit"
            accessibilityLabel="Edit dose"
            onPress={() => openDoseSheet({ id: log.id })}
          />
          <Button
            variant="text"
            label="Log a side effect"
            onPress={() => router.navigate('/log/symptom')}
          />
        </Row>
      </Column>
      <NewLevelBanner nextDose={nextDose} />
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { marginBottom: -SPACING.sm },
  nextDate: { minHeight: 50, padding: SPACING.sm, borderRadius: RADIUS.banner },
});
