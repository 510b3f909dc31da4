import { roundNumber } from '../numbers/index.ts';
import type { UnitSystem } from '../records/index.ts';
import { fromKilograms, toKilograms } from '../weight/index.ts';

const MIN_LOADABLE_POUNDS = 1;

export function roundToStep(value: number, step: number): number {
  return roundNumber(value / step, 0) * step;
}

/** Converts to the user's unit. Two decimals are kept for the 1.25 kg and 1.25 lb plates. */
export function toLiftedWeight(weightKg: number, unitSystem: UnitSystem): number {
  const weight = fromKilograms(weightKg, unitSystem);
  const hasTwoDecimals = unitSystem === 'metric' || roundNumber(weight, 2) % 0.25 === 0;
  return roundNumber(weight, hasTwoDecimals ? 2 : 1);
}

function wasEnteredInPounds(weightKg: number): boolean {
  const pounds = toLiftedWeight(weightKg, 'imperial');
  return weightKg % 0.25 !== 0 && toKilograms(pounds, 'imperial') === weightKg;
}

function getStartingStepPounds(pounds: number): number {
  if (pounds < 5) return 1;
  return pounds < 20 ? 2.5 : 5;
}

/**
 * Returns, in kg, the nearest weight that equipment marked in the user's unit can make. A weight
 * that was entered in pounds, as in a repeated plan, is unchanged.
 */
export function roundStartingWeight(weightKg: number, unitSystem: UnitSystem): number {
  if (unitSystem === 'metric' || weightKg === 0 || wasEnteredInPounds(weightKg)) return weightKg;
  const pounds = fromKilograms(weightKg, unitSystem);
  const loadablePounds = roundToStep(pounds, getStartingStepPounds(pounds));
  return toKilograms(Math.max(loadablePounds, MIN_LOADABLE_POUNDS), unitSystem);
}

/** Like `roundStartingWeight`, with finer steps, for a target that follows a workout at `baseKg`. */
export function roundAdjustedWeight(
  weightKg: number,
  baseKg: number,
  unitSystem: UnitSystem,
): number {
  if (unitSystem === 'metric' || weightKg === baseKg) return weightKg;
  const pounds = fromKilograms(weightKg, unitSystem);
  if (pounds < MIN_LOADABLE_POUNDS) return baseKg;

  const step = pounds < 10 ? 1 : 2.5;
  const nearestKg = toKilograms(roundToStep(pounds, step), unitSystem);
  // 10% of a light weight is less than half a step, so the nearest step would cancel a deload.
  const cancelsDeload = weightKg < baseKg && nearestKg >= baseKg;
  return cancelsDeload ? toKilograms(Math.floor(pounds / step) * step, unitSystem) : nearestKg;
}
