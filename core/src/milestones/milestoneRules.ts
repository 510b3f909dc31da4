import { getLocalDate, type LocalDate } from '../dates/index.ts';
import { calculateStreak, type DoseHistory } from '../doses/index.ts';
import {
  MILESTONE_KINDS,
  type MilestoneKind,
  type Profile,
  type RecordFields,
} from '../records/index.ts';
import {
  findGoalDate,
  findPercentLossDate,
  type DatedWeight,
  type WeightBaseline,
} from '../weight/index.ts';

/** The date on which each kind was earned. A kind that is null or absent is not earned. */
export type MilestoneDates = Partial<Record<MilestoneKind, LocalDate | null>>;

type MilestoneFields = RecordFields<'milestone'>;

export function findStreakMilestoneDates(history: DoseHistory): MilestoneDates {
  const streak = calculateStreak(history);
  return {
    streak_4: streak >= 4 ? history.today : null,
    streak_12: streak >= 12 ? history.today : null,
  };
}

export function findWeightMilestoneDates(input: {
  profile: Pick<Profile, 'goalWeightKg' | 'unitSystem'>;
  baseline: WeightBaseline;
  weightEntries: readonly DatedWeight[];
}): MilestoneDates {
  return {
    loss_5pct: findPercentLossDate({ ...input, percent: 5 }),
    loss_10pct: findPercentLossDate({ ...input, percent: 10 }),
    goal_reached: findGoalDate(input),
  };
}

/** A milestone stores no UTC offset, so `achievedAt` holds its local date at 00:00 UTC. */
export function getMilestoneDate({ achievedAt }: MilestoneFields): LocalDate {
  return getLocalDate(achievedAt, 0);
}

/**
 * Returns the milestones that no phone has shown yet, in `MILESTONE_KINDS` order. Each has `shown`
 * set, so that a write which wins a sync conflict cannot make another phone show it again.
 */
export function listMilestonesToCelebrate(input: {
  milestones: readonly MilestoneFields[];
  earnedDates: MilestoneDates;
}): MilestoneFields[] {
  return MILESTONE_KINDS.flatMap((kind) => {
    const stored = input.milestones.find((milestone) => milestone.kind === kind);
    if (stored) return stored.shown ? [] : { kind, achievedAt: stored.achievedAt, shown: true };

    const date = input.earnedDates[kind];
    return date ? { kind, achievedAt: `${date}T00:00:00.000Z`, shown: true } : [];
  });
}
