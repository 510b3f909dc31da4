import type { LocalDate } from '../dates/index.ts';
import { roundNumber } from '../numbers/index.ts';
import type { Profile } from '../records/index.ts';
import {
  findNearestWeight,
  findWeightBaseline,
  isSinceBaseline,
  listDailyWeights,
  type DatedWeight,
  type WeightBaseline,
} from './weightHistory.ts';

// Two weights typed in lb are each rounded to the gram, which moves a comparison by up to this.
const ROUNDING_TOLERANCE_GRAMS = 1.05;
const UNUSUAL_CHANGE_PERCENT = 10;

/** Both values are negative for a gain. */
export interface WeightLoss {
  lossKg: number;
  lossPercent: number;
}

export interface WeightProgress {
  baseline: WeightBaseline | null;
  latest: DatedWeight | null;
  /** Of the latest weight; null without a height. */
  bmi: number | null;
  /** Null until an entry is dated on or after the baseline. */
  loss: WeightLoss | null;
}

export function calculateBmi(input: { weightKg: number; heightCm: number | null }): number | null {
  return input.heightCm === null ? null : input.weightKg / (input.heightCm / 100) ** 2;
}

export function calculateWeightLoss(input: { baselineKg: number; weightKg: number }): WeightLoss {
  const lossKg = roundNumber(input.baselineKg - input.weightKg, 3);
  return { lossKg, lossPercent: (lossKg / input.baselineKg) * 100 };
}

/** Returns the grams by which `changeKg` exceeds `percent` of `referenceKg`. */
function getExcessGrams(changeKg: number, referenceKg: number, percent: number): number {
  return (changeKg - (referenceKg * percent) / 100) * 1000;
}

/** Exactly `percent` counts, whether the weights were typed in kg or in lb. */
export function hasLostPercent(input: {
  baselineKg: number;
  weightKg: number;
  percent: number;
}): boolean {
  const { baselineKg, weightKg, percent } = input;
  return getExcessGrams(baselineKg - weightKg, baselineKg, percent) > -ROUNDING_TOLERANCE_GRAMS;
}

/** Returns the first date, not before the baseline's, with a loss of at least `percent`. */
export function findPercentLossDate(input: {
  baseline: WeightBaseline;
  weightEntries: readonly DatedWeight[];
  percent: number;
}): LocalDate | null {
  const { baseline, percent } = input;
  const firstEntry = listDailyWeights(input.weightEntries).find(
    (entry) =>
      isSinceBaseline(entry, baseline) &&
      hasLostPercent({ baselineKg: baseline.weightKg, weightKg: entry.weightKg, percent }),
  );
  return firstEntry?.date ?? null;
}

/** For progress as of a past date, pass only the entries through that date. */
export function summarizeWeightProgress(input: {
  profile: Pick<Profile, 'startWeightKg' | 'startWeightDate' | 'heightCm'>;
  weightEntries: readonly DatedWeight[];
}): WeightProgress {
  const baseline = findWeightBaseline(input);
  const latest = listDailyWeights(input.weightEntries).at(-1);
  if (!latest) return { baseline, latest: null, bmi: null, loss: null };

  const { weightKg } = latest;
  const hasLoss = baseline !== null && isSinceBaseline(latest, baseline);
  return {
    baseline,
    latest,
    bmi: calculateBmi({ weightKg, heightCm: input.profile.heightCm }),
    loss: hasLoss ? calculateWeightLoss({ baselineKg: baseline.weightKg, weightKg }) : null,
  };
}

/**
 * Returns the nearest weight when `weightKg` differs from it by more than 10%, or else null. With
 * no entry it compares with `baseline`. Omit an entry that is being edited.
 */
export function findConflictingWeight(input: {
  weightEntries: readonly DatedWeight[];
  baseline: WeightBaseline | null;
  date: LocalDate;
  weightKg: number;
}): WeightBaseline | null {
  const nearest = findNearestWeight(input.weightEntries, input.date) ?? input.baseline;
  if (!nearest) return null;
  const changeKg = Math.abs(input.weightKg - nearest.weightKg);
  const excessGrams = getExcessGrams(changeKg, nearest.weightKg, UNUSUAL_CHANGE_PERCENT);
  return excessGrams > ROUNDING_TOLERANCE_GRAMS ? nearest : null;
}
