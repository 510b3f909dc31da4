import { expect, test } from 'vitest';
import { createRecordsOfEveryType } from '../../../test/factories.ts';
import {
  getNextUpdatedAt,
  RECORD_TYPES,
  toDeleteWrite,
  toSaveWrite,
  validateWrite,
} from '../index.ts';

const TODAY = '2027-01-04';

function validateRecord(type, overrides = {}) {
  const [record] = createRecordsOfEveryType()[type];
  return validateWrite(toSaveWrite(type, { ...record, ...overrides }), TODAY);
}

test.each(RECORD_TYPES)('accepts a valid %s', (type) => {
  expect(validateRecord(type).isValid).toBe(true);
});

test('accepts a deletion', () => {
  const write = toDeleteWrite('doseLog', 'log-1');
  expect(validateWrite(write, TODAY)).toEqual({ isValid: true, write });
});

test.each([
  ['doseLog', { amountMg: 2500 }, 'at most 20 mg'],
  ['doseLog', { amountMg: 0 }, 'above 0 mg'],
  ['doseLog', { takenAt: '2099-01-05T09:00:00Z' }, 'in the future'],
  ['doseLog', { note: 'a'.repeat(501) }, 'at most 500 characters'],
  ['doseLog', { note: 'a\0b' }, 'can’t be saved'],
  ['doseLevel', { id: 'medication-1:2099-01-05', startDate: '2099-01-05' }, 'next two years'],
  ['doseSchedule', { doseWeekdays: [] }, 'at least one day'],
  ['doseSchedule', { scheduleType: 'interval' }, 'from 2 to 90'],
  ['weightEntry', { id: 'random' }, 'derived id'],
  ['medication', { name: '  ' }, 'Enter a name'],
])('rejects invalid %s fields (case %#)', (type, overrides, expectedReason) => {
  expect(validateRecord(type, overrides).reason).toContain(expectedReason);
});

test('names the invalid field', () => {
  expect(validateRecord('symptom', { severity: 6 }).field).toBe('severity');
});

test.each([null, {}, { type: 'unknown', id: 'a', fields: {} }])(
  'rejects the envelope %j',
  (input) => {
    expect(validateWrite(input, TODAY).isValid).toBe(false);
  },
);

test('compares the local date of a log with today', () => {
  const overrides = { takenAt: '2027-01-05T06:00:00Z', utcOffsetMinutes: -480 };
  expect(validateRecord('doseLog', overrides).isValid).toBe(true);
});

test('normalizes instants and blank notes', () => {
  const { write } = validateRecord('doseLog', { takenAt: '2027-01-04T10:00:00+01:00', note: ' ' });
  expect(write.fields).toMatchObject({ takenAt: '2027-01-04T09:00:00.000Z', note: null });
});

test('keeps emoji and markup in a note', () => {
  const note = '吐き気 🤢 <b>&</b>';
  expect(validateRecord('doseLog', { note }).write.fields.note).toBe(note);
});

test('an edit time follows the previous one when the clock is behind', () => {
  const now = new Date('2027-01-04T08:00:00Z');
  expect(getNextUpdatedAt(now, '2027-01-04T09:00:00.000Z')).toBe('2027-01-04T09:00:00.001Z');
});
