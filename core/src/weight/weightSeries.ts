import { min } from 'd3-array';
import { getChartRange, type ChartRangePreset } from '../charts/chartRange.ts';
import { addDays, formatShortDate, type DateRange, type LocalDate } from '../dates/index.ts';
import { formatCount } from '../numbers/index.ts';
import type { Profile } from '../records/index.ts';
import { formatWeight } from './formatWeight.ts';
import { listDailyWeights, type DatedWeight } from './weightHistory.ts';

const MIN_RANGE_DAYS = 7;

export interface WeightSeries {
  range: DateRange;
  /** One for each date, oldest first. */
  weights: DatedWeight[];
}

/** A dated start weight is a point of the series unless its date has an entry. */
export function getWeightSeries(input: {
  profile: Pick<Profile, 'startWeightKg' | 'startWeightDate'>;
  /** At least the entries that `preset` covers. */
  weightEntries: readonly DatedWeight[];
  /** Of the whole history. */
  firstEntryDate: LocalDate | null;
  preset: ChartRangePreset;
  today: LocalDate;
}): WeightSeries {
  const { preset, today } = input;
  const { startWeightKg, startWeightDate } = input.profile;
  const knownDates = [input.firstEntryDate, startWeightKg === null ? null : startWeightDate];
  const firstDate = min([...knownDates, addDays(today, -MIN_RANGE_DAYS)], (date) => date) ?? today;
  const { startDate } = getChartRange({ preset, firstDate, today });

  const entries = [...input.weightEntries];
  if (
    startWeightKg !== null &&
    startWeightDate &&
    !entries.some(({ date }) => date === startWeightDate)
  )
    entries.push({ date: startWeightDate, weightKg: startWeightKg, source: 'manual' });
  const weights = listDailyWeights(entries).filter(({ date }) => date >= startDate);

  // After westward travel, the last entry can be dated after today.
  const lastDate = weights.at(-1)?.date ?? today;
  return { range: { startDate, endDate: lastDate > today ? lastDate : today }, weights };
}

/** Returns the text equivalent of the weight chart. */
export function describeWeightSeries(
  { weights }: WeightSeries,
  { unitSystem, goalWeightKg }: Pick<Profile, 'unitSystem' | 'goalWeightKg'>,
  today: LocalDate,
): string {
  const endpoints = weights
    .filter((_weight, index) => index === 0 || index === weights.length - 1)
    .map(
      ({ weightKg, date }) =>
        `${formatWeight(weightKg, unitSystem)} on ${formatShortDate(date, today)}`,
    );
  const goalText = goalWeightKg === null ? '' : ` Goal: ${formatWeight(goalWeightKg, unitSystem)}.`;
  return `Weight chart, ${formatCount(weights.length, 'weigh-in')}: ${endpoints.join(' to ')}.${goalText}`;
}
