import {
  DOSE_STATUS_LABELS,
  formatDayLabel,
  formatDose,
  INJECTION_SITE_LABELS,
  type DoseHistoryEntry,
  type Medication,
} from '@evenstep/core';
import type { ReactNode } from 'react';
import { ListRow } from '../../design/index.ts';
import { useTimeFormat, useToday } from '../time/index.ts';
import { openDoseSheet } from './openDoseSheet.ts';

const STATUS_LABELS: Partial<Record<DoseHistoryEntry['status'], string>> = {
  late: DOSE_STATUS_LABELS.late,
  unscheduled: 'Unscheduled',
};

export function DoseHistoryRow({
  entry: { date, status, log },
  medications,
}: {
  entry: DoseHistoryEntry;
  medications: Medication[];
}): ReactNode {
  const today = useToday();
  const { formatDayAndTime } = useTimeFormat();
  if (!log)
    return (
      <ListRow
        title={DOSE_STATUS_LABELS.missed}
        subtitle={formatDayLabel(date, today)}
        value="Add"
        onPress={() => openDoseSheet({ date })}
      />
    );

  const medicationName = medications.find(({ id }) => id === log.medicationId)?.name;
  const details = [
    formatDayAndTime(log.takenAt, log.utcOffsetMinutes),
    log.site && INJECTION_SITE_LABELS[log.site],
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <ListRow
      title={[formatDose(log.amountMg), medicationName].filter(Boolean).join(' ')}
      subtitle={log.note ? `${details}\n${log.note}` : details}
      value={STATUS_LABELS[status]}
      onPress={() => openDoseSheet({ id: log.id })}
    />
  );
}

export function getEntryKey({ log, date }: DoseHistoryEntry): string {
  return log?.id ?? date;
}
