import { countDaysInRange } from '../../dates/index.ts';
import type { Nutrients, NutritionAverages } from '../../food/index.ts';
import type { HealthAverages } from '../../health/index.ts';
import type { AverageSection, RangeAverages } from '../data/averageSection.ts';
import { NO_VALUE } from '../formatValues.ts';
import { createTable, type Column, type Table } from '../layout/table.ts';
import { formatReportDates } from '../reportRange.ts';
import { formatGrams, formatKilocalories, HEALTH_METRICS } from './averageText.ts';

type NutritionColumn = Column<RangeAverages<NutritionAverages | null>>;

const WEEK_COLUMN: Column<RangeAverages<unknown>> = {
  title: 'Week',
  relativeWidth: 25,
  formatCell: ({ range }) => formatReportDates(range),
};

function createNutrientColumn(title: string, nutrient: keyof Nutrients): NutritionColumn {
  const formatAmount = nutrient === 'kcal' ? formatKilocalories : formatGrams;
  return {
    title,
    relativeWidth: 14,
    formatCell: ({ averages }) => (averages ? formatAmount(averages[nutrient]) : NO_VALUE),
  };
}

export function createNutritionTable(
  { weeks }: AverageSection<NutritionAverages | null>,
  width: number,
): Table {
  const columns: NutritionColumn[] = [
    WEEK_COLUMN,
    createNutrientColumn('Protein', 'proteinG'),
    createNutrientColumn('Calories', 'kcal'),
    createNutrientColumn('Carbs', 'carbsG'),
    createNutrientColumn('Fat', 'fatG'),
    {
      title: 'Days with meals',
      relativeWidth: 19,
      formatCell: ({ averages, range }) =>
        `${averages?.dayCount ?? 0} of ${countDaysInRange(range)}`,
    },
  ];
  const caption = 'Daily averages of logged meals';
  return createTable({ title: 'Nutrition by week', caption, items: weeks, columns }, width);
}

export function createHealthTable({ weeks }: AverageSection<HealthAverages>, width: number): Table {
  const metricColumns = HEALTH_METRICS.map(
    ({ label, formatAverages }): Column<RangeAverages<HealthAverages>> => ({
      title: label,
      relativeWidth: 19,
      formatCell: ({ averages }) =>
        formatAverages(averages)
          .map(({ text, dayCount }) => `${text} (${dayCount})`)
          .join('\n') || NO_VALUE,
    }),
  );
  return createTable(
    {
      title: 'Health metrics by week',
      caption: 'Daily averages from the phone (days with data)',
      items: weeks,
      columns: [WEEK_COLUMN, ...metricColumns],
    },
    width,
  );
}
