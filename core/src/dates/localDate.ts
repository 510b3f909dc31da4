/** A calendar date with no time zone, as `YYYY-MM-DD`. Such strings sort chronologically. */
export type LocalDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export const MS_PER_DAY = 86_400_000;

// 1970-01-01, epoch day 0, was a Thursday.
const EPOCH_WEEKDAY = 4;

/** Returns the number of days since 1970-01-01. Loops over long histories use this form. */
export function toEpochDay(date: LocalDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function fromEpochDay(epochDay: number): LocalDate {
  return new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Returns a negative number when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

export function countDaysInRange({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function isDateInRange(date: LocalDate, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekdayOfEpochDay(epochDay: number): number {
  return (epochDay + EPOCH_WEEKDAY) % 7;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return getWeekdayOfEpochDay(toEpochDay(date));
}

/** Returns the epoch day of the Monday on or before `epochDay`. */
export function getWeekStartDay(epochDay: number): number {
  return epochDay - ((getWeekdayOfEpochDay(epochDay) + 6) % 7);
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return fromEpochDay(getWeekStartDay(toEpochDay(date)));
}
