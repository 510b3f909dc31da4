import { formatDate } from '../../dates/index.ts';
import type { DoseHistoryEntry } from '../../doseLogging/index.ts';
import { DOSE_STATUS_LABELS, INJECTION_SITE_LABELS } from '../../doses/index.ts';
import { formatDose } from '../../numbers/index.ts';
import type { DoseLog } from '../../records/index.ts';
import type { DoseSection } from '../data/doseSection.ts';
import { formatMedicationName, formatRecordTime, NO_VALUE } from '../formatValues.ts';
import { createTable, type Column, type Table } from '../layout/table.ts';

const STATUS_LABELS: Record<DoseHistoryEntry['status'], string> = {
  ...DOSE_STATUS_LABELS,
  unscheduled: 'Unscheduled',
  untracked: 'Before tracking began',
};

function createLogColumn(
  title: string,
  relativeWidth: number,
  formatLog: (log: DoseLog) => string | null,
): Column<DoseHistoryEntry> {
  return { title, relativeWidth, formatCell: ({ log }) => (log && formatLog(log)) ?? NO_VALUE };
}

export function createDoseHistoryTable(
  doses: DoseSection,
  width: number,
  uses24HourClock: boolean,
): Table {
  const siteColumn = createLogColumn('Site', 13, ({ site }) => site && INJECTION_SITE_LABELS[site]);
  const columns: Column<DoseHistoryEntry>[] = [
    {
      title: 'Date',
      relativeWidth: 19,
      formatCell: ({ date }) => formatDate(date, 'shortWeekdayYear'),
    },
    createLogColumn('Time', 12, (log) =>
      formatRecordTime(log.takenAt, log.utcOffsetMinutes, uses24HourClock),
    ),
    createLogColumn('Medication', 24, (log) => formatMedicationName(doses, log.medicationId)),
    { ...createLogColumn('Dose', 11, (log) => formatDose(log.amountMg)), isBold: true },
    ...(doses.history.some(({ log }) => log?.site) ? [siteColumn] : []),
    { title: 'Status', relativeWidth: 21, formatCell: ({ status }) => STATUS_LABELS[status] },
  ];
  const caption = 'On time: within 2 days of the scheduled date';
  return createTable(
    {
      title: 'Dose history',
      caption,
      items: doses.history,
      columns,
      getNote: ({ log }) => log?.note,
    },
    width,
  );
}
