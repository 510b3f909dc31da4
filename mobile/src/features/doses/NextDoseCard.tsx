import {
  formatDate,
  formatDose,
  formatRelativeDays,
  getLocalDate,
  INJECTION_SITE_LABELS,
  type LocalDate,
  type NextDose,
} from '@evenstep/core';
import Pill from 'lucide-react-native/icons/pill';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { AppText, Button, Caption, Card, CardHeader, Column } from '../../design/index.ts';
import { useTimeFormat, useToday } from '../time/index.ts';
import { DoseHeadline } from './DoseHeadline.tsx';
import { NewLevelBanner } from './NewLevelBanner.tsx';
import { openDoseSheet } from './openDoseSheet.ts';

function formatTitle({ state, date }: NextDose, today: LocalDate): string {
  if (date === null) return 'No dose scheduled';
  if (state === 'upcoming') return `Next dose ${formatRelativeDays(date, today)}`;
  return state === 'due' ? 'Dose due today' : `Dose was due ${formatRelativeDays(date, today)}`;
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
  const lastDoseText = lastLog
    ? `Last dose ${formatRelativeDays(getLocalDate(lastLog.takenAt, lastLog.utcOffsetMinutes), today)}`
    : 'Log your first dose here';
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
        <Caption>
          {suggestedSite && (
            <>
              Suggested site:{' '}
              <AppText variant="captionStrong">{INJECTION_SITE_LABELS[suggestedSite]}</AppText>
              {' · '}
            </>
          )}
          {lastDoseText}
        </Caption>
      </Column>
      <Column gap="none" style={{ marginBottom: -8 }}>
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
