import { formatNumber, formatSignedNumber, roundNumber } from '../numbers/index.ts';
import type { UnitSystem } from '../records/index.ts';
import { fromKilograms, toFeetAndInches, WEIGHT_UNITS } from './units.ts';
import type { WeightLoss, WeightProgress } from './weightProgress.ts';

/** Returns `86.7`, for a layout that shows the unit separately. */
export function formatWeightValue(weightKg: number, unitSystem: UnitSystem): string {
  return formatNumber(fromKilograms(weightKg, unitSystem), 1);
}

/** Returns `86.7 kg` or `191.1 lb`. */
export function formatWeight(weightKg: number, unitSystem: UnitSystem): string {
  return `${formatWeightValue(weightKg, unitSystem)} ${WEIGHT_UNITS[unitSystem]}`;
}

/** Returns `−1.1 kg` or `+0.4 lb`. */
export function formatWeightChange(changeKg: number, unitSystem: UnitSystem): string {
  return `${formatSignedNumber(fromKilograms(changeKg, unitSystem), 1)} ${WEIGHT_UNITS[unitSystem]}`;
}

/** Returns `−0.35 kg`; the caller adds "a week" or a column heading. */
export function formatWeightRate(weeklyRateKg: number, unitSystem: UnitSystem): string {
  return `${formatSignedNumber(fromKilograms(weeklyRateKg, unitSystem), 2)} ${WEIGHT_UNITS[unitSystem]}`;
}

/** Returns `8.3 kg lost (8.7%)`, `1.2 kg gained (1.3%)` or `No change`. */
export function formatWeightLoss(
  { lossKg, lossPercent }: WeightLoss,
  unitSystem: UnitSystem,
): string {
  if (roundNumber(fromKilograms(lossKg, unitSystem), 1) === 0) return 'No change';
  const amount = formatWeight(Math.abs(lossKg), unitSystem);
  return `${amount} ${lossKg > 0 ? 'lost' : 'gained'} (${formatNumber(Math.abs(lossPercent), 1)}%)`;
}

/** Returns the loss to date, `Your start weight` until a second weight exists, or null. */
export function formatWeightProgress(
  { baseline, latest, loss }: WeightProgress,
  unitSystem: UnitSystem,
): string | null {
  if (!loss) return null;
  const isBaseline = loss.lossKg === 0 && latest?.date === baseline?.date;
  return isBaseline ? 'Your start weight' : formatWeightLoss(loss, unitSystem);
}

export function formatBmi(bmi: number): string {
  return formatNumber(bmi, 1);
}

/** Returns `170 cm` or `5 ft 7 in`. */
export function formatHeight(heightCm: number, unitSystem: UnitSystem): string {
  if (unitSystem === 'metric') return `${roundNumber(heightCm, 1)} cm`;
  const { feet, inches } = toFeetAndInches(heightCm);
  return `${feet} ft ${inches} in`;
}
