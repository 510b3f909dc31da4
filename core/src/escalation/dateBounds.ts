import { max, min } from 'd3-array';
import type { z } from 'zod';
import { addDays, formatDate, type LocalDate } from '../dates/index.ts';
import { localDateSchema, MAX_PLANNING_DAYS, MIN_RECORD_DATE } from '../records/index.ts';

/** Both ends are inclusive. */
export interface EditDateBounds {
  minimumDate: LocalDate;
  maximumDate: LocalDate;
}

type Limits = readonly (LocalDate | null | undefined)[];

function shiftDates(dates: Limits, dayCount: number): LocalDate[] {
  return dates.flatMap((date) => (date ? addDays(date, dayCount) : []));
}

/** Returns the storable dates that meet every limit. A missing limit is ignored. */
export function createDateBounds(
  today: LocalDate,
  limits: { from?: Limits; after?: Limits; through?: Limits; before?: Limits },
): EditDateBounds {
  const { from = [], after = [], through = [], before = [] } = limits;
  return {
    minimumDate: max([...shiftDates(from, 0), ...shiftDates(after, 1)]) ?? MIN_RECORD_DATE,
    maximumDate:
      min([...shiftDates(through, 0), ...shiftDates(before, -1)]) ??
      addDays(today, MAX_PLANNING_DAYS),
  };
}

export function clampToBounds(date: LocalDate, bounds: EditDateBounds): LocalDate {
  if (date < bounds.minimumDate) return bounds.minimumDate;
  return date > bounds.maximumDate ? bounds.maximumDate : date;
}

export function createBoundedDateSchema({
  minimumDate,
  maximumDate,
}: EditDateBounds): z.ZodType<LocalDate, LocalDate> {
  return localDateSchema
    .refine(
      (date) => date >= minimumDate,
      `Choose ${formatDate(minimumDate, 'monthDayYear')} or later.`,
    )
    .refine(
      (date) => date <= maximumDate,
      `Choose ${formatDate(maximumDate, 'monthDayYear')} or earlier.`,
    );
}
