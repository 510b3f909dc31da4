import {
  getWeightEntryId,
  toDeleteWrite,
  toSaveWrite,
  type Profile,
  type RecordWrite,
  type WeightEntry,
} from '../records/index.ts';
import type { EarlierHistory, UntrackedLevels } from './earlierHistory.ts';

/** A start weight from tracked time is a current weight, which an earlier start does not reuse. */
export function findEarlierStartWeightKg(
  profile: Profile,
  { trackingDate }: UntrackedLevels,
): number | null {
  return profile.startWeightDate && profile.startWeightDate < trackingDate
    ? profile.startWeightKg
    : null;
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
