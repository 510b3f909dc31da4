import { formatDate, getLocalDate } from '../../dates/index.ts';
import { formatCount, formatNumber } from '../../numbers/index.ts';
import type { Symptom } from '../../records/index.ts';
import {
  DAYS_SINCE_DOSE_LABELS,
  getSeverityLabel,
  getSymptomLabel,
  type SymptomSummary,
} from '../../symptoms/index.ts';
import { selectMostSevere, type SymptomSection } from '../data/symptomSection.ts';
import { formatRecordTime } from '../formatValues.ts';
import { TEXT_STYLES } from '../layout/metrics.ts';
import { createTable, type Column, type Table } from '../layout/table.ts';
import { collapseWhitespace, truncateText } from '../layout/textMetrics.ts';

function createNumberColumn(
  title: string,
  relativeWidth: number,
  formatCell: (summary: SymptomSummary) => string,
): Column<SymptomSummary> {
  return { title, relativeWidth, isCentered: true, formatCell };
}

const COUNT_COLUMN = createNumberColumn('Entries', 46, ({ entryCount }) =>
  formatNumber(entryCount),
);

const SEVERITY_COLUMNS = [
  createNumberColumn('Mean', 38, ({ meanSeverity }) => formatNumber(meanSeverity, 1)),
  createNumberColumn('Worst', 40, ({ worstSeverity }) => String(worstSeverity)),
].map((column) => ({ ...column, groupTitle: 'Severity 1–5' }));

const DOSE_TIMING_COLUMNS = DAYS_SINCE_DOSE_LABELS.map((label, index) => ({
  ...createNumberColumn(label, label.length > 1 ? 21 : 18, ({ byDaysSinceDose }) =>
    String(byDaysSinceDose[index]?.entryCount || '·'),
  ),
  groupTitle: 'Days after the dose',
}));

/** With `rowLimit`, returns the summary for page 1: the most severe symptoms, one line each. */
export function createSymptomSummaryTable(
  { summaries, hasDoseTiming }: SymptomSection,
  width: number,
  rowLimit?: number,
): Table {
  const items = selectMostSevere(summaries, rowLimit ?? summaries.length);
  const labelColumn: Column<SymptomSummary> = {
    title: 'Symptom',
    relativeWidth: 116,
    formatCell: ({ label }, textWidth) =>
      truncateText(label, rowLimit === undefined ? Infinity : textWidth, TEXT_STYLES.body),
  };
  // A column widens for a three-digit count, which would otherwise wrap.
  const timingColumns = DOSE_TIMING_COLUMNS.map((column) =>
    items.some((item) => column.formatCell(item, Infinity).length > 2)
      ? { ...column, relativeWidth: 30 }
      : column,
  );
  return createTable(
    {
      title: 'Symptoms in this period',
      caption:
        items.length < summaries.length
          ? `Worst ${items.length} of ${summaries.length}, all on later pages`
          : undefined,
      items,
      columns: [
        labelColumn,
        COUNT_COLUMN,
        ...SEVERITY_COLUMNS,
        ...(hasDoseTiming ? timingColumns : []),
      ],
    },
    width,
  );
}

export function createSymptomLogTable(
  { entries }: SymptomSection,
  width: number,
  uses24HourClock: boolean,
): Table {
  const columns: Column<Symptom>[] = [
    {
      title: 'Date',
      relativeWidth: 19,
      formatCell: ({ occurredAt, utcOffsetMinutes }) =>
        formatDate(getLocalDate(occurredAt, utcOffsetMinutes), 'shortWeekdayYear'),
    },
    {
      title: 'Time',
      relativeWidth: 12,
      formatCell: ({ occurredAt, utcOffsetMinutes }) =>
        formatRecordTime(occurredAt, utcOffsetMinutes, uses24HourClock),
    },
    {
      title: 'Symptom',
      relativeWidth: 35,
      isBold: true,
      formatCell: (symptom) => collapseWhitespace(getSymptomLabel(symptom)),
    },
    {
      title: 'Severity',
      relativeWidth: 34,
      formatCell: ({ severity }) => `${severity} of 5, ${getSeverityLabel(severity).toLowerCase()}`,
    },
  ];
  const caption = formatCount(entries.length, 'entry', 'entries');
  return createTable(
    { title: 'Symptom history', caption, items: entries, columns, getNote: ({ note }) => note },
    width,
  );
}
