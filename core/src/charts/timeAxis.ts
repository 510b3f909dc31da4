import { pairs } from 'd3-array';
import { scaleLinear, scaleUtc } from 'd3-scale';
import {
  countDaysInRange,
  formatDate,
  fromEpochDay,
  MS_PER_DAY,
  toEpochDay,
  type DateRange,
  type LocalDate,
} from '../dates/index.ts';
import { clampCenter, estimateLabelWidth, type HorizontalBounds } from './labels.ts';

const MAX_TICK_COUNT = 12;
const DAYS_PER_YEAR = 365;

export interface TimeTick {
  date: LocalDate;
  x: number;
  label: string;
  /** The label's centre: `x`, moved inward where the label would leave the plot. */
  labelX: number;
}

/** Maps `range.startDate` to `plot.left` and `range.endDate` to `plot.right`. */
export interface TimeScale {
  getX: (date: LocalDate) => number;
  /** Takes an epoch day, which can be fractional. */
  getDayX: (day: number) => number;
  /** Returns the date in the range that is nearest to `x`. */
  getDate: (x: number) => LocalDate;
}

export interface TimeAxis extends TimeScale {
  ticks: TimeTick[];
}

interface TimeAxisInput {
  range: DateRange;
  plot: HorizontalBounds;
  fontSize: number;
  /** Labels the first month and each January with its year, as a printed page needs. */
  includesYear?: boolean;
}

export function createTimeScale(range: DateRange, plot: HorizontalBounds): TimeScale {
  const domain = [toEpochDay(range.startDate), toEpochDay(range.endDate)];
  const scale = scaleLinear(domain, [plot.left, plot.right]).clamp(true);
  return {
    getX: (date) => scale(toEpochDay(date)),
    getDayX: (day) => scale(day),
    getDate: (x) => fromEpochDay(Math.round(scale.invert(x))),
  };
}

function listTickDates({ startDate, endDate }: DateRange, tickCount: number): LocalDate[] {
  return scaleUtc([new Date(startDate), new Date(endDate)], [0, 1])
    .ticks(tickCount)
    .map((time) => time.getTime() / MS_PER_DAY)
    .filter(Number.isInteger)
    .map(fromEpochDay);
}

function formatTick(date: LocalDate, dates: LocalDate[], input: TimeAxisInput): string {
  if (!dates.every((tickDate) => tickDate.endsWith('-01'))) return formatDate(date, 'monthDay');

  const isJanuary = date.endsWith('-01-01');
  if (input.includesYear)
    return formatDate(date, isJanuary || date === dates[0] ? 'monthYear' : 'month');
  return isJanuary && countDaysInRange(input.range) >= DAYS_PER_YEAR
    ? date.slice(0, 4)
    : formatDate(date, 'month');
}

/** Returns the scale with the densest calendar ticks whose labels do not collide. */
export function createTimeAxis(input: TimeAxisInput): TimeAxis {
  const { range, plot, fontSize } = input;
  const scale = createTimeScale(range, plot);
  const getWidth = (label: string): number => estimateLabelWidth(label, fontSize);
  const isSeparated = ([first, second]: [TimeTick, TimeTick]): boolean =>
    second.labelX - first.labelX >= (getWidth(first.label) + getWidth(second.label) + fontSize) / 2;

  let rejectedDateCount = Infinity;
  for (let tickCount = MAX_TICK_COUNT; tickCount > 0; tickCount--) {
    const dates = listTickDates(range, tickCount);
    // Several values of `tickCount` give the same dates, which need no second layout.
    if (dates.length === rejectedDateCount) continue;

    const ticks = dates.map((date): TimeTick => {
      const x = scale.getX(date);
      const label = formatTick(date, dates, input);
      return { date, x, label, labelX: clampCenter(x, getWidth(label), plot) };
    });
    if (pairs(ticks).every(isSeparated)) return { ...scale, ticks };
    rejectedDateCount = dates.length;
  }
  return { ...scale, ticks: [] };
}
