import {
  findStreakMilestoneDates,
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
import { findFirstDoseDate, findFirstWorkoutDate } from '../../db/milestones.ts';
import { getProfile } from '../../db/profiles.ts';
import { defineQuery } from '../../db/query.ts';
import { listRecords } from '../../db/records.ts';
import { defineSetting } from '../../db/settings.ts';
import { listDatedWeightsSince } from '../../db/weightEntries.ts';
import type { Database } from '../../services/databaseFiles/DatabaseFiles.ts';

interface MilestoneCheck {
  kinds: MilestoneKind[];
  recordTypes: RecordType[];
  findDates: (database: Database, today: LocalDate) => MilestoneDates;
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
        doseLogs: listRecords(database, 'doseLog'),
        today,
      }),
  },
  {
    kinds: ['loss_5pct', 'loss_10pct', 'goal_reached'],
    recordTypes: ['weightEntry', 'profile'],
    findDates: (database) =>
      findWeightMilestoneDates({
        profile: getProfile(database),
        weightEntries: listDatedWeightsSince(database, MIN_RECORD_DATE),
      }),
  },
  {
    kinds: ['first_workout'],
    recordTypes: ['setLog'],
    findDates: (database) => ({ first_workout: findFirstWorkoutDate(database) }),
  },
];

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
    if (recordTypes.some(shouldCheckType) && kinds.some((kind) => !awardedKinds.has(kind)))
      Object.assign(earnedDates, findDates(database, today));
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
