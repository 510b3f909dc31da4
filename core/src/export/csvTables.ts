import { getLocalDate, getLocalTime, type Instant } from '../dates/index.ts';
import { compareStrings, INJECTION_SITE_LABELS } from '../doses/index.ts';
import { formatDose, roundNumber } from '../numbers/index.ts';
import type { RecordOfType, RecordType } from '../records/index.ts';
import { getSymptomLabel } from '../symptoms/index.ts';
import { fromKilograms } from '../weight/index.ts';

export const CSV_TABLE_NAMES = ['doses', 'weights', 'side-effects', 'meals'] as const;
export type CsvTableName = (typeof CSV_TABLE_NAMES)[number];

/** Returns every record of one type, in any order. */
export type RecordReader = <Type extends RecordType>(type: Type) => RecordOfType<Type>[];

export interface CsvTable {
  header: string[];
  rows: (string | number | null | undefined)[][];
}

const TIME_HEADER = ['Date', 'Time', 'Time zone'];
const WEIGHT_SOURCE_LABELS = { manual: 'Entered', health: 'Health app' };

function sortBy<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  return [...items].sort((first, second) => compareStrings(getKey(first), getKey(second)));
}

/** Returns `UTC-05:00`. Without the prefix, a spreadsheet would read a formula. */
function formatUtcOffset(utcOffsetMinutes: number): string {
  const totalMinutes = Math.abs(utcOffsetMinutes);
  const digits = [Math.floor(totalMinutes / 60), totalMinutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
  return `UTC${utcOffsetMinutes < 0 ? '-' : '+'}${digits}`;
}

function getTimeCells(instant: Instant, utcOffsetMinutes: number): string[] {
  return [
    getLocalDate(instant, utcOffsetMinutes),
    getLocalTime(instant, utcOffsetMinutes),
    formatUtcOffset(utcOffsetMinutes),
  ];
}

function buildDoseTable(listRecords: RecordReader): CsvTable {
  const namesById = new Map(listRecords('medication').map(({ id, name }) => [id, name]));
  return {
    header: [...TIME_HEADER, 'Medication', 'Dose', 'Site', 'Note'],
    rows: sortBy(listRecords('doseLog'), (log) => log.takenAt).map((log) => [
      ...getTimeCells(log.takenAt, log.utcOffsetMinutes),
      namesById.get(log.medicationId),
      formatDose(log.amountMg),
      log.site && INJECTION_SITE_LABELS[log.site],
      log.note,
    ]),
  };
}

function buildWeightTable(listRecords: RecordReader): CsvTable {
  return {
    header: ['Date', 'Weight (kg)', 'Weight (lb)', 'Source'],
    rows: sortBy(listRecords('weightEntry'), (entry) => entry.date).map((entry) => [
      entry.date,
      entry.weightKg,
      roundNumber(fromKilograms(entry.weightKg, 'imperial'), 2),
      WEIGHT_SOURCE_LABELS[entry.source],
    ]),
  };
}

function buildSymptomTable(listRecords: RecordReader): CsvTable {
  return {
    header: [...TIME_HEADER, 'Side effect', 'Severity (1-5)', 'Note'],
    rows: sortBy(listRecords('symptom'), (symptom) => symptom.occurredAt).map((symptom) => [
      ...getTimeCells(symptom.occurredAt, symptom.utcOffsetMinutes),
      getSymptomLabel(symptom),
      symptom.severity,
      symptom.note,
    ]),
  };
}

function buildMealTable(listRecords: RecordReader): CsvTable {
  const meals = sortBy(listRecords('meal'), (meal) => meal.eatenAt);
  const mealsById = new Map(meals.map((meal, mealIndex) => [meal.id, { meal, mealIndex }]));
  const rows = listRecords('foodItem')
    .flatMap((item) => {
      // An item outlives its meal when another phone deletes the meal during an edit.
      const parent = mealsById.get(item.mealId);
      return parent ? { ...parent, item } : [];
    })
    .sort(
      (first, second) =>
        first.mealIndex - second.mealIndex || first.item.itemIndex - second.item.itemIndex,
    )
    .map(({ meal, item }) => [
      ...getTimeCells(meal.eatenAt, meal.utcOffsetMinutes),
      item.name,
      item.grams,
      item.kcal,
      item.proteinG,
      item.carbsG,
      item.fatG,
    ]);
  const nutrientHeader = ['Calories (kcal)', 'Protein (g)', 'Carbs (g)', 'Fat (g)'];
  return { header: [...TIME_HEADER, 'Food', 'Amount (g)', ...nutrientHeader], rows };
}

export const CSV_TABLE_BUILDERS: Record<CsvTableName, (listRecords: RecordReader) => CsvTable> = {
  doses: buildDoseTable,
  weights: buildWeightTable,
  'side-effects': buildSymptomTable,
  meals: buildMealTable,
};
