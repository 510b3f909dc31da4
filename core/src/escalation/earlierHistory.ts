import { max } from 'd3-array';
import type { LocalDate } from '../dates/index.ts';
import type { Prescription } from '../doseLogging/index.ts';
import {
  toDeleteWrite,
  toSaveWrite,
  type DoseLevel,
  type Medication,
  type RecordFields,
  type RecordWrite,
} from '../records/index.ts';
import { createDateBounds, type EditDateBounds } from './dateBounds.ts';
import { getLevelReplacementWrites } from './levelEdits.ts';
import {
  getTrackingStartDate,
  listMedicationCourses,
  type TreatmentHistory,
} from './treatmentHistory.ts';

/** The levels of every medication up to the start of tracking. */
export interface UntrackedLevels {
  trackingDate: LocalDate;
  /** The medication and the level in force when tracking began. */
  medication: Medication;
  lastLevel: DoseLevel;
  lastLevelBounds: EditDateBounds;
  /** Oldest first. */
  earlierLevels: Prescription[];
}

export type EarlierMedication = Pick<Medication, 'id' | 'name' | 'productId' | 'form'>;

interface EarlierLevel extends Omit<RecordFields<'doseLevel'>, 'medicationId'> {
  medication: EarlierMedication;
}

export interface EarlierHistory {
  lastLevelDate: LocalDate;
  earlierLevels: EarlierLevel[];
  startWeightKg: number | null;
  startWeightDate: LocalDate;
}

/** Returns null before the first onboarding step. */
export function findUntrackedLevels(history: TreatmentHistory): UntrackedLevels | null {
  const trackingDate = getTrackingStartDate(history);
  const prescriptions = listMedicationCourses(history)
    .flatMap(({ medication, levels }) => levels.map((level) => ({ medication, level })))
    .filter(({ level }, index) => index === 0 || level.startDate <= trackingDate);
  const last = prescriptions.at(-1);
  if (!last) return null;

  return {
    trackingDate,
    medication: last.medication,
    lastLevel: last.level,
    lastLevelBounds: createDateBounds(history.today, {
      through: [max([trackingDate, last.level.startDate])],
    }),
    earlierLevels: prescriptions.slice(0, -1),
  };
}

/** Saves each added medication, and deletes a removed one unless another record refers to it. */
function getEarlierMedicationWrites(
  history: TreatmentHistory,
  untracked: UntrackedLevels,
  answers: EarlierHistory,
): RecordWrite[] {
  const storedIds = new Set(untracked.earlierLevels.map(({ medication }) => medication.id));
  const medications = new Map(
    answers.earlierLevels.map(({ medication }) => [medication.id, medication]),
  );
  const otherRecords = [untracked.lastLevel, ...history.schedules, ...history.doseLogs];
  const { reminderTime } = untracked.medication;
  return [
    ...[...medications.values()]
      .filter(({ id }) => !history.medications.some((stored) => stored.id === id))
      .map((medication) => toSaveWrite('medication', { ...medication, reminderTime })),
    ...[...storedIds]
      .filter((id) => !medications.has(id))
      .filter((id) => !otherRecords.some(({ medicationId }) => medicationId === id))
      .map((id) => toDeleteWrite('medication', id)),
  ];
}

/** Writes no schedule, so the earlier time has no due doses and shows as not tracked. */
export function getEarlierLevelWrites(
  history: TreatmentHistory,
  untracked: UntrackedLevels,
  answers: EarlierHistory,
): RecordWrite[] {
  const { lastLevel } = untracked;
  const oldLevels = untracked.earlierLevels.map(({ level }) => level);
  const newLevels = answers.earlierLevels.map(({ medication, ...fields }) => ({
    ...fields,
    medicationId: medication.id,
  }));
  return [
    ...getEarlierMedicationWrites(history, untracked, answers),
    ...getLevelReplacementWrites(
      [...oldLevels, lastLevel],
      [...newLevels, { ...lastLevel, startDate: answers.lastLevelDate }],
    ),
  ];
}
