import { z } from 'zod';
import { getLocalDate, type LocalDate } from '../dates/index.ts';
import {
  createMedicationChoiceSchema,
  scheduleChoiceSchema,
  type MedicationChoice,
  type MedicationChoiceText,
  type ScheduleChoice,
  type ScheduleChoiceText,
} from '../forms/index.ts';
import type { DecimalSeparator } from '../numbers/index.ts';
import { toSaveWrite, type DoseLevel, type RecordWrite } from '../records/index.ts';
import { createBoundedDateSchema, createDateBounds, type EditDateBounds } from './dateBounds.ts';
import { getLevelReplacementWrites } from './levelEdits.ts';
import {
  findFirstSchedule,
  getScheduleCorrectionWrites,
  getScheduleDateBounds,
  type ScheduleChange,
} from './scheduleEdits.ts';
import {
  getEventWrites,
  listScheduleEvents,
  splitAtStart,
  type ScheduleStart,
} from './scheduleEvents.ts';
import { addStart, deferStart, insertStart } from './scheduleInsertion.ts';
import {
  getTrackingStartDate,
  isTrackedFromStart,
  type MedicationCourse,
  type TreatmentHistory,
} from './treatmentHistory.ts';

/** `schedule` is null when the correction of a switch in untracked time leaves the schedules. */
export type MedicationSwitch = ScheduleChange<ScheduleChoice | null> & {
  medication: MedicationChoice;
};
export type SwitchText = ScheduleChange<ScheduleChoiceText | null> & {
  medication: MedicationChoiceText;
};

/** The courses on each side of a switch. `editedCourse` is null for a new switch. */
export interface SwitchCourses {
  previousCourse: MedicationCourse;
  editedCourse: MedicationCourse | null;
}

export function toCourseChoice({ medication, levels }: MedicationCourse): MedicationChoice {
  return { ...medication, amountMg: levels[0].amountMg };
}

export function createSwitchTextSchema(
  bounds: EditDateBounds,
  decimalSeparator: DecimalSeparator,
): z.ZodType<MedicationSwitch, SwitchText> {
  return z.object({
    medication: createMedicationChoiceSchema(decimalSeparator),
    schedule: scheduleChoiceSchema.nullable(),
    startDate: createBoundedDateSchema(bounds),
  });
}

/** A switch follows the start of the previous course and precedes the later changes of its own. */
export function getSwitchDateBounds(
  history: TreatmentHistory,
  { previousCourse, editedCourse }: SwitchCourses,
): EditDateBounds {
  const schedule = editedCourse && findFirstSchedule(history, editedCourse.medication.id);
  const latestDate =
    editedCourse && !isTrackedFromStart(history, editedCourse)
      ? getTrackingStartDate(history)
      : getScheduleDateBounds(history, schedule).maximumDate;
  return createDateBounds(history.today, {
    after: [previousCourse.startDate],
    before: [editedCourse?.levels[1]?.startDate],
    through: [editedCourse?.endDate, latestDate],
  });
}

/** Returns what the previous medication has from `startDate` on. A switch deletes only the levels. */
export function getSwitchOverlap(
  { doseLogs }: TreatmentHistory,
  { levels, medication }: MedicationCourse,
  startDate: LocalDate,
): { levels: DoseLevel[]; logCount: number } {
  const logs = doseLogs.filter(
    ({ medicationId, takenAt, utcOffsetMinutes }) =>
      medicationId === medication.id && getLocalDate(takenAt, utcOffsetMinutes) >= startDate,
  );
  return { levels: levels.filter((level) => level.startDate >= startDate), logCount: logs.length };
}

function getProductWrites(
  { doseLogs }: TreatmentHistory,
  { name, productId, form }: MedicationChoice,
  { id, reminderTime }: { id: string; reminderTime: string },
): RecordWrite[] {
  const siteWrites = doseLogs
    .filter((log) => form === 'oral' && log.medicationId === id && log.site !== null)
    .map((log) => toSaveWrite('doseLog', { ...log, site: null }));
  return [toSaveWrite('medication', { id, name, productId, form, reminderTime }), ...siteWrites];
}

/** Corrects the product and first amount of `course`. Its logs keep their amounts. */
export function getMedicationCorrectionWrites(
  history: TreatmentHistory,
  choice: MedicationChoice,
  { medication, levels: [firstLevel] }: MedicationCourse,
): RecordWrite[] {
  return [
    ...getProductWrites(history, choice, medication),
    toSaveWrite('doseLevel', { ...firstLevel, amountMg: choice.amountMg }),
  ];
}

function getSwitchScheduleWrites(
  history: TreatmentHistory,
  { schedule, startDate }: ScheduleChange,
  editedCourse: MedicationCourse | null,
  ids: Pick<ScheduleStart, 'id' | 'medicationId'>,
): RecordWrite[] {
  const edited = findFirstSchedule(history, ids.medicationId);
  if (edited && startDate === editedCourse?.startDate)
    return getScheduleCorrectionWrites(history, { schedule, startDate: edited.startDate }, edited);

  // A switch in untracked time must not make doses due there.
  const start = deferStart(
    { kind: 'start', ...ids, ...schedule, startDate },
    getTrackingStartDate(history),
  );
  const events = listScheduleEvents(history.schedules);
  if (!edited) {
    const otherEvents = events.filter(
      (event) => event.startDate < startDate || event.startDate > start.startDate,
    );
    return getEventWrites(
      history.schedules,
      addStart(history, otherEvents, start, () => true),
    );
  }
  const [before, after] = splitAtStart(events, edited.id);
  const otherEvents = [...before.filter((event) => event.startDate < startDate), ...after];
  return getEventWrites(
    history.schedules,
    insertStart(history, otherEvents, { ...start, id: edited.id }),
  );
}

/** Records or corrects a switch. `newIds` name the records of a new one. */
export function getSwitchWrites(
  history: TreatmentHistory,
  change: MedicationSwitch,
  { previousCourse, editedCourse }: SwitchCourses,
  newIds: { medicationId: string; scheduleId: string },
): RecordWrite[] {
  const { medication: choice, schedule, startDate } = change;
  const medication = editedCourse?.medication ?? {
    ...previousCourse.medication,
    id: newIds.medicationId,
  };
  const medicationId = medication.id;
  const firstLevel = editedCourse?.levels[0];
  const oldLevels = getSwitchOverlap(history, previousCourse, startDate).levels.concat(
    firstLevel ?? [],
  );
  const { changeReason = null, note = null } = firstLevel ?? {};
  const level = { medicationId, amountMg: choice.amountMg, startDate, changeReason, note };
  const ids = { id: newIds.scheduleId, medicationId };
  return [
    ...getProductWrites(history, choice, medication),
    ...getLevelReplacementWrites(oldLevels, [level]),
    ...(schedule
      ? getSwitchScheduleWrites(history, { schedule, startDate }, editedCourse, ids)
      : []),
  ];
}
