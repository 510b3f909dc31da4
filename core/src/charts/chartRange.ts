import { bisector } from 'd3-array';
import { addDays, toEpochDay, type DateRange, type LocalDate } from '../dates/index.ts';

const PRESET_DAY_COUNTS = { threeMonths: 91, oneYear: 365, all: Infinity } as const;

export type ChartRangePreset = keyof typeof PRESET_DAY_COUNTS;

/** Returns the preset's dates through `today`, without any before `firstDate`. */
export function getChartRange(input: {
  preset: ChartRangePreset;
  firstDate: LocalDate;
  today: LocalDate;
}): DateRange {
  const { preset, firstDate, today } = input;
  const historyDayCount = Math.max(toEpochDay(today) - toEpochDay(firstDate), 0);
  const dayCount = Math.min(PRESET_DAY_COUNTS[preset], historyDayCount);
  return { startDate: addDays(today, -dayCount), endDate: today };
}

/** `dates` is ascending. Returns null when it is empty. */
export function findNearestDate(dates: readonly LocalDate[], date: LocalDate): LocalDate | null {
  return dates[bisector(toEpochDay).center(dates, toEpochDay(date))] ?? null;
}
