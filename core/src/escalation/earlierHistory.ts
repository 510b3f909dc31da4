import { max } from 'd3-array';
import type { LocalDate } from '../dates/index.ts';
import {
  getWeightEntryId,
  toDeleteWrite,
  toSaveWrite,
  type DoseLevel,
  type Medication,
  type Profile,
  type RecordFields,
  type RecordWrite,
  type WeightEntry,
} from '../records/index.ts';
import { createDateBounds, type EditDateBounds } from './dateBounds.ts';
import { getLevelReplacementWrites } from './levelEdits.ts';
import {
  getTrackingStartDate,
  listMedicationCourses,
  type TreatmentHistory,
} from './treatmentHistory.ts';

/** The first medication's levels up to the start of tracking. */
export interface UntrackedLevels {
  medication: Medication;
  trackingDate: LocalDate;
  /** The level in force when tracking began. */
  lastLevel: DoseLevel;
  lastLevelBounds: EditDateBounds;
  earlierLevels: DoseLevel[];
}

export interface EarlierHistory {
  lastLevelDate: LocalDate;
  earlierLevels: Omit<RecordFields<'doseLevel'>, 'medicationId'>[];
  startWeightKg: number | null;
  startWeightDate: LocalDate;
}

/** Returns null before the first onboarding step. */
export function findUntrackedLevels(history: TreatmentHistory): UntrackedLevels | null {
  const [course] = listMedicationCourses(history);
  if (!course) return null;

  const trackingDate = getTrackingStartDate(history);
  const levels = course.levels.filter(({ startDate }) => startDate <= trackingDate);
  const lastLevel = levels.at(-1) ?? course.levels[0];
  return {
    medication: course.medication,
    trackingDate,
    lastLevel,
    lastLevelBounds: createDateBounds(history.today, {
      through: [max([trackingDate, lastLevel.startDate]), course.endDate],
    }),
    earlierLevels: levels.slice(0, -1),
  };
}

/** A start weight from tracked time is a current weight, which an earlier start does not reuse. */
export function findEarlierStartWeightKg(
  profile: Profile,
  { trackingDate }: UntrackedLevels,
): number | null {
  return profile.startWeightDate && profile.startWeightDate < trackingDate
    ? profile.startWeightKg
    : null;
}

/** Writes no schedule, so the earlier time has no due doses and shows as not tracked. */
export function getEarlierLevelWrites(
  { medication, lastLevel, earlierLevels }: UntrackedLevels,
  answers: EarlierHistory,
): RecordWrite[] {
  return getLevelReplacementWrites(
    [...earlierLevels, lastLevel],
    [
      ...answers.earlierLevels.map((level) => ({ ...level, medicationId: medication.id })),
      { ...lastLevel, startDate: answers.lastLevelDate },
    ],
  );
}

/**
 * Saves the start weight in the profile and as a weigh-in. Moving or clearing it does the same to
 * its weigh-in. Another weight on another date is a second measurement, so the first one stays.
 */
export function getEarlierWeightWrites(
  stored: { untracked: UntrackedLevels; profile: Profile; weightEntries: readonly WeightEntry[] },
  { startWeightKg: weightKg, startWeightDate: date }: EarlierHistory,
): RecordWrite[] {
  const { untracked, profile, weightEntries } = stored;
  const storedKg = findEarlierStartWeightKg(profile, untracked);
  if (weightKg === storedKg && (weightKg === null || date === profile.startWeightDate)) return [];

  const startWeightDate = weightKg === null ? null : date;
  const isMovedOrCleared = weightKg === storedKg || weightKg === null;
  const storedId =
    profile.startWeightDate &&
    getWeightEntryId({ date: profile.startWeightDate, source: 'manual' });
  const writes = weightEntries
    .filter((entry) => isMovedOrCleared && entry.id === storedId && entry.weightKg === storedKg)
    .map(({ id }) => toDeleteWrite('weightEntry', id))
    .concat(toSaveWrite('profile', { ...profile, startWeightKg: weightKg, startWeightDate }));
  if (weightKg === null) return writes;

  const entry = { date, weightKg, source: 'manual' } as const;
  return [...writes, toSaveWrite('weightEntry', { ...entry, id: getWeightEntryId(entry) })];
}
