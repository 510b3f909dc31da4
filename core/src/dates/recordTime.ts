import { parseISO } from 'date-fns/parseISO';
import {
  getDeviceDate,
  getDeviceTime,
  getDeviceUtcOffsetMinutes,
  getLocalDate,
  getLocalTime,
  MS_PER_MINUTE,
  type Instant,
  type LocalTime,
} from './instant.ts';
import type { LocalDate } from './localDate.ts';

/** When a dose, meal or symptom happened, with the offset of the place where it happened. */
export interface RecordTime {
  instant: Instant;
  utcOffsetMinutes: number;
}

export function toRecordTime(time: Date): RecordTime {
  return { instant: time.toISOString(), utcOffsetMinutes: getDeviceUtcOffsetMinutes(time) };
}

/** Returns the `Date` that reads `date` and `time` in the device's time zone. */
export function toDeviceDateTime(date: LocalDate, time: LocalTime): Date {
  return parseISO(`${date}T${time}`);
}

/** Returns the `Date` with which a picker shows the record's own wall clock. */
export function toWallClock({ instant, utcOffsetMinutes }: RecordTime): Date {
  return toDeviceDateTime(
    getLocalDate(instant, utcOffsetMinutes),
    getLocalTime(instant, utcOffsetMinutes),
  );
}

/** Returns `recordTime` moved to `wallClock`. A record from another time zone keeps its offset. */
export function setWallClock(recordTime: RecordTime, wallClock: Date): RecordTime {
  const { instant, utcOffsetMinutes } = recordTime;
  if (utcOffsetMinutes === getDeviceUtcOffsetMinutes(new Date(instant)))
    return toRecordTime(wallClock);

  const wallClockMs = Date.parse(`${getDeviceDate(wallClock)}T${getDeviceTime(wallClock)}:00Z`);
  return {
    instant: new Date(wallClockMs - utcOffsetMinutes * MS_PER_MINUTE).toISOString(),
    utcOffsetMinutes,
  };
}
