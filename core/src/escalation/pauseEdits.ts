import { z } from 'zod';
import type { LocalDate } from '../dates/index.ts';
import { findPauseOnDate, listPauses, sortSchedules, type DosePause } from '../doses/index.ts';
import { parseField } from '../forms/index.ts';
import { PAUSE_REASONS, type PauseReason, type RecordWrite } from '../records/index.ts';
import { createBoundedDateSchema, createDateBounds, type EditDateBounds } from './dateBounds.ts';
import { getEventWrites, listScheduleEvents, type ScheduleEvent } from './scheduleEvents.ts';
import { insertStart } from './scheduleInsertion.ts';
import type { TreatmentHistory } from './treatmentHistory.ts';

export interface PauseChange {
  reason: PauseReason;
  startDate: LocalDate;
  /** When set, the paused schedule starts again on this date. */
  resumeDate: LocalDate | null;
}

export interface PauseText {
  reason: PauseReason | null;
  startDate: LocalDate;
  hasResumeDate: boolean;
  resumeDate: LocalDate;
}

/** Returns today's pause, or else a planned one that no schedule ends. */
export function findResumablePause({ schedules, today }: TreatmentHistory): DosePause | null {
  return (
    findPauseOnDate({ schedules, date: today }) ??
    listPauses(schedules).find(({ endDate }) => endDate === null) ??
    null
  );
}

/** Returns the date on which a stored schedule would end a pause that starts on `startDate`. */
export function findResumeDate(history: TreatmentHistory, startDate: LocalDate): LocalDate | null {
  const schedules = sortSchedules(history.schedules);
  return schedules.find((schedule) => schedule.startDate > startDate)?.startDate ?? null;
}

export function getPauseDateBounds(
  { schedules, today }: TreatmentHistory,
  editedPause: DosePause | null,
): EditDateBounds {
  const schedule = editedPause
    ? schedules.find(({ id }) => id === editedPause.scheduleId)
    : sortSchedules(schedules)[0];
  return createDateBounds(today, { from: [schedule?.startDate], through: [editedPause?.endDate] });
}

function listOtherEvents(history: TreatmentHistory, pause: DosePause | null): ScheduleEvent[] {
  return listScheduleEvents(history.schedules).filter(
    ({ kind, startDate }) => kind === 'start' || startDate !== pause?.startDate,
  );
}

export function createPauseTextSchema(
  history: TreatmentHistory,
  editedPause: DosePause | null,
): z.ZodType<PauseChange, PauseText> {
  const { schedules, today } = history;
  return z
    .object({
      reason: z.enum(PAUSE_REASONS).nullable().pipe(z.enum(PAUSE_REASONS, 'Choose a reason.')),
      startDate: createBoundedDateSchema(getPauseDateBounds(history, editedPause)).refine(
        (date) => editedPause !== null || !findPauseOnDate({ schedules, date }),
        'You already have a pause on that day.',
      ),
      hasResumeDate: z.boolean(),
      resumeDate: z.string(),
    })
    .transform(({ reason, startDate, hasResumeDate, resumeDate }, context) => {
      if (!hasResumeDate) return { reason, startDate, resumeDate: null };

      const next = listOtherEvents(history, editedPause).find(
        (event) => event.startDate > startDate,
      );
      const resumeSchema = createBoundedDateSchema(
        createDateBounds(today, { after: [startDate], before: [next?.startDate] }),
      );
      return {
        reason,
        startDate,
        resumeDate: parseField(context, 'resumeDate', resumeSchema, resumeDate),
      };
    });
}

export function getPauseWrites(
  history: TreatmentHistory,
  { reason, startDate, resumeDate }: PauseChange,
  { editedPause, resumeScheduleId }: { editedPause: DosePause | null; resumeScheduleId: string },
): RecordWrite[] {
  const events = listOtherEvents(history, editedPause);
  const pausedStart = events
    .filter((event) => event.kind === 'start')
    .findLast((start) => start.startDate <= startDate);
  events.push({ kind: 'stop', startDate, reason });
  if (!resumeDate || !pausedStart) return getEventWrites(history.schedules, events);

  const resumption = { ...pausedStart, id: resumeScheduleId, startDate: resumeDate };
  return getEventWrites(history.schedules, insertStart(history, events, resumption));
}

/** The schedule that ended the pause remains if it has other days or another interval anchor. */
export function getPauseRemovalWrites(history: TreatmentHistory, pause: DosePause): RecordWrite[] {
  return getEventWrites(history.schedules, listOtherEvents(history, pause));
}
