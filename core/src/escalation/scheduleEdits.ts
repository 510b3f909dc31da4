import { z } from 'zod';
import type { LocalDate } from '../dates/index.ts';
import { getPrescription } from '../doseLogging/index.ts';
import { sortSchedules, type DosePause } from '../doses/index.ts';
import {
  scheduleChoiceSchema,
  type ScheduleChoice,
  type ScheduleChoiceText,
} from '../forms/index.ts';
import type { DoseSchedule, RecordWrite } from '../records/index.ts';
import { createBoundedDateSchema, createDateBounds, type EditDateBounds } from './dateBounds.ts';
import {
  getEventWrites,
  listScheduleEvents,
  splitAtStart,
  type ScheduleStart,
} from './scheduleEvents.ts';
import { addStart, insertStart } from './scheduleInsertion.ts';
import {
  getTrackingStartDate,
  listMedicationCourses,
  type TreatmentHistory,
} from './treatmentHistory.ts';

export interface ScheduleChange<Schedule = ScheduleChoice> {
  schedule: Schedule;
  /** For an interval, also the first dose. */
  startDate: LocalDate;
}

export function createScheduleChangeSchema(
  bounds: EditDateBounds,
): z.ZodType<ScheduleChange, ScheduleChange<ScheduleChoiceText>> {
  return z.object({ schedule: scheduleChoiceSchema, startDate: createBoundedDateSchema(bounds) });
}

/** A new schedule cannot reach into untracked time. An edited one stays between its neighbours. */
export function getScheduleDateBounds(
  history: TreatmentHistory,
  editedSchedule: DoseSchedule | null,
): EditDateBounds {
  const { today } = history;
  if (!editedSchedule) return createDateBounds(today, { from: [getTrackingStartDate(history)] });

  const [before, [next]] = splitAtStart(listScheduleEvents(history.schedules), editedSchedule.id);
  const course = listMedicationCourses(history).find(
    ({ medication }) => medication.id === editedSchedule.medicationId,
  );
  return createDateBounds(today, {
    from: [course?.previous && course.startDate],
    after: [before.at(-1)?.startDate],
    [next?.kind === 'stop' ? 'through' : 'before']: [next?.startDate],
  });
}

export function getResumeDateBounds(pause: DosePause, today: LocalDate): EditDateBounds {
  return createDateBounds(today, { from: [pause.startDate], through: [pause.endDate] });
}

/**
 * Starts a schedule, which also ends a pause. It replaces the medication's later planned schedules;
 * a planned pause remains, and resumes with the new one.
 */
export function getNewScheduleWrites(
  history: TreatmentHistory,
  { schedule, startDate }: ScheduleChange,
  id: string,
): RecordWrite[] {
  const medicationId = getPrescription(history, startDate).medication.id;
  const events = addStart(
    history,
    listScheduleEvents(history.schedules),
    { kind: 'start', id, medicationId, ...schedule, startDate },
    (laterStart) =>
      laterStart.medicationId === medicationId && laterStart.startDate > history.today,
  );
  return getEventWrites(history.schedules, events);
}

export function getScheduleCorrectionWrites(
  history: TreatmentHistory,
  { schedule, startDate }: ScheduleChange,
  editedSchedule: DoseSchedule,
): RecordWrite[] {
  const { id, medicationId } = editedSchedule;
  const start: ScheduleStart = { kind: 'start', id, medicationId, ...schedule, startDate };
  const events = listScheduleEvents(history.schedules);
  return getEventWrites(
    history.schedules,
    startDate === editedSchedule.startDate
      ? events.map((event) => (event.kind === 'start' && event.id === id ? start : event))
      : insertStart(history, splitAtStart(events, id).flat(), start),
  );
}

export function findFirstSchedule(
  { schedules }: TreatmentHistory,
  medicationId: string,
): DoseSchedule | null {
  return (
    sortSchedules(schedules).find((schedule) => schedule.medicationId === medicationId) ?? null
  );
}

/** A medication keeps its first schedule. */
export function canDeleteSchedule(history: TreatmentHistory, schedule: DoseSchedule): boolean {
  return findFirstSchedule(history, schedule.medicationId)?.id !== schedule.id;
}

/** The previous schedule, or the pause that `scheduleId` ended, continues in its place. */
export function getScheduleRemovalWrites(
  { schedules }: TreatmentHistory,
  scheduleId: string,
): RecordWrite[] {
  return getEventWrites(schedules, splitAtStart(listScheduleEvents(schedules), scheduleId).flat());
}
