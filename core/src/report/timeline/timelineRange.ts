import { min } from 'd3-array';
import { addDays, getLocalDate, type DateRange } from '../../dates/index.ts';
import type { Report } from '../data/buildReport.ts';
import { clipRange } from '../data/clipRange.ts';

const MIN_DAY_COUNT = 14;

/** Omits the days before the first plotted record, which are most of a new user's 90 days. */
export function getTimelineRange({ range, doses, weight, symptoms }: Report): DateRange {
  const startDate = min(
    [
      addDays(range.endDate, 1 - MIN_DAY_COUNT),
      doses?.periods[0]?.startDate,
      doses?.history[0]?.date,
      weight?.entries[0]?.date,
      min(symptoms?.entries ?? [], (entry) =>
        getLocalDate(entry.occurredAt, entry.utcOffsetMinutes),
      ),
    ],
    (date) => date,
  );
  return clipRange({ startDate: startDate ?? range.startDate, endDate: null }, range);
}
