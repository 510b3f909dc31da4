import {
  getChartRange,
  getWeightEntryId,
  getWeightSeries,
  listDailyWeights,
  MIN_RECORD_DATE,
  summarizeWeightProgress,
  type ChartRangePreset,
  type LocalDate,
} from '@evenstep/core';
import { getProfile } from '../../db/profiles.ts';
import { defineQuery } from '../../db/query.ts';
import { findRecord, listRecords } from '../../db/records.ts';
import {
  findFirstManualWeightEntry,
  findFirstWeightDate,
  findLatestWeightEntry,
  listDatedWeightsSince,
} from '../../db/weightEntries.ts';

/** Reads at most two entries: the latest, and the baseline when the profile has none. */
export const weightProgressQuery = defineQuery(['profile', 'weightEntry'], (database) => {
  const profile = getProfile(database);
  const weightEntries = [
    profile.startWeightKg === null ? findFirstManualWeightEntry(database) : null,
    findLatestWeightEntry(database),
  ].filter((entry) => entry !== null);
  return summarizeWeightProgress({ profile, weightEntries });
});

export const weightSeriesQuery = defineQuery(
  ['profile', 'weightEntry'],
  (database, preset: ChartRangePreset, today: LocalDate) => {
    const { startDate } = getChartRange({ preset, firstDate: MIN_RECORD_DATE, today });
    return getWeightSeries({
      profile: getProfile(database),
      weightEntries: listDatedWeightsSince(database, startDate),
      firstEntryDate: findFirstWeightDate(database),
      preset,
      today,
    });
  },
);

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
