import {
  findStreakMilestoneDates,
  findWeightBaseline,
  findWeightMilestoneDates,
  getMilestoneDate,
  listMilestonesToCelebrate,
  MIN_RECORD_DATE,
  type LocalDate,
  type MilestoneDates,
  type MilestoneKind,
  type RecordFields,
  type RecordType,
} from '@evenstep/core';
import { listDoseTimes } from '../../db/doseLogs.ts';
import { findFirstDoseDate, findFirstWorkoutDate } from '../../db/milestones.ts';
import { getProfile } from '../../db/profiles.ts';
import { defineQuery } from '../../db/query.ts';
import { listRecords } from '../../db/records.ts';
import { defineSetting } from '../../db/settings.ts';
import {
  findFirstManualWeightEntry,
  findLowestWeightKg,
  listDatedWeightsSince,
} from '../../db/weightEntries.ts';
import type { Database } from '../../services/databaseFiles/DatabaseFiles.ts';

interface MilestoneCheck {
  kinds: MilestoneKind[];
  recordTypes: RecordType[];
  findDates: (
    database: Database,
    today: LocalDate,
    remainingKinds: MilestoneKind[],
  ) => MilestoneDates;
}

/** Loads the history only when its lowest weight would earn one of `remainingKinds`. */
function findWeightDates(
  database: Database,
  today: LocalDate,
  remainingKinds: MilestoneKind[],
): MilestoneDates {
  const profile = getProfile(database);
  const firstEntry = findFirstManualWeightEntry(database);
  const baseline = findWeightBaseline({ profile, weightEntries: firstEntry ? [firstEntry] : [] });
  const weightKg = findLowestWeightKg(database);
  if (!baseline || weightKg === null) return {};

  const lowestEntry = { weightKg, date: baseline.date ?? today, source: 'manual' } as const;
  const possibleDates = findWeightMilestoneDates({
    profile,
    baseline,
    weightEntries: [lowestEntry],
  });
  if (!remainingKinds.some((kind) => possibleDates[kind])) return {};

  const weightEntries = listDatedWeightsSince(database, baseline.date ?? MIN_RECORD_DATE);
  return findWeightMilestoneDates({ profile, baseline, weightEntries });
}

const MILESTONE_CHECKS: MilestoneCheck[] = [
  {
    kinds: ['first_dose'],
    recordTypes: ['doseLog'],
    findDates: (database) => ({ first_dose: findFirstDoseDate(database) }),
  },
  {
    kinds: ['streak_4', 'streak_12'],
    recordTypes: ['doseLog', 'doseSchedule'],
    findDates: (database, today) =>
      findStreakMilestoneDates({
        schedules: listRecords(database, 'doseSchedule'),
        doseLogs: listDoseTimes(database),
        today,
      }),
  },
  {
    kinds: ['loss_5pct', 'loss_10pct', 'goal_reached'],
    recordTypes: ['weightEntry', 'profile'],
    findDates: findWeightDates,
  },
  {
    kinds: ['first_workout'],
    recordTypes: ['setLog'],
    findDates: (database) => ({ first_workout: findFirstWorkoutDate(database) }),
  },
];

export const MILESTONE_RECORD_TYPES = MILESTONE_CHECKS.flatMap(({ recordTypes }) => recordTypes);

/** The kinds that this phone has awarded and the user has not dismissed, in display order. */
export const celebrationQueueSetting = defineSetting<MilestoneKind[]>('celebrationQueue', []);

/** Reads a history only when `shouldCheckType` accepts it and one of its kinds is not awarded. */
export function findMilestonesToCelebrate(
  database: Database,
  today: LocalDate,
  shouldCheckType: (type: RecordType) => boolean,
): RecordFields<'milestone'>[] {
  const milestones = listRecords(database, 'milestone');
  const awardedKinds = new Set(milestones.map(({ kind }) => kind));
  const earnedDates: MilestoneDates = {};
  for (const { kinds, recordTypes, findDates } of MILESTONE_CHECKS) {
    const remainingKinds = kinds.filter((kind) => !awardedKinds.has(kind));
    if (remainingKinds.length > 0 && recordTypes.some(shouldCheckType))
      Object.assign(earnedDates, findDates(database, today, remainingKinds));
  }
  return listMilestonesToCelebrate({ milestones, earnedDates });
}

/** `first_dose` follows the logs, so that the list does not claim a dose that was undone. */
export const milestoneDatesQuery = defineQuery(
  ['milestone', 'doseLog'],
  (database): MilestoneDates => ({
    ...Object.fromEntries(
      listRecords(database, 'milestone').map((milestone) => [
        milestone.kind,
        getMilestoneDate(milestone),
      ]),
    ),
    first_dose: findFirstDoseDate(database),
  }),
);
