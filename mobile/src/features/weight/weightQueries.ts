import {
  getWeightEntryId,
  listDailyWeights,
  summarizeWeightProgress,
  type LocalDate,
} from '@evenstep/core';
import { getProfile } from '../../db/profiles.ts';
import { defineQuery } from '../../db/query.ts';
import { findRecord, listRecords } from '../../db/records.ts';
import { findFirstManualWeightEntry, findLatestWeightEntry } from '../../db/weightEntries.ts';

/** Reads at most two entries: the latest, and the baseline when the profile has none. */
export const weightProgressQuery = defineQuery(['profile', 'weightEntry'], (database) => {
  const profile = getProfile(database);
  const weightEntries = [
    profile.startWeightKg === null ? findFirstManualWeightEntry(database) : null,
    findLatestWeightEntry(database),
  ].filter((entry) => entry !== null);
  return summarizeWeightProgress({ profile, weightEntries });
});

/** The progress as of `date` if `weightKg` were saved in place of the entry `editedId`. */
export const weightPreviewQuery = defineQuery(
  ['profile', 'weightEntry'],
  (database, date: LocalDate, weightKg: number | undefined, editedId: string | undefined) => {
    if (weightKg === undefined) return null;
    const firstEntry = findFirstManualWeightEntry(database, editedId);
    const earlierEntries = firstEntry && firstEntry.date < date ? [firstEntry] : [];
    return summarizeWeightProgress({
      profile: getProfile(database),
      weightEntries: [...earlierEntries, { date, weightKg, source: 'manual' }],
    });
  },
);

export const manualWeightQuery = defineQuery(['weightEntry'], (database, date: LocalDate) =>
  findRecord(database, 'weightEntry', getWeightEntryId({ date, source: 'manual' })),
);

/** One entry for each date, newest first. */
export const weightHistoryQuery = defineQuery(['weightEntry'], (database) =>
  listDailyWeights(listRecords(database, 'weightEntry')).reverse(),
);
