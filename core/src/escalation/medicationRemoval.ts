import { toDeleteWrite, type DoseLog, type RecordWrite } from '../records/index.ts';
import { findFirstSchedule } from './scheduleEdits.ts';
import {
  getEventWrites,
  listScheduleEvents,
  splitAtStart,
  type ScheduleEvent,
} from './scheduleEvents.ts';
import { replaceStarts } from './scheduleInsertion.ts';
import type { MedicationCourse, TreatmentHistory } from './treatmentHistory.ts';

/** Another medication must have started by today. */
export function canRemoveMedication(
  { today }: TreatmentHistory,
  course: MedicationCourse,
): boolean {
  return course.previous !== null || (course.endDate !== null && course.endDate < today);
}

export function listCourseLogs(history: TreatmentHistory, course: MedicationCourse): DoseLog[] {
  return history.doseLogs.filter(({ medicationId }) => medicationId === course.medication.id);
}

function listRemainingEvents(
  history: TreatmentHistory,
  { medication, previous }: MedicationCourse,
): ScheduleEvent[] {
  const events = listScheduleEvents(history.schedules);
  const isRemoved = (event: ScheduleEvent): boolean =>
    event.kind === 'start' && event.medicationId === medication.id;
  if (!previous) return events.filter((event) => !isRemoved(event));

  const [before, after] = splitAtStart(events, findFirstSchedule(history, medication.id)?.id);
  const previousStart = before.findLast((event) => event.kind === 'start');
  const medicationId = previous.medication.id;
  if (previousStart?.medicationId === medicationId)
    return [...before, ...replaceStarts(after, previousStart, isRemoved)];

  // The previous medication never had a dose due, so it has no schedule of its own to continue.
  return events.map((event) => (isRemoved(event) ? { ...event, medicationId } : event));
}

/**
 * Removes a course, so that the previous one continues; pauses remain. Kept logs keep the
 * medication record too, because their amounts mean nothing under another product's name.
 */
export function getMedicationRemovalWrites(
  history: TreatmentHistory,
  course: MedicationCourse,
  logHandling: 'keep' | 'delete',
): RecordWrite[] {
  const medicationId = course.medication.id;
  const logs = listCourseLogs(history, course);
  const writes = [
    ...history.levels
      .filter((level) => level.medicationId === medicationId)
      .map(({ id }) => toDeleteWrite('doseLevel', id)),
    ...getEventWrites(history.schedules, listRemainingEvents(history, course)),
  ];
  if (logHandling === 'keep' && logs.length > 0) return writes;
  return [
    ...writes,
    ...logs.map(({ id }) => toDeleteWrite('doseLog', id)),
    toDeleteWrite('medication', medicationId),
  ];
}
