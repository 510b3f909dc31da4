import { countDaysInRange } from '../../dates/index.ts';
import type { Report } from '../data/buildReport.ts';
import { NONE_RECORDED } from '../layout/blocks.ts';
import { createTable, type Column, type Table } from '../layout/table.ts';
import {
  formatGrams,
  formatKilocalories,
  HEALTH_METRICS,
  type AverageText,
} from './averageText.ts';

type AverageRow = AverageText & { label: string; isOmittedFirst?: boolean };

function createEmptyRow(label: string): AverageRow {
  return { label, text: NONE_RECORDED, dayCount: 0 };
}

function listNutritionRows({ nutrition }: Report): AverageRow[] {
  if (!nutrition) return [];
  const { averages, proteinTargetG } = nutrition;
  if (!averages) return [createEmptyRow('Nutrition')];

  const targetText = proteinTargetG === null ? '' : `, target ${formatGrams(proteinTargetG)}`;
  return [
    { label: 'Protein', text: formatGrams(averages.proteinG) + targetText },
    { label: 'Calories', text: formatKilocalories(averages.kcal) },
    {
      label: 'Carbs, fat',
      text: `${formatGrams(averages.carbsG)}, ${formatGrams(averages.fatG)}`,
      isOmittedFirst: true,
    },
  ].map((row) => ({ ...row, dayCount: averages.dayCount }));
}

function listHealthRows({ health }: Report): AverageRow[] {
  if (!health) return [];
  const rows = HEALTH_METRICS.flatMap(({ label, formatAverages }) =>
    formatAverages(health.averages).map((average) => ({ ...average, label })),
  );
  return rows.length > 0 ? rows : [createEmptyRow('Health data')];
}

export function createAveragesTable(report: Report, width: number, rowLimit = Infinity): Table {
  const rows = [...listNutritionRows(report), ...listHealthRows(report)];
  const columns: Column<AverageRow>[] = [
    { title: 'Measure', relativeWidth: 27, formatCell: ({ label }) => label },
    { title: 'Average', relativeWidth: 43, formatCell: ({ text }) => text },
    {
      title: 'Days',
      relativeWidth: 30,
      formatCell: ({ dayCount }) => `${dayCount} of ${countDaysInRange(report.range)}`,
    },
  ];
  const isComplete = rows.length <= rowLimit;
  const items = isComplete ? rows : rows.filter((row) => !row.isOmittedFirst).slice(0, rowLimit);
  const caption = isComplete ? 'Over days with data' : 'More on later pages';
  return createTable({ title: 'Daily averages', caption, items, columns }, width);
}
