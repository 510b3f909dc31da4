import { isDateInRange } from '../../dates/index.ts';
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

const NOT_TRACKED = 'Not tracked';

const SYMPTOM_COLUMN: Column<DosePeriod> = {
  title: 'Symptom days',
  relativeWidth: 96,
  formatCell: ({ isTracked, symptomDayCount, countedDayCount, worstSeverity }) => {
    const dayCountText = `${symptomDayCount} of ${countedDayCount}`;
    if (worstSeverity !== null) return `${dayCountText}, worst ${worstSeverity}`;
    return isTracked ? dayCountText : NOT_TRACKED;
  },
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
  return isTracked ? `${loggedCount} of ${dueCount}` : NOT_TRACKED;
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

/** States why the figures of `periods` cover less than their dates. */
function formatCaption({ range }: Report, doses: DoseSection, periods: DosePeriod[]): string {
  const firstDate = periods[0]?.startDate ?? range.endDate;
  const trackingDate = doses.schedules[0]?.startDate ?? firstDate;
  return [
    periods.length < doses.periods.length && `Latest ${periods.length} of ${doses.periods.length}`,
    firstDate < range.startDate && `Counted from ${formatFullDate(range.startDate)}`,
    firstDate < trackingDate &&
      isDateInRange(trackingDate, range) &&
      `Tracking began ${formatFullDate(trackingDate)}`,
  ]
    .filter(Boolean)
    .join(' · ');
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
  const hasPause = periods.some((period) => period.pausedDayCount > 0);
  return createTable(
    {
      title: isSummary ? 'By dose level' : 'All dose levels',
      caption: formatCaption(report, doses, periods),
      items: periods,
      columns: [
        createDoseColumn(doses, isSummary),
        { title: 'Dates', relativeWidth: 128, formatCell: formatDates },
        {
          title: 'Weeks',
          relativeWidth: hasPause ? 74 : 50,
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
