import { z } from 'zod';
import type { Treatment } from '../doseLogging/index.ts';
import { createDoseTextSchema } from '../forms/index.ts';
import type { DecimalSeparator } from '../numbers/index.ts';
import {
  doseLevelSchema,
  getDoseLevelId,
  toDeleteWrite,
  toSaveWrite,
  type DoseLevel,
  type Medication,
  type RecordFields,
  type RecordWrite,
} from '../records/index.ts';
import { createBoundedDateSchema, createDateBounds, type EditDateBounds } from './dateBounds.ts';
import {
  listMedicationCourses,
  type MedicationCourse,
  type TreatmentHistory,
} from './treatmentHistory.ts';

type LevelFields = RecordFields<'doseLevel'>;

export interface LevelText extends Pick<LevelFields, 'startDate' | 'changeReason' | 'note'> {
  amountText: string;
}

function findLevelCourse(treatment: Treatment, level: DoseLevel): MedicationCourse | undefined {
  return listMedicationCourses(treatment).find(({ levels }) =>
    levels.some(({ id }) => id === level.id),
  );
}

/** Returns whether `level` records a switch, which owns its date and its removal. */
export function isSwitchLevel(treatment: Treatment, level: DoseLevel): boolean {
  const hasEarlierLevel = treatment.levels.some(
    (other) => other.medicationId === level.medicationId && other.startDate < level.startDate,
  );
  return !hasEarlierLevel && Boolean(findLevelCourse(treatment, level)?.previous);
}

/** A medication keeps a level that has started, so that a planned amount never applies early. */
export function canDeleteLevel(history: TreatmentHistory, level: DoseLevel): boolean {
  const hasReplacement = history.levels.some(
    ({ id, medicationId, startDate }) =>
      id !== level.id &&
      medicationId === level.medicationId &&
      (startDate <= history.today || startDate < level.startDate),
  );
  return hasReplacement && !isSwitchLevel(history, level);
}

/** A new level can have any date. An edited one stays within the course of its medication. */
export function getLevelDateBounds(
  history: TreatmentHistory,
  editedLevel: DoseLevel | null,
): EditDateBounds {
  const { today } = history;
  if (!editedLevel) return createDateBounds(today, {});
  if (isSwitchLevel(history, editedLevel))
    return { minimumDate: editedLevel.startDate, maximumDate: editedLevel.startDate };

  const course = findLevelCourse(history, editedLevel);
  return createDateBounds(today, {
    from: [course?.previous && course.startDate],
    through: [course?.endDate, canDeleteLevel(history, editedLevel) ? null : today],
  });
}

export function createLevelTextSchema(options: {
  medication: Medication;
  bounds: EditDateBounds;
  decimalSeparator: DecimalSeparator;
}): z.ZodType<LevelFields, LevelText> {
  const { medication, bounds, decimalSeparator } = options;
  return z
    .object({
      amountText: createDoseTextSchema(medication.productId, decimalSeparator),
      startDate: createBoundedDateSchema(bounds),
      changeReason: doseLevelSchema.shape.changeReason,
      note: doseLevelSchema.shape.note,
    })
    .transform(({ amountText: amountMg, ...fields }) => ({
      ...fields,
      amountMg,
      medicationId: medication.id,
    }));
}

/** Returns the levels that saving `level` replaces, because they start on its date. */
export function listReplacedLevels(
  { levels }: Treatment,
  level: LevelFields,
  editedLevel: DoseLevel | null,
): DoseLevel[] {
  return levels.filter(
    ({ id, startDate }) => startDate === level.startDate && id !== editedLevel?.id,
  );
}

/** Saves `newLevels`, and deletes each of `oldLevels` whose derived id none of them has. */
export function getLevelReplacementWrites(
  oldLevels: readonly DoseLevel[],
  newLevels: readonly LevelFields[],
): RecordWrite[] {
  const newIds = new Set(newLevels.map(getDoseLevelId));
  return [
    ...oldLevels
      .filter(({ id }) => !newIds.has(id))
      .map(({ id }) => toDeleteWrite('doseLevel', id)),
    ...newLevels.map((level) => toSaveWrite('doseLevel', { ...level, id: getDoseLevelId(level) })),
  ];
}

export function getLevelWrites(
  treatment: Treatment,
  level: LevelFields,
  editedLevel: DoseLevel | null,
): RecordWrite[] {
  const oldLevels = listReplacedLevels(treatment, level, editedLevel).concat(editedLevel ?? []);
  return getLevelReplacementWrites(oldLevels, [level]);
}
