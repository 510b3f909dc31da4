import type { DateRange, LocalDate } from '../../dates/index.ts';

/** A null `endDate` is unbounded. Without an overlap, the result ends before it starts. */
export function clipRange(
  { startDate, endDate }: { startDate: LocalDate; endDate: LocalDate | null },
  bounds: DateRange,
): DateRange {
  return {
    startDate: startDate > bounds.startDate ? startDate : bounds.startDate,
    endDate: endDate !== null && endDate < bounds.endDate ? endDate : bounds.endDate,
  };
}
