import { sort } from 'd3-array';
import { addDays, countDaysBetween, type LocalDate } from '../dates/index.ts';
import { sortSchedules } from '../doses/index.ts';
import {
  toDeleteWrite,
  toSaveWrite,
  type DoseSchedule,
  type PauseReason,
  type RecordWrite,
} from '../records/index.ts';

type UnsavedSchedule = Omit<DoseSchedule, 'updatedAt'>;

export interface ScheduleStart extends Omit<UnsavedSchedule, 'endDate' | 'pauseReason'> {
  kind: 'start';
}

/** Nothing is due from `startDate` until the next start. With a reason, that time is a pause. */
interface ScheduleStop {
  kind: 'stop';
  startDate: LocalDate;
  reason: PauseReason | null;
}

/** A pause is stored on the schedule before it. As events, either can move without the other. */
export type ScheduleEvent = ScheduleStart | ScheduleStop;

/** Returns the events that have an effect, in the order in which they apply. */
export function listScheduleEvents(schedules: readonly DoseSchedule[]): ScheduleEvent[] {
  return sortSchedules(schedules).flatMap((schedule, index, sortedSchedules): ScheduleEvent[] => {
    const { endDate, pauseReason, updatedAt, ...fields } = schedule;
    const nextDate = sortedSchedules[index + 1]?.startDate;
    if (nextDate === schedule.startDate) return [];

    const start: ScheduleStart = { kind: 'start', ...fields };
    const stopDate = endDate && addDays(endDate, 1);
    if (!stopDate || (nextDate && nextDate <= stopDate)) return [start];
    return [start, { kind: 'stop', startDate: stopDate, reason: pauseReason }];
  });
}

export function isPause(event: ScheduleEvent | undefined): boolean {
  return event?.kind === 'stop' && event.reason !== null;
}

/** Returns the events on each side of a start, without the reasonless stop that defers it. */
export function splitAtStart(
  events: readonly ScheduleEvent[],
  scheduleId: string | undefined,
): [before: ScheduleEvent[], after: ScheduleEvent[]] {
  const index = events.findIndex((event) => event.kind === 'start' && event.id === scheduleId);
  if (index < 0) return [[...events], []];

  const previous = events[index - 1];
  const isDeferred = previous?.kind === 'stop' && !isPause(previous);
  return [events.slice(0, isDeferred ? index - 1 : index), events.slice(index + 1)];
}

function getPatternKey(schedule: UnsavedSchedule): string {
  const { medicationId, scheduleType, doseWeekdays, intervalDays } = schedule;
  return [medicationId, scheduleType, sort(doseWeekdays), intervalDays].join('|');
}

function getContentKey(schedule: UnsavedSchedule): string {
  const { id, startDate, endDate, pauseReason } = schedule;
  return [id, startDate, endDate, pauseReason, getPatternKey(schedule)].join('|');
}

/** Returns whether `previous` already gives the dates of `next`, the interval's anchor included. */
function isContinuation(previous: UnsavedSchedule, next: UnsavedSchedule): boolean {
  return (
    previous.endDate === null &&
    getPatternKey(previous) === getPatternKey(next) &&
    countDaysBetween(previous.startDate, next.startDate) % (next.intervalDays ?? 1) === 0
  );
}

/** Takes events in any order. Consecutive stops merge, and one before every start is dropped. */
export function toSchedules(events: readonly ScheduleEvent[]): UnsavedSchedule[] {
  const sortedEvents = sort(
    events,
    (event) => event.startDate,
    (event) => event.kind === 'stop',
  );
  const schedules: UnsavedSchedule[] = [];
  for (const event of sortedEvents) {
    const previous = schedules.at(-1);
    if (event.kind === 'start') {
      const { kind, ...fields } = event;
      const schedule = { ...fields, endDate: null, pauseReason: null };
      if (!previous || !isContinuation(previous, schedule)) schedules.push(schedule);
    } else if (previous) {
      previous.endDate ??= addDays(event.startDate, -1);
      previous.pauseReason ??= event.reason;
    }
  }
  return schedules;
}

/** Returns the writes that turn `storedSchedules` into `events`. */
export function getEventWrites(
  storedSchedules: readonly DoseSchedule[],
  events: readonly ScheduleEvent[],
): RecordWrite[] {
  const schedules = toSchedules(events);
  const ids = new Set(schedules.map(({ id }) => id));
  const storedKeys = new Set(storedSchedules.map(getContentKey));
  return [
    ...storedSchedules
      .filter(({ id }) => !ids.has(id))
      .map(({ id }) => toDeleteWrite('doseSchedule', id)),
    ...schedules
      .filter((schedule) => !storedKeys.has(getContentKey(schedule)))
      .map((schedule) => toSaveWrite('doseSchedule', schedule)),
  ];
}
