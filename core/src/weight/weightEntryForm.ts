import { z } from 'zod';
import type { LocalDate } from '../dates/index.ts';
import {
  FUTURE_LOG_MESSAGE,
  getWeightEntryId,
  localDateSchema,
  toDeleteWrite,
  toSaveWrite,
  type Profile,
  type RecordWrite,
  type WeightEntry,
} from '../records/index.ts';
import { createWeightSchema, type WeightFieldOptions } from './weightText.ts';

export interface WeightEntryText {
  weightText: string;
  date: LocalDate;
}

export type WeightEntryInput = Pick<WeightEntry, 'date' | 'weightKg'>;

export function createWeightEntryTextSchema(
  options: WeightFieldOptions & { latestDate: LocalDate },
): z.ZodType<WeightEntryInput, WeightEntryText> {
  return z
    .object({
      weightText: createWeightSchema(options),
      date: localDateSchema.refine((date) => date <= options.latestDate, FUTURE_LOG_MESSAGE),
    })
    .transform(({ weightText: weightKg, date }) => ({ date, weightKg }));
}

/** Saves a manual entry. The id derives from date and source, so a change of either moves it. */
export function getWeightEntryWrites(
  input: WeightEntryInput,
  editedEntry: WeightEntry | null,
): RecordWrite[] {
  const entry = { ...input, source: 'manual' } as const;
  const id = getWeightEntryId(entry);
  const writes = [toSaveWrite('weightEntry', { id, ...entry })];
  if (editedEntry && editedEntry.id !== id)
    writes.push(toDeleteWrite('weightEntry', editedEntry.id));
  return writes;
}

/** Onboarding stores the first weight twice: as an entry and as the profile's start weight. */
export function isStartWeightEntry(
  entry: WeightEntryInput,
  profile: Pick<Profile, 'startWeightKg' | 'startWeightDate'>,
): boolean {
  return entry.date === profile.startWeightDate && entry.weightKg === profile.startWeightKg;
}

/** Makes `entry` the profile's start weight; null clears it. */
export function toStartWeightWrite(profile: Profile, entry: WeightEntryInput | null): RecordWrite {
  return toSaveWrite('profile', {
    ...profile,
    startWeightKg: entry?.weightKg ?? null,
    startWeightDate: entry?.date ?? null,
  });
}
