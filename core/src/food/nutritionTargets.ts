import type { LocalDate } from '../dates/index.ts';
import { roundNumber } from '../numbers/index.ts';
import { calculateAgeYears } from '../profile/index.ts';
import {
  MAX_PROTEIN_TARGET_G,
  MIN_CALORIE_TARGET_KCAL,
  MIN_PROTEIN_TARGET_G,
  type FitnessLevel,
  type RecordFields,
  type Sex,
} from '../records/index.ts';

const PROTEIN_G_PER_KG = 1.4;
const PROTEIN_STEP_G = 5;
const DEFAULT_AGE_YEARS = 45;
const SEX_CONSTANTS_KCAL = { male: 5, female: -161, unknown: -78 };
const ACTIVITY_FACTORS = { beginner: 1.3, intermediate: 1.45, advanced: 1.45 };
const DEFICIT_KCAL = 500;

export interface NutritionTargets {
  /** Null without the user's own target or a goal weight. */
  proteinG: number | null;
  /** Null without the user's own target, or a weight and a height. */
  kcal: number | null;
  /** Whether `kcal` was calculated with a default for age or sex. */
  isEstimate: boolean;
}

export function calculateProteinTarget(input: { goalWeightKg: number | null }): number | null {
  if (input.goalWeightKg === null) return null;
  const stepCount = roundNumber((input.goalWeightKg * PROTEIN_G_PER_KG) / PROTEIN_STEP_G, 0);
  return Math.min(Math.max(stepCount * PROTEIN_STEP_G, MIN_PROTEIN_TARGET_G), MAX_PROTEIN_TARGET_G);
}

/** Applies the Mifflin-St Jeor equation. A null `fitnessLevel` counts as a beginner. */
export function calculateCalorieTarget(input: {
  weightKg: number;
  heightCm: number;
  ageYears: number | null;
  sex: Sex | null;
  fitnessLevel: FitnessLevel | null;
}): number {
  const restingKcal =
    10 * input.weightKg +
    6.25 * input.heightCm -
    5 * (input.ageYears ?? DEFAULT_AGE_YEARS) +
    SEX_CONSTANTS_KCAL[input.sex ?? 'unknown'];
  const kcal = restingKcal * ACTIVITY_FACTORS[input.fitnessLevel ?? 'beginner'] - DEFICIT_KCAL;
  return Math.max(roundNumber(kcal, 0), MIN_CALORIE_TARGET_KCAL);
}

/** Returns the user's own targets where set, and the calculated ones otherwise. */
export function getNutritionTargets(input: {
  profile: RecordFields<'profile'>;
  /** Null selects the profile's start weight. */
  latestWeightKg: number | null;
  today: LocalDate;
}): NutritionTargets {
  const { profile, today } = input;
  const { birthYear, calorieTargetKcal, fitnessLevel, heightCm, sex } = profile;
  const proteinG = profile.proteinTargetG ?? calculateProteinTarget(profile);
  const weightKg = input.latestWeightKg ?? profile.startWeightKg;
  if (calorieTargetKcal !== null || weightKg === null || heightCm === null) {
    return { proteinG, kcal: calorieTargetKcal, isEstimate: false };
  }

  const ageYears = birthYear === null ? null : calculateAgeYears(birthYear, today);
  return {
    proteinG,
    kcal: calculateCalorieTarget({ weightKg, heightCm, ageYears, sex, fitnessLevel }),
    isEstimate: ageYears === null || sex === null,
  };
}
