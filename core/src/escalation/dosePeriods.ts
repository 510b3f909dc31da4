import { min } from 'd3-array';
import { addDays, type LocalDate } from '../dates/index.ts';
import { listEffectiveLevels } from '../doses/index.ts';
import type { DoseLevel } from '../records/index.ts';
import { countSpanDays, toDaySpan } from './daySpan.ts';
import {
  calculatePeriodStatistics,
  indexPeriodRecords,
  type PeriodRecords,
  type PeriodStatistics,
} from './periodStatistics.ts';

/** A level relative to the previous one. Amounts of different medications are not compared. */
export type LevelChange = 'start' | 'increase' | 'decrease' | 'switch' | 'unchanged';

export interface DosePeriod extends PeriodStatistics {
  level: DoseLevel;
  change: LevelChange;
  status: 'past' | 'current' | 'planned';
  startDate: LocalDate;
  /** The day before the next level, or today for the current period; null for a planned one. */
  endDate: LocalDate | null;
  /** From `startDate` through `endDate`, paused days included; 0 for a planned period. */
  dayCount: number;
  /** The complete weeks in `dayCount`. */
  weekCount: number;
  /** False for a period that precedes the first schedule. */
  isTracked: boolean;
}

function getLevelChange(level: DoseLevel, previousLevel: DoseLevel | undefined): LevelChange {
  if (!previousLevel) return 'start';
  if (level.medicationId !== previousLevel.medicationId) return 'switch';
  if (level.amountMg === previousLevel.amountMg) return 'unchanged';
  return level.amountMg > previousLevel.amountMg ? 'increase' : 'decrease';
}

function getPeriodDates(
  { startDate }: DoseLevel,
  nextLevel: DoseLevel | undefined,
  today: LocalDate,
): Pick<DosePeriod, 'status' | 'startDate' | 'endDate'> {
  if (startDate > today) return { status: 'planned', startDate, endDate: null };
  if (!nextLevel || nextLevel.startDate > today)
    return { status: 'current', startDate, endDate: today };
  return { status: 'past', startDate, endDate: addDays(nextLevel.startDate, -1) };
}

/**
 * Returns one period for each level, oldest first. With a `range`, it returns only the periods
 * that have a day in it, so no planned one; their dates and lengths are not clipped.
 */
export function listDosePeriods(
  input: PeriodRecords & { levels: readonly DoseLevel[] },
): DosePeriod[] {
  const { range, today } = input;
  const recordIndex = indexPeriodRecords(input);
  const firstScheduleDate = min(input.schedules, (schedule) => schedule.startDate);

  const periods = listEffectiveLevels(input.levels).map((level, index, levels): DosePeriod => {
    const dates = getPeriodDates(level, levels[index + 1], today);
    const span = toDaySpan({ startDate: dates.startDate, endDate: dates.endDate ?? today });
    const dayCount = countSpanDays(span);
    return {
      level,
      change: getLevelChange(level, levels[index - 1]),
      ...dates,
      dayCount,
      weekCount: Math.floor(dayCount / 7),
      isTracked:
        firstScheduleDate !== undefined && firstScheduleDate <= (dates.endDate ?? dates.startDate),
      ...calculatePeriodStatistics(recordIndex, span, dates.status === 'past'),
    };
  });
  if (!range) return periods;
  return periods.filter(
    ({ startDate, endDate }) => endDate && startDate <= range.endDate && endDate >= range.startDate,
  );
}
