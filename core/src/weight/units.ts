import { roundNumber } from '../numbers/index.ts';
import type { UnitSystem } from '../records/index.ts';

const KG_PER_POUND = 0.45359237;
const CM_PER_INCH = 2.54;

export const INCHES_PER_FOOT = 12;

export const WEIGHT_UNITS = { metric: 'kg', imperial: 'lb' } as const;

export interface FeetAndInches {
  feet: number;
  inches: number;
}

/** Converts kg to the unit of `unitSystem`, without rounding. */
export function fromKilograms(weightKg: number, unitSystem: UnitSystem): number {
  return unitSystem === 'imperial' ? weightKg / KG_PER_POUND : weightKg;
}

/** Converts a weight in the unit of `unitSystem` to kg, rounded to the gram. */
export function toKilograms(weight: number, unitSystem: UnitSystem): number {
  return roundNumber(unitSystem === 'imperial' ? weight * KG_PER_POUND : weight, 3);
}

/** Rounds to whole inches before it splits, so that `inches` is never 12. */
export function toFeetAndInches(heightCm: number): FeetAndInches {
  const totalInches = roundNumber(heightCm / CM_PER_INCH, 0);
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}

export function toCentimeters({ feet, inches }: FeetAndInches): number {
  return roundNumber((feet * INCHES_PER_FOOT + inches) * CM_PER_INCH, 2);
}
