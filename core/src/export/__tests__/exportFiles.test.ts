import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import {
  createDoseLog,
  createFoodItem,
  createMeal,
  createMedication,
  createSymptom,
  createWeightEntry,
} from '../../../test/factories.ts';
import { createCsvExport } from '../index.ts';

function exportTable(tableName, records) {
  const now = new Date(2027, 0, 11, 12);
  return createCsvExport({ tableName, listRecords: (type) => records[type] ?? [], now });
}

function exportRows(tableName, records) {
  return Papa.parse<Record<string, string>>(exportTable(tableName, records).text, { header: true })
    .data;
}

describe('createCsvExport', () => {
  it('writes a dose with its exact amount, at its own UTC offset', () => {
    const doseLog = [
      createDoseLog({ takenAt: '2027-01-05T02:30:00.000Z', utcOffsetMinutes: -210 }),
    ];

    expect(exportTable('doses', { medication: [createMedication()], doseLog })).toEqual({
      fileName: 'evenstep-doses-2027-01-11.csv',
      type: 'csv',
      rowCount: 1,
      text:
        '\uFEFFDate,Time,Time zone,Medication,Dose,Site,Note\r\n' +
        '2027-01-04,23:00,UTC-03:30,Wegovy,0.25 mg,Left belly,',
    });
  });

  it('writes weights oldest first, in kg and lb', () => {
    const weightEntry = [
      createWeightEntry({ date: '2027-01-06', weightKg: 86.7, source: 'health' }),
      createWeightEntry({ date: '2027-01-04', weightKg: 90.718 }),
    ];

    expect(exportRows('weights', { weightEntry }).map(Object.values)).toEqual([
      ['2027-01-04', '90.718', '200', 'Entered'],
      ['2027-01-06', '86.7', '191.14', 'Health app'],
    ]);
  });

  it('writes one row for each food, in meal and item order', () => {
    const meal = [
      createMeal({ id: 'dinner', eatenAt: '2027-01-04T19:00:00.000Z' }),
      createMeal({ id: 'breakfast' }),
    ];
    const foodItem = [
      createFoodItem({ mealId: 'dinner', name: 'Soup', grams: null }),
      createFoodItem({ mealId: 'breakfast', name: 'Crème fraîche', itemIndex: 10 }),
      createFoodItem({ mealId: 'breakfast', name: 'Eggs', itemIndex: 2 }),
      createFoodItem({ mealId: 'deleted-meal' }),
    ];

    expect(exportRows('meals', { meal, foodItem }).map(Object.values)).toEqual([
      ['2027-01-04', '09:00', 'UTC+00:00', 'Eggs', '200', '120', '20', '8', '1'],
      ['2027-01-04', '09:00', 'UTC+00:00', 'Crème fraîche', '200', '120', '20', '8', '1'],
      ['2027-01-04', '19:00', 'UTC+00:00', 'Soup', '', '120', '20', '8', '1'],
    ]);
  });

  it.each(['=1+1', '+1', '-2 kg', '@SUM(A1)', '=1+1\nsecond line', '＝1+1'])(
    'prefixes the text %j with an apostrophe',
    (text) => {
      const symptom = [createSymptom({ type: 'other', customText: text, note: text })];

      expect(exportRows('side-effects', { symptom })).toMatchObject([
        { 'Side effect': `'${text}`, 'Severity (1-5)': '3', Note: `'${text}` },
      ]);
    },
  );

  it.each([
    ['sore;=1+1', `"sore;'=1+1"`],
    ['sore\t@SUM(A1)', `"sore\t'@SUM(A1)"`],
    ['sore\r\n=1+1', `"sore\r\n'=1+1"`],
    ['\t=1', `"\t'=1"`],
    ['sore; tired', '"sore; tired"'],
  ])('writes the note %j as %j, for a spreadsheet with other delimiters', (note, expectedCell) => {
    const { text } = exportTable('side-effects', { symptom: [createSymptom({ note })] });

    expect(text.split(',').at(-1)).toBe(expectedCell);
  });
});
