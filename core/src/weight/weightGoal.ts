import type { LocalDate } from '../dates/index.ts';
import { roundNumber } from '../numbers/index.ts';
import type { Profile } from '../records/index.ts';
import { formatWeight } from './formatWeight.ts';
import { fromKilograms } from './units.ts';
import {
  isSinceBaseline,
  listDailyWeights,
  type DatedWeight,
  type WeightBaseline,
} from './weightHistory.ts';
import type { WeightProgress } from './weightProgress.ts';

type GoalProfile = Pick<Profile, 'goalWeightKg' | 'unitSystem'>;

/** Compares as displayed, so that a goal typed in the other unit is not missed by a few grams. */
function isAtOrBelowGoal(weightKg: number, { goalWeightKg, unitSystem }: GoalProfile): boolean {
  const toDisplayedValue = (valueKg: number): number =>
    roundNumber(fromKilograms(valueKg, unitSystem), 1);
  return goalWeightKg !== null && toDisplayedValue(weightKg) <= toDisplayedValue(goalWeightKg);
}

/** Returns the first date at or below a goal that is below the baseline. */
export function findGoalDate(input: {
  profile: GoalProfile;
  baseline: WeightBaseline;
  weightEntries: readonly DatedWeight[];
}): LocalDate | null {
  const { profile, baseline } = input;
  if (isAtOrBelowGoal(baseline.weightKg, profile)) return null;
  const firstEntry = listDailyWeights(input.weightEntries).find(
    (entry) => isSinceBaseline(entry, baseline) && isAtOrBelowGoal(entry.weightKg, profile),
  );
  return firstEntry?.date ?? null;
}

/** Returns `6.7 kg to go` or `Reached`, or null unless the goal is below the baseline. */
export function formatGoalStatus(
  { baseline, latest }: WeightProgress,
  profile: GoalProfile,
): string | null {
  if (!baseline || !latest || profile.goalWeightKg === null) return null;
  if (isAtOrBelowGoal(baseline.weightKg, profile) || !isSinceBaseline(latest, baseline))
    return null;
  if (isAtOrBelowGoal(latest.weightKg, profile)) return 'Reached';

  const remainingKg = latest.weightKg - profile.goalWeightKg;
  return `${formatWeight(remainingKg, profile.unitSystem)} to go`;
}
