import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { LocalTime } from './instant.ts';
import { countDaysBetween, type LocalDate } from './localDate.ts';

const DATE_PATTERNS = {
  month: 'MMM',
  monthYear: 'MMM yyyy',
  monthDay: 'MMM d',
  monthDayYear: 'MMM d, yyyy',
  shortWeekday: 'EEE, MMM d',
  shortWeekdayYear: 'EEE, MMM d, yyyy',
  longWeekday: 'EEEE, MMMM d',
} as const;

/** Indexed by `getWeekday`. */
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

export function formatDate(date: LocalDate, style: keyof typeof DATE_PATTERNS): string {
  return format(parseISO(date), DATE_PATTERNS[style]);
}

/** Returns `Jan 4`, with the year when it differs from that of `today`. */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'monthDay' : 'monthDayYear');
}

/** Returns `Today`, `Yesterday`, `Tomorrow` or the short date. */
export function formatDayLabel(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'Today';
  if (dayCount === -1) return 'Yesterday';
  if (dayCount === 1) return 'Tomorrow';
  return formatShortDate(date, today);
}

/** Returns `today`, `yesterday`, `tomorrow`, `3 days ago` or `in 3 days`. */
export function formatRelativeDays(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, date);
  if (Math.abs(dayCount) <= 1) return formatDayLabel(date, today).toLowerCase();
  return dayCount < 0 ? `${-dayCount} days ago` : `in ${dayCount} days`;
}

export function formatTime(time: LocalTime, uses24HourClock: boolean): string {
  // The fixed date has no daylight saving transition in any time zone.
  return uses24HourClock ? time : format(parseISO(`2001-01-10T${time}`), 'h:mm a');
}
