import {
  formatShortDate,
  PAUSE_REASON_LABELS,
  type DosePause,
  type NextDose,
} from '@evenstep/core';
import { router } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { AppText, Button, Caption, Card, CardHeader, Column, SPACING } from '../../design/index.ts';
import { useToday } from '../time/index.ts';
import { openDoseSheet } from './openDoseSheet.ts';

export function PausedDoseCard({
  pause,
  nextDose,
}: {
  pause: DosePause;
  nextDose: NextDose;
}): ReactNode {
  const today = useToday();
  return (
    <Card>
      <CardHeader
        title="Paused"
        Icon={Pause}
        trailing={<Caption>Since {formatShortDate(pause.startDate, today)}</Caption>}
      />
      <Column gap="xs">
        <AppText variant="title">{nextDose.current.medication.name}</AppText>
        <Caption>
          Reason: {PAUSE_REASON_LABELS[pause.reason].toLowerCase()}.{' '}
          {nextDose.date
            ? `Your next dose is on ${formatShortDate(nextDose.date, today)}.`
            : 'No doses are due, and your streak is kept.'}
        </Caption>
      </Column>
      <Column gap="none" style={{ marginBottom: -SPACING.sm }}>
        {pause.endDate === null && (
          <Button
            variant="outlined"
            label="Resume"
            onPress={() => router.navigate('/treatment/resume')}
          />
        )}
        <Button variant="text" label="Log a dose anyway" onPress={openDoseSheet} />
      </Column>
    </Card>
  );
}
