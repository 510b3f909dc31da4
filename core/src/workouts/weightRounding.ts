import { roundNumber } from '../numbers/index.ts';
import type { UnitSystem } from '../records/index.ts';
import { fromKilograms, toKilograms } from '../weight/index.ts';

export function roundToStep(value: number, step: number): number {
  return roundNumber(value / step, 0) * step;
}

/** Returns, in kg, the nearest weight that equipment marked in the user's unit can make. */
function roundToLoadableWeight(
  weightKg: number,
  unitSystem: UnitSystem,
  getPoundStep: (pounds: number) => number,
): number {
  if (unitSystem === 'metric') return weightKg;
  const pounds = fromKilograms(weightKg, unitSystem);
  const isMultipleOfHalfPound = toKilograms(roundToStep(pounds, 0.5), unitSystem) === weightKg;
  if (isMultipleOfHalfPound) return weightKg;

  const step = getPoundStep(pounds);
  return toKilograms(Math.max(roundToStep(pounds, step), step), unitSystem);
}

export function roundStartingWeight(weightKg: number, unitSystem: UnitSystem): number {
  return roundToLoadableWeight(weightKg, unitSystem, (pounds) => {
    if (pounds < 5) return 1;
    return pounds < 20 ? 2.5 : 5;
  });
}

/** Its steps are finer than those of a starting weight, so that a rise or a fall is not undone. */
export function roundAdjustedWeight(weightKg: number, unitSystem: UnitSystem): number {
  return roundToLoadableWeight(weightKg, unitSystem, (pounds) => (pounds < 10 ? 1 : 2.5));
}
