import type { LocalDate } from '../dates/index.ts';
import type { DoseLevel } from '../records/index.ts';
import { compareStrings } from './sorting.ts';

/** Returns one level for each start date, oldest first. On a shared date the later edit applies. */
export function listEffectiveLevels(levels: readonly DoseLevel[]): DoseLevel[] {
  return [...levels]
    .sort(
      (first, second) =>
        compareStrings(first.startDate, second.startDate) ||
        compareStrings(first.updatedAt, second.updatedAt) ||
        compareStrings(first.id, second.id),
    )
    .filter((level, index, sortedLevels) => level.startDate !== sortedLevels[index + 1]?.startDate);
}

/** Returns the first level for a `date` before all levels, and null only with no levels. */
export function findLevelInForce(input: {
  levels: readonly DoseLevel[];
  date: LocalDate;
}): DoseLevel | null {
  const levels = listEffectiveLevels(input.levels);
  return levels.findLast((level) => level.startDate <= input.date) ?? levels[0] ?? null;
}
