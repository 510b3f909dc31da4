import { formatDate, getWeekStart } from '../../dates/index.ts';
import { formatCount } from '../../numbers/index.ts';
import type { UnitSystem, WeightSource } from '../../records/index.ts';
import {
  calculateBmi,
  calculateWeightLoss,
  formatBmi,
  formatWeight,
  formatWeightChange,
  type DatedWeight,
} from '../../weight/index.ts';
import type { WeightSection } from '../data/weightSection.ts';
import { formatPercentChange, formatWithKilograms, NO_VALUE } from '../formatValues.ts';
import { createTable, type Column, type Table } from '../layout/table.ts';

const MAX_DAILY_ROW_COUNT = 31;

const SOURCE_LABELS: Record<WeightSource, string> = { manual: 'Typed in', health: 'Health app' };

function listLastEntryOfEachWeek(entries: DatedWeight[]): DatedWeight[] {
  return [...new Map(entries.map((entry) => [getWeekStart(entry.date), entry])).values()];
}

export function createWeightTable(
  { entries, baseline, heightCm }: WeightSection,
  width: number,
  unitSystem: UnitSystem,
): Table {
  function formatChange({ date, weightKg }: DatedWeight): string {
    if (!baseline || date < (baseline.date ?? date)) return NO_VALUE;
    const loss = calculateWeightLoss({ baselineKg: baseline.weightKg, weightKg });
    return `${formatWithKilograms(formatWeightChange, -loss.lossKg, unitSystem)}, ${formatPercentChange(loss)}`;
  }

  function formatEntryBmi({ weightKg }: DatedWeight): string {
    const bmi = calculateBmi({ weightKg, heightCm });
    return bmi === null ? NO_VALUE : formatBmi(bmi);
  }

  const columns: Column<DatedWeight>[] = [
    {
      title: 'Date',
      relativeWidth: 19,
      formatCell: ({ date }) => formatDate(date, 'shortWeekdayYear'),
    },
    {
      title: 'Weight',
      relativeWidth: 21,
      isBold: true,
      formatCell: ({ weightKg }) => formatWithKilograms(formatWeight, weightKg, unitSystem),
    },
    { title: 'Change from baseline', relativeWidth: 26, formatCell: formatChange },
    ...(heightCm === null ? [] : [{ title: 'BMI', relativeWidth: 13, formatCell: formatEntryBmi }]),
    { title: 'Source', relativeWidth: 21, formatCell: ({ source }) => SOURCE_LABELS[source] },
  ];
  const isWeekly = entries.length > MAX_DAILY_ROW_COUNT;
  const countText = formatCount(entries.length, 'weigh-in');
  return createTable(
    {
      title: 'Weight history',
      caption: isWeekly ? `The last of each week, from ${countText}` : countText,
      items: isWeekly ? listLastEntryOfEachWeek(entries) : entries,
      columns,
    },
    width,
  );
}
