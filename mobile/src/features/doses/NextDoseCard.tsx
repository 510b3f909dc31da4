import {
  formatDate,
  formatDose,
  formatRelativeDays,
  getLocalDate,
  getLocalTime,
  INJECTION_SITE_LABELS,
  type DoseLog,
  type LocalDate,
  type NextDose,
} from '@evenstep/core';
import Pill from 'lucide-react-native/icons/pill';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import {
  AppText,
  Button,
  Caption,
  Card,
  CardHeader,
  Column,
  Row,
  SPACING,
} from '../../design/index.ts';
import { useTimeFormat, useToday } from '../time/index.ts';
import { DoseHeadline } from './DoseHeadline.tsx';
import { NewLevelBanner } from './NewLevelBanner.tsx';
import { openDoseSheet } from './openDoseSheet.ts';

function formatTitle({ state, date }: NextDose, today: LocalDate): string {
  if (date === null) return 'No dose scheduled';
  if (state === 'upcoming') return `Next dose ${formatRelativeDays(date, today)}`;
  return state === 'due' ? 'Dose due today' : `Dose was due ${formatRelativeDays(date, today)}`;
}

function LastDoseCaption({ log }: { log: DoseLog | null }): ReactNode {
  const today = useToday();
  const { formatClockTime } = useTimeFormat();
  if (!log) return <Caption>Log your first dose here</Caption>;

  const date = getLocalDate(log.takenAt, log.utcOffsetMinutes);
  if (date < today) return <Caption>Last dose {formatRelativeDays(date, today)}</Caption>;

  const time = formatClockTime(getLocalTime(log.takenAt, log.utcOffsetMinutes));
  return (
    <Caption>
      Last dose {formatRelativeDays(date, today)} at {time}
      {date === today && ', counted for yesterday'}
    </Caption>
  );
}

export function NextDoseCard({
  nextDose,
  onLogDose,
}: {
  nextDose: NextDose;
  onLogDose: () => unknown;
}): ReactNode {
  const today = useToday();
  const { formatClockTime } = useTimeFormat();
  const { state, date, current, next, suggestedSite, lastLog } = nextDose;
  const isInjection = current.medication.form === 'injection';
  const dueText =
    state === 'due'
      ? formatClockTime(current.medication.reminderTime)
      : date && formatDate(date, 'shortWeekday');
  // A tap today saves today's level, so the button names it when the next dose is at another one.
  const logLabel =
    current.level.id === next.level.id
      ? 'Log dose'
      : `Log ${current.medication.name} ${formatDose(current.level.amountMg)} today`;

  return (
    <Card>
      <CardHeader
        title={formatTitle(nextDose, today)}
        Icon={isInjection ? Syringe : Pill}
        trailing={
          <Caption color={state === 'overdue' ? 'warning' : 'mutedText'}>{dueText}</Caption>
        }
      />
      <Column gap="xs">
        <DoseHeadline amountMg={next.level.amountMg} detail={next.medication.name} />
        <Row wrap justify="space-between" style={{ rowGap: 0 }}>
          {suggestedSite && (
            <Caption>
              Suggested site:{' '}
              <AppText variant="captionStrong">{INJECTION_SITE_LABELS[suggestedSite]}</AppText>
            </Caption>
          )}
          <LastDoseCaption log={lastLog} />
        </Row>
      </Column>
      <Column gap="none" style={{ marginBottom: -SPACING.sm }}>
        <Button
          label={logLabel}
          variant={state === 'upcoming' ? 'outlined' : 'filled'}
          onPress={onLogDose}
        />
        <Button
          variant="text"
          label={isInjection ? 'Change dose, site or time' : 'Change dose or time'}
          onPress={openDoseSheet}
        />
      </Column>
      <NewLevelBanner nextDose={nextDose} />
    </Card>
  );
}
