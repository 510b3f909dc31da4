import {
  countDaysBetween,
  countDaysInRange,
  formatDate,
  type DateRange,
  type LocalDate,
} from '../../dates/index.ts';
import { formatCount, formatNumber } from '../../numbers/index.ts';
import type { DoseSection } from '../data/doseSection.ts';
import { appendPauseReason } from '../formatValues.ts';
import { NONE_RECORDED } from '../layout/blocks.ts';
import type { CardText } from './CardText.ts';

const MAX_LISTED_DATE_COUNT = 2;
const DAYS_PER_YEAR = 365;

/** In a range of up to a year, a month and a day identify one date. */
function formatRangeDate(date: LocalDate, range: DateRange): string {
  return formatDate(date, countDaysInRange(range) > DAYS_PER_YEAR ? 'monthDayYear' : 'monthDay');
}

function formatHeadline({ adherence, history }: DoseSection): string {
  if (adherence.dueCount > 0)
    return `${formatNumber(adherence.loggedCount)} of ${formatNumber(adherence.dueCount)} logged`;
  return history.length > 0 ? `${formatNumber(history.length)} logged, 0 due` : NONE_RECORDED;
}

function listCountLines(doses: DoseSection, range: DateRange): CardText['lines'] {
  const { adherence, dueOutsideRangeCount, differentAmountCount } = doses;
  const { loggedCount, onTimeCount, lateCount, notLoggedDates } = adherence;
  const untrackedCount = doses.history.filter(({ status }) => status === 'untracked').length;
  const unscheduledCount = adherence.unscheduledCount - untrackedCount;
  const notLoggedText =
    notLoggedDates.length > MAX_LISTED_DATE_COUNT
      ? formatCount(notLoggedDates.length, 'dose')
      : notLoggedDates.map((date) => formatRangeDate(date, range)).join(' and ');
  return [
    loggedCount > 0 && `${formatNumber(onTimeCount)} on time, ${formatNumber(lateCount)} late`,
    notLoggedText && `Not logged: ${notLoggedText}`,
    unscheduledCount > 0 && `Plus ${formatNumber(unscheduledCount)} unscheduled`,
    dueOutsideRangeCount > 0 && `Plus ${dueOutsideRangeCount} due outside this period`,
    untrackedCount > 0 && `${formatNumber(untrackedCount)} before tracking began`,
    differentAmountCount > 0 && `${formatNumber(differentAmountCount)} at a different amount`,
  ];
}

function listPauseLines({ endedPauses }: DoseSection, range: DateRange): CardText['lines'] {
  const pause = endedPauses.at(-1);
  if (!pause) return [];
  const startText =
    pause.startDate < range.startDate ? 'through' : `${formatRangeDate(pause.startDate, range)} –`;
  return [
    appendPauseReason(`Paused ${startText} ${formatRangeDate(pause.endDate, range)}`, pause),
    endedPauses.length > 1 && formatCount(endedPauses.length - 1, 'earlier pause'),
  ];
}

function listIntervalLines(
  { adherence: { longestIntervalDays }, lastDose }: DoseSection,
  range: DateRange,
): CardText['lines'] {
  if (longestIntervalDays === null || !lastDose) return [];
  const daysSinceLastDose = countDaysBetween(lastDose.date, range.endDate);
  return [
    `Longest interval ${formatCount(longestIntervalDays, 'day')}`,
    daysSinceLastDose > longestIntervalDays &&
      `None in the last ${formatCount(daysSinceLastDose, 'day')}`,
  ];
}

export function formatAdherenceCard(doses: DoseSection, range: DateRange): CardText {
  return {
    title: 'Doses in this period',
    headline: formatHeadline(doses),
    lines: [
      ...listCountLines(doses, range),
      ...listPauseLines(doses, range),
      ...listIntervalLines(doses, range),
    ],
  };
}
