import { toEpochDay, type LocalDate } from '../dates/index.ts';
import { compareStrings } from '../doses/index.ts';
import type { Profile, WeightEntry } from '../records/index.ts';

export type DatedWeight = Pick<WeightEntry, 'date' | 'weightKg' | 'source'>;

export interface WeightBaseline {
  weightKg: number;
  /** Null for a start weight that was saved without a date. */
  date: LocalDate | null;
}

/** Returns one entry for each date, oldest first. A manual entry overrides a health-store one. */
export function listDailyWeights<Entry extends DatedWeight>(
  weightEntries: readonly Entry[],
): Entry[] {
  const entriesByDate = new Map<LocalDate, Entry>();
  for (const entry of weightEntries) {
    if (entry.source === 'manual' || !entriesByDate.has(entry.date)) {
      entriesByDate.set(entry.date, entry);
    }
  }
  return [...entriesByDate.values()].sort((first, second) =>
    compareStrings(first.date, second.date),
  );
}

export function findLatestWeight<Entry extends DatedWeight>(
  weightEntries: readonly Entry[],
): Entry | null {
  return listDailyWeights(weightEntries).at(-1) ?? null;
}

/** Returns the daily weight nearest to `date`; of two equally near, the earlier one. */
export function findNearestWeight<Entry extends DatedWeight>(
  weightEntries: readonly Entry[],
  date: LocalDate,
): Entry | null {
  const day = toEpochDay(date);
  const getDistance = (entry: Entry): number => Math.abs(toEpochDay(entry.date) - day);
  return listDailyWeights(weightEntries).reduce<Entry | null>(
    (nearest, entry) => (nearest && getDistance(nearest) <= getDistance(entry) ? nearest : entry),
    null,
  );
}

/** Returns the profile's start weight, or else the first manual entry. */
export function findWeightBaseline(input: {
  profile: Pick<Profile, 'startWeightKg' | 'startWeightDate'>;
  weightEntries: readonly DatedWeight[];
}): WeightBaseline | null {
  const { startWeightKg, startWeightDate } = input.profile;
  if (startWeightKg !== null) return { weightKg: startWeightKg, date: startWeightDate };

  const entry = listDailyWeights(input.weightEntries).find(({ source }) => source === 'manual');
  return entry ? { weightKg: entry.weightKg, date: entry.date } : null;
}

export function isSinceBaseline(entry: DatedWeight, baseline: WeightBaseline): boolean {
  return baseline.date === null || entry.date >= baseline.date;
}
