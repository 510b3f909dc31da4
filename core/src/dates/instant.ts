import { lightFormat } from 'date-fns/lightFormat';
import {
  fromEpochDay,
  MS_PER_DAY,
  toEpochDay,
  type DateRange,
  type LocalDate,
} from './localDate.ts';

/** A point in time, as an ISO 8601 string in UTC. */
export type Instant = string;

/** A wall-clock time, as 24-hour `HH:mm`. */
export type LocalTime = string;

export const MAX_UTC_OFFSET_MINUTES = 14 * 60;

export const MS_PER_MINUTE = 60_000;

function getWallClockMs(instant: Instant, utcOffsetMinutes: number): number {
  return Date.parse(instant) + utcOffsetMinutes * MS_PER_MINUTE;
}

export function getLocalEpochDay(instant: Instant, utcOffsetMinutes: number): number {
  return Math.floor(getWallClockMs(instant, utcOffsetMinutes) / MS_PER_DAY);
}

/** Returns a record's date from its stored offset, independent of the device's time zone. */
export function getLocalDate(instant: Instant, utcOffsetMinutes: number): LocalDate {
  return fromEpochDay(getLocalEpochDay(instant, utcOffsetMinutes));
}

export function getLocalTime(instant: Instant, utcOffsetMinutes: number): LocalTime {
  return new Date(getWallClockMs(instant, utcOffsetMinutes)).toISOString().slice(11, 16);
}

/** Returns the device's offset at `time`, positive east of Greenwich. */
export function getDeviceUtcOffsetMinutes(time: Date): number {
  // Subtraction instead of negation, which gives -0 in UTC.
  return 0 - time.getTimezoneOffset();
}

/** Returns the date of `time` in the device's time zone. */
export function getDeviceDate(time: Date): LocalDate {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** Returns the wall-clock time of `time` in the device's time zone. */
export function getDeviceTime(time: Date): LocalTime {
  return lightFormat(time, 'HH:mm');
}

/**
 * Returns bounds that contain every instant whose local date is in `range`, at any offset. An
 * indexed query reads these bounds and then filters by `getLocalDate`.
 */
export function getInstantBounds(range: DateRange): { earliest: Instant; latest: Instant } {
  const marginMs = MAX_UTC_OFFSET_MINUTES * MS_PER_MINUTE;
  return {
    earliest: new Date(toEpochDay(range.startDate) * MS_PER_DAY - marginMs).toISOString(),
    latest: new Date((toEpochDay(range.endDate) + 1) * MS_PER_DAY + marginMs).toISOString(),
  };
}
