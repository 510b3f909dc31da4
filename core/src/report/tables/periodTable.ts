import { getPeriodReasonLabel, type DosePeriod } from '../../escalation/index.ts';
import { formatCount, formatDose, roundNumber } from '../../numbers/index.ts';
import type { UnitSystem } from '../../records/index.ts';
import { formatWeightChange, formatWeightRate } from '../../weight/index.ts';
import type { Report } from '../data/buildReport.ts';
import { hasMedicationSwitch, type DoseSection } from '../data/doseSection.ts';
import {
  formatFullDate,
  formatMedicationName,
  formatWithKilograms,
  NO_VALUE,
} from '../formatValues.ts';
import { TEXT_STYLES } from '../layout/metrics.ts';
import { createTable, type Column, type Table } from '../layout/table.ts';
import { truncateText } from '../layout/textMetrics.ts';
import { formatReportDates } from '../reportRange.ts';

const SYMPTOM_COLUMN: Column<DosePeriod> = {
  title: 'Symptom days',
  relativeWidth: 96,
  formatCell: ({ symptomDayCount, countedDayCount, worstSeverity }) =>
    `${symptomDayCount} of ${countedDayCount}${worstSeverity ? `, worst ${worstSeverity}` : ''}`,
};

function formatDates({ status, startDate, endDate }: DosePeriod): string {
  return status === 'past' && endDate
    ? formatReportDates({ startDate, endDate })
    : `Since ${formatFullDate(startDate)}`;
}

function formatWeeks({ weekCount, pausedDayCount }: DosePeriod): string {
  const weeks = weekCount === 0 ? 'Under 1' : String(weekCount);
  return pausedDayCount > 0 ? `${weeks} (${roundNumber(pausedDayCount / 7, 1)} paused)` : weeks;
}

function formatLoggedDoses({ isTracked, loggedCount, dueCount }: DosePeriod): string {
  return isTracked ? `${loggedCount} of ${dueCount}` : 'Not tracked';
}

function listWeightColumns(unitSystem: UnitSystem): Column<DosePeriod>[] {
  return [
    {
      title: 'Weight change',
      relativeWidth: 112,
      formatCell: ({ weightChange }) => {
        if (!weightChange) return 'Too few weigh-ins';
        const change = formatWithKilograms(formatWeightChange, weightChange.changeKg, unitSystem);
        const separator = unitSystem === 'metric' ? ' ' : '\n';
        return `${change}${separator}in ${formatCount(weightChange.dayCount, 'day')}`;
      },
    },
    {
      title: 'Per week',
      relativeWidth: 66,
      formatCell: ({ weightChange }) =>
        weightChange && weightChange.weeklyRateKg !== null
          ? formatWithKilograms(formatWeightRate, weightChange.weeklyRateKg, unitSystem, '\n')
          : NO_VALUE,
    },
  ];
}

function createDoseColumn(doses: DoseSection, isSummary: boolean): Column<DosePeriod> {
  const hasName = hasMedicationSwitch(doses) || !isSummary;
  return {
    title: 'Dose',
    relativeWidth: hasName ? 108 : 54,
    isBold: true,
    formatCell: ({ level }, textWidth) => {
      if (!hasName) return formatDose(level.amountMg);
      const name = formatMedicationName(doses, level.medicationId);
      const shownName = isSummary ? truncateText(name, textWidth, TEXT_STYLES.strong) : name;
      return `${formatDose(level.amountMg)} ${shownName}`;
    },
  };
}

/** With `rowLimit`, returns the summary for page 1: the latest periods, without notes. */
export function createPeriodTable(
  report: Report,
  doses: DoseSection,
  width: number,
  rowLimit?: number,
): Table {
  const isSummary = rowLimit !== undefined;
  const periods = isSummary ? doses.periods.slice(-rowLimit) : doses.periods;
  const captions = [
    periods.length < doses.periods.length && `Latest ${periods.length} of ${doses.periods.length}`,
    periods.some(({ startDate }) => startDate < report.range.startDate) &&
      `Counted from ${formatFullDate(report.range.startDate)}`,
  ];
  return createTable(
    {
      title: isSummary ? 'By dose level' : 'All dose levels',
      caption: captions.filter(Boolean).join(' · '),
      items: periods,
      columns: [
        createDoseColumn(doses, isSummary),
        { title: 'Dates', relativeWidth: 128, formatCell: formatDates },
        {
          title: 'Weeks',
          relativeWidth: doses.pauses.length > 0 ? 74 : 50,
          formatCell: formatWeeks,
        },
        { title: 'Logged', relativeWidth: 54, formatCell: formatLoggedDoses },
        ...(report.weight ? listWeightColumns(report.unitSystem) : []),
        ...(report.symptoms ? [SYMPTOM_COLUMN] : []),
        { title: 'Reason', relativeWidth: 98, formatCell: getPeriodReasonLabel },
      ],
      getNote: ({ level }) => (isSummary ? null : level.note),
    },
    width,
  );
}
