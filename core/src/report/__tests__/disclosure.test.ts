import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createDoseLog,
  createFoodItem,
  createHealthDaily,
  createIntervalSchedule,
  createMeal,
  createProfile,
  createSymptom,
  createWeightEntry,
} from '../../../test/factories.ts';
import { addDays, countDaysBetween } from '../../dates/index.ts';
import { DOSE_CHANGE_REASONS, INJECTION_SITES } from '../../records/index.ts';
import { REPORT_SECTIONS } from '../index.ts';
import { createPausedRecords, RECORDS } from './juneRecords.ts';
import { renderHtml, renderText } from './renderReport.ts';

const RECORD_FACTORIES = {
  doseLog: (date) => createDoseLog({ takenAt: `${date}T09:00:00.000Z`, amountMg: 2, note: date }),
  weightEntry: (date) => createWeightEntry({ date, weightKg: 70 }),
  symptom: (date) => createSymptom({ occurredAt: `${date}T09:00:00.000Z`, severity: 5 }),
  meal: (date) => createMeal({ id: date, eatenAt: `${date}T09:00:00.000Z` }),
  foodItem: (date) => createFoodItem({ mealId: date, kcal: 900 }),
  healthDaily: (date) => createHealthDaily({ date, steps: 100 }),
};

/** Generates `RECORDS` with more records of `types`, dated from `startDate` through `endDate`. */
function generateRecords(types, startDate, endDate) {
  return fc.uniqueArray(fc.nat(countDaysBetween(startDate, endDate))).map((dayOffsets) => {
    const dates = dayOffsets.map((dayOffset) => addDays(startDate, dayOffset));
    const entries = types.map((type) => [
      type,
      [...RECORDS[type], ...dates.map(RECORD_FACTORIES[type])],
    ]);
    return { ...RECORDS, ...Object.fromEntries(entries) };
  });
}

/** Generates `RECORDS` with other `fields` in the first record of `type`, which precedes June. */
function generateEdits(type, fields) {
  const [firstRecord, ...laterRecords] = RECORDS[type];
  return fc
    .record(fields)
    .map((values) => ({ ...RECORDS, [type]: [{ ...firstRecord, ...values }, ...laterRecords] }));
}

function expectUnchangedHtml(recordsArbitrary, options = {}) {
  const expectedHtml = renderHtml(RECORDS, options);
  return fc.assert(
    fc.property(recordsArbitrary, (records) => renderHtml(records, options) === expectedHtml),
    { numRuns: 40, seed: 1 },
  );
}

function excludeSection(section) {
  return { sections: REPORT_SECTIONS.filter((name) => name !== section) };
}

describe('the HTML does not depend on', () => {
  const types = Object.keys(RECORD_FACTORIES);

  it('records after the range', () => {
    return expectUnchangedHtml(generateRecords(types, '2026-07-01', '2026-07-10'), {
      today: '2026-07-10',
    });
  });

  it('schedules after a past range', () => {
    const records = fc.nat(20).map((dayOffset) => ({
      ...RECORDS,
      doseSchedule: [
        ...createPausedRecords(addDays('2026-06-30', dayOffset)).doseSchedule,
        createIntervalSchedule({ startDate: '2026-07-25' }),
      ],
    }));

    return expectUnchangedHtml(records, { today: '2026-07-10' });
  });

  it('records between the 5% date and the range, other than dose logs', () => {
    const otherTypes = types.filter((type) => type !== 'doseLog');

    return expectUnchangedHtml(generateRecords(otherTypes, '2026-04-21', '2026-05-31'));
  });

  it('the amount, site or note of a log before the range', () => {
    return expectUnchangedHtml(
      generateEdits('doseLog', {
        amountMg: fc.integer({ min: 1, max: 20 }),
        site: fc.constantFrom(...INJECTION_SITES),
        note: fc.string(),
      }),
    );
  });

  it('the reason or note of a level that starts before the range', () => {
    return expectUnchangedHtml(
      generateEdits('doseLevel', {
        changeReason: fc.constantFrom(...DOSE_CHANGE_REASONS),
        note: fc.string(),
      }),
    );
  });

  it.each(['doseLevel', 'doseLog', 'symptom'])('%s notes, when notes are off', (type) => {
    const records = fc.string({ maxLength: 500, size: 'max' }).map((note) => ({
      ...RECORDS,
      [type]: RECORDS[type].map((record) => ({ ...record, note })),
    }));

    return expectUnchangedHtml(records, { includesNotes: false });
  });
});

it.each(['June note', 'Forgot the first one'])('prints the note "%s" when notes are on', (note) => {
  expect(renderText(RECORDS)).toContain(`Note: ${note}`);
});

describe.each([
  ['doses', /\bdose|wegovy|mg/i, ['doseLog'], { medication: [], doseSchedule: [], doseLevel: [] }],
  ['weight', /weigh|kg|BMI/i, ['weightEntry'], { profile: [createProfile()] }],
  ['symptoms', /symptom|severity/i, ['symptom'], {}],
  ['nutrition', /nutrition|protein|kcal/i, ['meal', 'foodItem'], {}],
  ['health', /health|steps/i, ['healthDaily'], {}],
])('without the %s section', (section, vocabularyPattern, types, otherEmptyRecords) => {
  const options = excludeSection(section);

  it('adding its records changes nothing', () => {
    return expectUnchangedHtml(generateRecords(types, '2026-02-01', '2026-06-30'), options);
  });

  it('deleting its records changes nothing', () => {
    const emptyRecords = Object.fromEntries(types.map((type) => [type, []]));

    expect(renderHtml({ ...RECORDS, ...emptyRecords, ...otherEmptyRecords }, options)).toBe(
      renderHtml(RECORDS, options),
    );
  });

  it('no text mentions it', () => {
    expect(renderText(RECORDS, options)).not.toMatch(vocabularyPattern);
  });
});

describe.each([
  ['pause', createPausedRecords('2026-06-24', 'side_effects')],
  [
    'level',
    {
      ...RECORDS,
      doseLevel: RECORDS.doseLevel.map((level) => ({ ...level, changeReason: 'side_effects' })),
    },
  ],
])('side effects as the reason for a %s', (_, records) => {
  it('appear with the symptoms section', () => {
    expect(renderText(records)).toMatch(/side effects/i);
  });

  it('are omitted without it', () => {
    expect(renderText(records, excludeSection('symptoms'))).not.toMatch(/side effects|other/i);
  });
});
