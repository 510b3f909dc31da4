import { groups } from 'd3-array';
import { addDays, getWeekStart, type DateRange, type LocalDate } from '../../dates/index.ts';
import { clipRange } from './clipRange.ts';

export interface RangeAverages<Averages> {
  range: DateRange;
  averages: Averages;
}

export interface AverageSection<Averages> extends RangeAverages<Averages> {
  /** The weeks that have data, clipped to the range, oldest first. */
  weeks: RangeAverages<Averages>[];
}

export function buildAverageSection<Day extends { date: LocalDate }, Averages>(
  days: Day[],
  range: DateRange,
  calculateAverages: (days: Day[]) => Averages,
): AverageSection<Averages> {
  const weeks = groups(days, (day) => getWeekStart(day.date)).map(([startDate, weekDays]) => ({
    range: clipRange({ startDate, endDate: addDays(startDate, 6) }, range),
    averages: calculateAverages(weekDays),
  }));
  return { range, averages: calculateAverages(days), weeks };
}
