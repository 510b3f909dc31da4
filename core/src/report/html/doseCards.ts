import { findMedicationProduct } from '../../catalog/index.ts';
import { addDays, countDaysInRange, formatDate, type LocalDate } from '../../dates/index.ts';
import {
  formatSchedule,
  MEDICATION_FORM_LABELS,
  PAUSE_REASON_LABELS,
  type DosePause,
} from '../../doses/index.ts';
import { formatPeriodLength } from '../../escalation/index.ts';
import { formatCount, formatDose, formatNumber } from '../../numbers/index.ts';
import type { DoseLevel } from '../../records/index.ts';
import type { Report } from '../data/buildReport.ts';
import type { DoseSection } from '../data/doseSection.ts';
import { NONE_RECORDED } from '../layout/blocks.ts';
import { TEXT_STYLES } from '../layout/metrics.ts';
import { truncateText } from '../layout/textMetrics.ts';
import type { CardText } from './CardText.ts';
import { findMedication, formatFullDate, formatMedicationName } from '../formatValues.ts';

const MAX_MEDICATION_NAME_WIDTH = 150;
const MAX_LISTED_DATE_COUNT = 2;
const DAYS_PER_YEAR = 365;

type Dose = Pick<DoseLevel, 'medicationId' | 'amountMg'>;

function formatShortName(doses: DoseSection, { medicationId }: Dose): string {
  const name = formatMedicationName(doses, medicationId);
  return truncateText(name, MAX_MEDICATION_NAME_WIDTH, TEXT_STYLES.prose);
}

function formatDoseHeadline(doses: DoseSection, level: DoseLevel): string {
  // A long name wraps, and the amount must not be separated from its unit.
  return `${formatShortName(doses, level)} ${formatDose(level.amountMg).replace(' ', '\u00A0')}`;
}

/** Names the medication only when it differs from the current one. */
function formatOtherDose(doses: DoseSection, dose: Dose): string {
  const amount = formatDose(dose.amountMg);
  const isCurrentMedication = dose.medicationId === doses.periods.at(-1)?.level.medicationId;
  return isCurrentMedication ? amount : `${amount} ${formatShortName(doses, dose)}`;
}

function formatPauseReason({ reason }: DosePause): string {
  return `(${PAUSE_REASON_LABELS[reason].toLowerCase()})`;
}

function formatCurrentPause({ range, createdDate }: Report, pause: DosePause): string {
  const { startDate, endDate } = pause;
  const start = startDate < range.startDate ? 'before this period' : formatFullDate(startDate);
  const text = `Paused since ${start} ${formatPauseReason(pause)}`;
  const hasPlannedEnd = endDate !== null && range.endDate === createdDate;
  return hasPlannedEnd ? `${text}, resumes ${formatFullDate(addDays(endDate, 1))}` : text;
}

function formatRegimen(doses: DoseSection, level: DoseLevel): string {
  const medication = findMedication(doses, level.medicationId);
  const product = [
    findMedicationProduct(medication?.productId ?? null)?.ingredient,
    medication && MEDICATION_FORM_LABELS[medication.form].toLowerCase(),
  ];
  return [
    product.filter(Boolean).join(' '),
    doses.currentSchedule && formatSchedule(doses.currentSchedule),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function formatCurrentDoseCard(report: Report, doses: DoseSection): CardText {
  const { nextLevel, currentPause, plannedPause } = doses;
  const { range, createdDate } = report;
  const period = doses.periods.at(-1);
  const lastDose = doses.history.findLast((entry) => entry.log);
  const title = range.endDate < createdDate ? 'At period end' : 'Current dose';
  return {
    title: currentPause ? `${title}: paused` : title,
    headline: period ? formatDoseHeadline(doses, period.level) : NONE_RECORDED,
    lines: [
      currentPause && formatCurrentPause(report, currentPause),
      period && formatRegimen(doses, period.level),
      period &&
        `Since ${formatFullDate(period.startDate)} (${formatPeriodLength(period.dayCount)})`,
      lastDose?.log
        ? `Last dose ${formatOtherDose(doses, lastDose.log)}, ${formatFullDate(lastDose.date)}`
        : 'No dose logged in this period',
      nextLevel &&
        `${nextLevel.startDate > createdDate ? 'Planned' : 'Later'}: ${formatOtherDose(doses, nextLevel)} from ${formatFullDate(nextLevel.startDate)}`,
      plannedPause &&
        `Planned: pause from ${formatFullDate(plannedPause.startDate)} ${formatPauseReason(plannedPause)}`,
    ],
  };
}

function formatAdherenceHeadline({ adherence, history }: DoseSection): string {
  if (adherence.dueCount > 0)
    return `${formatNumber(adherence.loggedCount)} of ${formatNumber(adherence.dueCount)} logged`;
  return history.length > 0 ? `${formatNumber(history.length)} logged, 0 due` : NONE_RECORDED;
}

export function formatAdherenceCard({ range }: Report, doses: DoseSection): CardText {
  const { loggedCount, onTimeCount, lateCount, notLoggedDates, longestIntervalDays } =
    doses.adherence;
  const untrackedCount = doses.history.filter(({ status }) => status === 'untracked').length;
  const unscheduledCount = doses.adherence.unscheduledCount - untrackedCount;
  const lastPause = doses.pauses.at(-1);
  // In a range of up to a year, a month and a day identify one date.
  const formatRangeDate = (date: LocalDate): string =>
    formatDate(date, countDaysInRange(range) > DAYS_PER_YEAR ? 'monthDayYear' : 'monthDay');
  const notLoggedText =
    notLoggedDates.length > MAX_LISTED_DATE_COUNT
      ? formatCount(notLoggedDates.length, 'dose')
      : notLoggedDates.map(formatRangeDate).join(' and ');

  return {
    title: 'Doses in this period',
    headline: formatAdherenceHeadline(doses),
    lines: [
      loggedCount > 0 && `${formatNumber(onTimeCount)} on time, ${formatNumber(lateCount)} late`,
      notLoggedText && `Not logged: ${notLoggedText}`,
      unscheduledCount > 0 && `Plus ${formatNumber(unscheduledCount)} unscheduled`,
      untrackedCount > 0 && `${formatNumber(untrackedCount)} before the first schedule`,
      lastPause &&
        `Paused ${formatRangeDate(lastPause.startDate)} – ${formatRangeDate(lastPause.endDate)} ${formatPauseReason(lastPause)}`,
      doses.pauses.length > 1 && formatCount(doses.pauses.length - 1, 'earlier pause'),
      longestIntervalDays !== null && `Longest interval ${formatCount(longestIntervalDays, 'day')}`,
    ],
  };
}
