import { countDaysBetween } from '../dates/index.ts';
import { roundNumber } from '../numbers/index.ts';
import type { DatedWeight } from '../weight/index.ts';
import { listValuesInSpan, type DaySpan } from './daySpan.ts';

const MAX_BOUNDARY_DISTANCE_DAYS = 7;
const MIN_CHANGE_DAYS = 7;
const MIN_RATE_DAYS = 14;

export interface PeriodWeightChange {
  startEntry: DatedWeight;
  endEntry: DatedWeight;
  /** Negative for a loss. */
  changeKg: number;
  /** The days between the two entries: the denominator of the rate. */
  dayCount: number;
  /** Null when `dayCount` is below 14. */
  weeklyRateKg: number | null;
}

/** Of two equally near entries, returns the earlier one, which the new level cannot have affected. */
function findBoundaryEntry(
  weightsByDay: Map<number, DatedWeight>,
  day: number,
): DatedWeight | undefined {
  for (let distance = 0; distance <= MAX_BOUNDARY_DISTANCE_DAYS; distance++) {
    const entry = weightsByDay.get(day - distance) ?? weightsByDay.get(day + distance);
    if (entry) return entry;
  }
  return undefined;
}

/** Returns null when the period has too few weigh-ins. */
export function calculatePeriodWeightChange(
  weightsByDay: Map<number, DatedWeight>,
  span: DaySpan,
  hasEnded: boolean,
): PeriodWeightChange | null {
  const entries = listValuesInSpan(weightsByDay, span);
  const startEntry = findBoundaryEntry(weightsByDay, span.startDay) ?? entries[0];
  const nextStartEntry = hasEnded ? findBoundaryEntry(weightsByDay, span.endDay + 1) : undefined;
  const endEntry = nextStartEntry ?? entries.at(-1);
  if (!startEntry || !endEntry) return null;

  const dayCount = countDaysBetween(startEntry.date, endEntry.date);
  if (dayCount < MIN_CHANGE_DAYS) return null;

  const changeKg = roundNumber(endEntry.weightKg - startEntry.weightKg, 3);
  const weeklyRateKg = dayCount >= MIN_RATE_DAYS ? (changeKg * 7) / dayCount : null;
  return { startEntry, endEntry, changeKg, dayCount, weeklyRateKg };
}
