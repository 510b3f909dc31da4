import { formatDate, formatShortDate, type LocalDate } from '../dates/index.ts';
import { formatCount, formatDose, formatNumber, formatSignedNumber } from '../numbers/index.ts';
import type { UnitSystem } from '../records/index.ts';
import { getSeverityLabel } from '../symptoms/index.ts';
import { formatWeightChange, formatWeightRate, fromKilograms } from '../weight/index.ts';
import type { DosePeriod } from './dosePeriods.ts';
import { formatPeriodLength, getPeriodReasonLabel, LEVEL_CHANGE_LABELS } from './periodLabels.ts';

export interface PeriodFigure {
  value: string;
  label: string;
}

interface PeriodComparisonRow {
  label: string;
  /** One for each period. */
  values: string[];
}

const TOO_FEW_WEIGH_INS = 'Too few weigh-ins';

/** Returns `Planned from Jan 25`, `Nov 9 – now` or `Oct 12 – Nov 8, 2026`. */
function formatLevelDates({ status, startDate, endDate }: DosePeriod, today: LocalDate): string {
  if (endDate === null) return `Planned from ${formatShortDate(startDate, today)}`;
  if (status === 'current') return `${formatShortDate(startDate, today)} – now`;
  const isOneYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${formatDate(startDate, isOneYear ? 'monthDay' : 'monthDayYear')} – ${formatShortDate(endDate, today)}`;
}

/** Returns the dates with the length, such as `Nov 9 – now · 9 weeks`. */
export function formatLevelSpan(period: DosePeriod, today: LocalDate): string {
  const dates = formatLevelDates(period, today);
  return period.status === 'planned' ? dates : `${dates} · ${formatPeriodLength(period.dayCount)}`;
}

/** Returns `Down from 7.5 mg · Side effects`. Amounts of two products are not compared. */
export function formatLevelChange(period: DosePeriod, previous: DosePeriod | undefined): string {
  const { change, level } = period;
  const isComparable = previous && (change === 'increase' || change === 'decrease');
  const text = isComparable
    ? `${change === 'increase' ? 'Up' : 'Down'} from ${formatDose(previous.level.amountMg)}`
    : LEVEL_CHANGE_LABELS[change];
  return level.changeReason ? `${text} · ${getPeriodReasonLabel(period)}` : text;
}

/** Returns `3 of 4` or `Not tracked`. */
function formatLoggedOfDue({ isTracked, dueCount, loggedCount }: DosePeriod): string {
  return isTracked ? `${formatNumber(loggedCount)} of ${formatNumber(dueCount)}` : 'Not tracked';
}

function getWeightFigure({ weightChange }: DosePeriod, unitSystem: UnitSystem): PeriodFigure {
  if (!weightChange) return { value: 'Too few', label: 'weigh-ins' };
  const { changeKg, weeklyRateKg, dayCount } = weightChange;
  return {
    value: formatWeightChange(changeKg, unitSystem),
    label:
      weeklyRateKg === null
        ? `in ${formatCount(dayCount, 'day')}`
        : `${formatSignedNumber(fromKilograms(weeklyRateKg, unitSystem), 2)} a week`,
  };
}

function getDoseFigure(period: DosePeriod): PeriodFigure {
  if (period.dueCount === 0 && period.status === 'current')
    return { value: 'No doses', label: 'counted yet' };
  if (period.dueCount === 0 && period.isTracked) return { value: 'No doses', label: 'were due' };
  const label = period.isTracked ? 'doses logged' : 'before Evenstep';
  return { value: formatLoggedOfDue(period), label };
}

/** Returns the weight, dose and side effect figures of a list row; none for a planned period. */
export function listPeriodFigures(period: DosePeriod, unitSystem: UnitSystem): PeriodFigure[] {
  const { status, isTracked, weightChange, symptomDayCount } = period;
  if (status === 'planned') return [];

  const weightFigure = getWeightFigure(period, unitSystem);
  const doseFigure = getDoseFigure(period);
  if (!isTracked && symptomDayCount === 0)
    return weightChange ? [weightFigure, doseFigure] : [doseFigure];
  return [
    weightFigure,
    doseFigure,
    { value: formatCount(symptomDayCount, 'day'), label: 'side effects' },
  ];
}

/** Returns `28 days` or `64 days, 14 paused, 20 not tracked`. */
function formatDayCounts({
  dayCount,
  pausedDayCount,
  untrackedDayCount,
  isTracked,
}: DosePeriod): string {
  return [
    formatCount(dayCount, 'day'),
    pausedDayCount > 0 && `${pausedDayCount}\u00A0paused`,
    isTracked && untrackedDayCount > 0 && `${untrackedDayCount}\u00A0not tracked`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** Returns the rows of a table that has one column for each of `periods`. */
export function comparePeriods(
  periods: readonly DosePeriod[],
  unitSystem: UnitSystem,
): PeriodComparisonRow[] {
  const createRow = (
    label: string,
    formatValue: (period: DosePeriod) => string,
  ): PeriodComparisonRow => ({
    label,
    values: periods.map(formatValue),
  });
  return [
    createRow('Length', formatDayCounts),
    createRow('Doses logged', formatLoggedOfDue),
    createRow('Weight change', ({ weightChange }) =>
      weightChange ? formatWeightChange(weightChange.changeKg, unitSystem) : TOO_FEW_WEIGH_INS,
    ),
    createRow('Change a week', ({ weightChange }) => {
      const rateKg = weightChange?.weeklyRateKg ?? null;
      return rateKg === null ? TOO_FEW_WEIGH_INS : formatWeightRate(rateKg, unitSystem);
    }),
    createRow('Days with side effects', ({ symptomDayCount, countedDayCount }) =>
      countedDayCount > 0 ? `${symptomDayCount} of ${countedDayCount}` : 'Not tracked',
    ),
    createRow('Worst side effect', ({ worstSeverity }) =>
      worstSeverity === null ? 'None logged' : getSeverityLabel(worstSeverity),
    ),
  ];
}
