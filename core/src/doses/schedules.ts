import {
  fromEpochDay,
  getWeekdayOfEpochDay,
  toEpochDay,
  type DateRange,
  type LocalDate,
} from '../dates/index.ts';
import type { DoseSchedule } from '../records/index.ts';
import { compareStrings } from './sorting.ts';

export type SchedulePattern = Pick<
  DoseSchedule,
  'scheduleType' | 'doseWeekdays' | 'intervalDays' | 'startDate' | 'endDate'
>;

/** The epoch days on which a schedule applies. `endDay` is Infinity when it has no end. */
interface ScheduleSpan<Schedule> {
  schedule: Schedule;
  startDay: number;
  endDay: number;
}

// Of two schedules with one start date, the one that ends later sorts last and applies.
function getSortKey(schedule: SchedulePattern): string {
  const { startDate, endDate, scheduleType, intervalDays, doseWeekdays } = schedule;
  return [startDate, endDate ?? '9999-12-31', scheduleType, intervalDays, doseWeekdays].join('|');
}

function comparePatterns(first: SchedulePattern, second: SchedulePattern): number {
  return compareStrings(getSortKey(first), getSortKey(second));
}

/** Returns the schedules in the order in which they apply. */
export function sortSchedules(schedules: readonly DoseSchedule[]): DoseSchedule[] {
  return [...schedules].sort(
    (first, second) => comparePatterns(first, second) || compareStrings(first.id, second.id),
  );
}

function listScheduleSpans<Schedule extends SchedulePattern>(
  schedules: readonly Schedule[],
): ScheduleSpan<Schedule>[] {
  return [...schedules].sort(comparePatterns).map((schedule, index, sortedSchedules) => {
    const nextSchedule = sortedSchedules[index + 1];
    return {
      schedule,
      startDay: toEpochDay(schedule.startDate),
      endDay: Math.min(
        schedule.endDate ? toEpochDay(schedule.endDate) : Infinity,
        nextSchedule ? toEpochDay(nextSchedule.startDate) - 1 : Infinity,
      ),
    };
  });
}

export function findScheduleSpan<Schedule extends SchedulePattern>(
  schedules: readonly Schedule[],
  day: number,
): ScheduleSpan<Schedule> | undefined {
  return listScheduleSpans(schedules).find((span) => span.startDay <= day && day <= span.endDay);
}

/** Returns null before the first schedule and during a pause. */
export function findScheduleInForce(input: {
  schedules: readonly DoseSchedule[];
  date: LocalDate;
}): DoseSchedule | null {
  return findScheduleSpan(sortSchedules(input.schedules), toEpochDay(input.date))?.schedule ?? null;
}

function isDoseDay({ schedule, startDay }: ScheduleSpan<SchedulePattern>, day: number): boolean {
  switch (schedule.scheduleType) {
    case 'daily':
      return true;
    case 'weekly':
      return schedule.doseWeekdays.includes(getWeekdayOfEpochDay(day));
    case 'interval':
      return schedule.intervalDays !== null && (day - startDay) % schedule.intervalDays === 0;
  }
}

/** Returns the scheduled epoch days through `lastDay` and the first one after it, ascending. */
export function listScheduledDays(
  schedules: readonly SchedulePattern[],
  lastDay: number,
): number[] {
  const days: number[] = [];
  for (const span of listScheduleSpans(schedules)) {
    const cycleDays = Math.max(span.schedule.intervalDays ?? 0, 7);
    const endDay = Math.min(span.endDay, Math.max(span.startDay, lastDay) + cycleDays);
    for (let day = span.startDay; day <= endDay; day++) {
      if (!isDoseDay(span, day)) continue;
      days.push(day);
      if (day > lastDay) return days;
    }
  }
  return days;
}

export function listScheduledDates(input: {
  schedules: readonly SchedulePattern[];
  range: DateRange;
}): LocalDate[] {
  const startDay = toEpochDay(input.range.startDate);
  const endDay = toEpochDay(input.range.endDate);
  return listScheduledDays(input.schedules, endDay)
    .filter((day) => day >= startDay && day <= endDay)
    .map(fromEpochDay);
}
