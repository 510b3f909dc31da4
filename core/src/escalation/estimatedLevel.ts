import { range, sum } from 'd3-array';
import { findMedicationProduct, type Ingredient } from '../catalog/index.ts';
import { countDaysBetween, MS_PER_DAY } from '../dates/index.ts';
import type { DoseLog, Medication } from '../records/index.ts';
import {
  getTrackingStartDate,
  listMedicationCourses,
  type TreatmentHistory,
} from './treatmentHistory.ts';

interface Pharmacokinetics {
  halfLifeDays: number;
  peakDays: number;
}

// From the US labels. A time to peak that is published as a range is its midpoint here.
const INJECTION_KINETICS: Partial<Record<Ingredient, Pharmacokinetics>> = {
  semaglutide: { halfLifeDays: 7, peakDays: 2 },
  tirzepatide: { halfLifeDays: 5, peakDays: 1 },
  dulaglutide: { halfLifeDays: 5, peakDays: 2 },
  liraglutide: { halfLifeDays: 13 / 24, peakDays: 10 / 24 },
};

const SAMPLES_PER_DAY = 8;
// Less than 0.01% of a dose remains after this many half-lives.
const MAX_HALF_LIFE_COUNT = 15;
// About 3% remains after this many.
const WASHOUT_HALF_LIFE_COUNT = 5;
const SOLVER_ITERATION_COUNT = 50;

export interface LevelSample {
  /** Days relative to `now`: 0 or negative. */
  dayOffset: number;
  amountMg: number;
}

export interface EstimatedLevel {
  ingredient: Ingredient;
  currentMg: number;
  /** The logs that are recent enough to contribute. */
  doseCount: number;
  /** Oldest first. */
  samples: LevelSample[];
}

function findInjectedIngredient({ productId }: Medication): Ingredient | null {
  const product = findMedicationProduct(productId);
  return product?.form === 'injection' ? product.ingredient : null;
}

/** Returns the absorbed and not yet eliminated fraction of a dose: the Bateman function. */
function createDoseCurve({ halfLifeDays, peakDays }: Pharmacokinetics): (days: number) => number {
  const eliminationRate = Math.LN2 / halfLifeDays;
  // Fixed-point iteration of peakDays = ln(absorption / elimination) / (absorption - elimination).
  let absorptionRate = 1 / peakDays;
  for (let iteration = 0; iteration < SOLVER_ITERATION_COUNT; iteration++)
    absorptionRate = eliminationRate + Math.log(absorptionRate / eliminationRate) / peakDays;

  const factor = absorptionRate / (absorptionRate - eliminationRate);
  return (days) =>
    days <= 0 ? 0 : factor * (Math.exp(-eliminationRate * days) - Math.exp(-absorptionRate * days));
}

/**
 * Estimates the amount in the body over the `dayCount` days before `now`, by a one-compartment
 * model, from the logged injections of every product with the ingredient of `medication`. Returns
 * null unless `medication` is a catalog injection.
 */
export function estimateMedicationLevel(input: {
  medication: Medication;
  medications: readonly Medication[];
  doseLogs: readonly DoseLog[];
  now: Date;
  dayCount: number;
}): EstimatedLevel | null {
  const ingredient = findInjectedIngredient(input.medication);
  const kinetics = ingredient && INJECTION_KINETICS[ingredient];
  if (!ingredient || !kinetics) return null;

  const medicationIds = input.medications
    .filter((medication) => findInjectedIngredient(medication) === ingredient)
    .map(({ id }) => id);
  const earliestOffset = -input.dayCount - kinetics.halfLifeDays * MAX_HALF_LIFE_COUNT;
  const doses = input.doseLogs
    .filter((log) => medicationIds.includes(log.medicationId))
    .map(({ takenAt, amountMg }) => ({
      dayOffset: (Date.parse(takenAt) - input.now.getTime()) / MS_PER_DAY,
      amountMg,
    }))
    .filter(({ dayOffset }) => dayOffset >= earliestOffset);

  const getFraction = createDoseCurve(kinetics);
  const getAmountMg = (dayOffset: number): number =>
    sum(doses, (dose) => dose.amountMg * getFraction(dayOffset - dose.dayOffset));
  const samples = range(-input.dayCount * SAMPLES_PER_DAY, 1)
    .map((sampleIndex) => sampleIndex / SAMPLES_PER_DAY)
    .map((dayOffset) => ({ dayOffset, amountMg: getAmountMg(dayOffset) }));
  return { ingredient, currentMg: getAmountMg(0), doseCount: doses.length, samples };
}

/** Returns whether injections of the same ingredient from untracked time are still in the body. */
export function hasRecentUntrackedDoses(
  history: TreatmentHistory,
  medication: Medication,
): boolean {
  const ingredient = findInjectedIngredient(medication);
  const kinetics = ingredient && INJECTION_KINETICS[ingredient];
  if (!kinetics) return false;

  const trackingDate = getTrackingStartDate(history);
  const course = listMedicationCourses(history).findLast(
    (course) =>
      course.startDate < trackingDate && findInjectedIngredient(course.medication) === ingredient,
  );
  if (!course) return false;

  const lastDate = course.endDate && course.endDate < trackingDate ? course.endDate : trackingDate;
  return (
    countDaysBetween(lastDate, history.today) < kinetics.halfLifeDays * WASHOUT_HALF_LIFE_COUNT
  );
}

/** Returns two significant digits, such as `About 3.4 mg`, which is all that the model supports. */
export function formatEstimatedAmount(amountMg: number): string {
  return amountMg < 0.01 ? 'Under 0.01 mg' : `About ${Number(amountMg.toPrecision(2))} mg`;
}
