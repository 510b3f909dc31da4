import { addDays, countDaysBetween, getLocalDate, type LocalDate } from '../dates/index.ts';
import { matchDoseLogs } from '../doses/index.ts';
import { isPause, toSchedules, type ScheduleEvent, type ScheduleStart } from './scheduleEvents.ts';
import type { TreatmentHistory } from './treatmentHistory.ts';

/** Moves `start` to `earliestDate` or later. An interval moves by whole cycles, to keep its dates. */
export function deferStart(start: ScheduleStart, earliestDate: LocalDate): ScheduleStart {
  const cycleDays = start.intervalDays ?? 1;
  const dayCount = Math.max(countDaysBetween(start.startDate, earliestDate), 0);
  const startDate = addDays(start.startDate, Math.ceil(dayCount / cycleDays) * cycleDays);
  return { ...start, startDate };
}

/** Returns the last date of `start` that would take its log from a date before `start`. */
function findConflictingDate(
  history: TreatmentHistory,
  events: readonly ScheduleEvent[],
  start: ScheduleStart,
): LocalDate | undefined {
  const schedules = toSchedules([...events, start]);
  const newDoses = matchDoseLogs({ ...history, schedules }).scheduledDoses;
  const unmatchedDates = new Set(
    newDoses.filter((dose) => !dose.doseLogId).map(({ date }) => date),
  );
  // After a pause, a log outside every earlier window is the first dose, not a late one.
  const isResumption = isPause(events.findLast(({ startDate }) => startDate < start.startDate));
  const displacedLogs = matchDoseLogs(history)
    .scheduledDoses.filter(({ date }) => date < start.startDate && unmatchedDates.has(date))
    .filter(({ status }) => status === 'on_time' || (status === 'late' && !isResumption))
    .flatMap(({ doseLogId }) => history.doseLogs.find(({ id }) => id === doseLogId) ?? []);

  return newDoses.findLast(({ date, doseLogId }) =>
    displacedLogs.some(
      (log) => log.id === doseLogId && date <= getLocalDate(log.takenAt, log.utcOffsetMinutes),
    ),
  )?.date;
}

/**
 * Adds `start` to `events`. When a delayed dose of the previous schedule was taken on one of the
 * new dates, the new schedule begins after that date, so that the earlier week keeps its log.
 */
export function insertStart(
  history: TreatmentHistory,
  events: readonly ScheduleEvent[],
  start: ScheduleStart,
): ScheduleEvent[] {
  const conflictingDate = findConflictingDate(history, events, start);
  if (!conflictingDate || conflictingDate < start.startDate) return [...events, start];

  const deferredStart = deferStart(start, addDays(conflictingDate, 1));
  const isSuperseded = events.some(
    ({ startDate }) => startDate >= start.startDate && startDate <= deferredStart.startDate,
  );
  const stop = { kind: 'stop', startDate: start.startDate, reason: null } as const;
  return isSuperseded ? [...events, start] : [...events, stop, deferredStart];
}

/** Removes the starts that `isReplaced` accepts. One that ends a pause becomes `replacement`. */
export function replaceStarts(
  events: readonly ScheduleEvent[],
  replacement: ScheduleStart,
  isReplaced: (start: ScheduleStart) => boolean,
): ScheduleEvent[] {
  return events.flatMap((event, index): ScheduleEvent[] => {
    if (event.kind === 'stop') {
      const next = events[index + 1];
      const defersReplacedStart = !isPause(event) && next?.kind === 'start' && isReplaced(next);
      return defersReplacedStart ? [] : [event];
    }
    if (!isReplaced(event)) return [event];
    const { id, startDate } = event;
    return isPause(events[index - 1]) ? [{ ...replacement, id, startDate }] : [];
  });
}

/** Adds a new `start`, which replaces the events on its date and the later starts in `isReplaced`. */
export function addStart(
  history: TreatmentHistory,
  events: readonly ScheduleEvent[],
  start: ScheduleStart,
  isReplaced: (laterStart: ScheduleStart) => boolean,
): ScheduleEvent[] {
  const earlierEvents = events.filter(({ startDate }) => startDate < start.startDate);
  const laterEvents = events.filter(({ startDate }) => startDate > start.startDate);
  return insertStart(
    history,
    [...earlierEvents, ...replaceStarts(laterEvents, start, isReplaced)],
    start,
  );
}
