import { expect, test } from 'vitest';
import { createDoseLevel, createMedication } from '../../../test/factories.ts';
import {
  canDeleteLevel,
  createLevelTextSchema,
  getLevelDateBounds,
  getLevelWrites,
} from '../index.ts';
import { applyWrites, createHistory } from './editFixtures.ts';

const FIRST = createDoseLevel();
const SECOND = createDoseLevel({ amountMg: 0.5, startDate: '2027-01-11' });
const PLANNED = createDoseLevel({ amountMg: 1, startDate: '2027-02-01' });
const TABLET = createDoseLevel({ medicationId: 'tablets', amountMg: 9, startDate: '2027-01-18' });

const SWITCHED = createHistory({
  medications: [createMedication(), createMedication({ id: 'tablets' })],
  levels: [FIRST, SECOND, TABLET],
});

function saveLevel(levels, level, editedLevel) {
  const history = createHistory({ levels });
  return applyWrites(history, getLevelWrites(history, level, editedLevel)).levels.map(
    ({ id, amountMg }) => `${id} ${amountMg}`,
  );
}

test('moves a level to the id of its new date', () => {
  expect(saveLevel([FIRST, SECOND], { ...SECOND, startDate: '2027-01-18' }, SECOND)).toEqual([
    'medication-1:2027-01-04 0.25',
    'medication-1:2027-01-18 0.5',
  ]);
});

test('replaces the level on the date to which another one moves', () => {
  expect(saveLevel([FIRST, SECOND], { ...SECOND, startDate: '2027-01-04' }, SECOND)).toEqual([
    'medication-1:2027-01-04 0.5',
  ]);
});

test('writes no deletion for an edit that keeps the date', () => {
  expect(getLevelWrites(createHistory(), { ...FIRST, amountMg: 0.5 }, FIRST)).toMatchObject([
    { id: 'medication-1:2027-01-04', fields: { amountMg: 0.5 } },
  ]);
});

test.each([
  ['the only level', createHistory(), FIRST, false],
  ['the only level that has started', createHistory({ levels: [FIRST, PLANNED] }), FIRST, false],
  ['the level of a switch', SWITCHED, TABLET, false],
  ['a planned level', createHistory({ levels: [FIRST, PLANNED] }), PLANNED, true],
  ['the first of two levels that have started', SWITCHED, FIRST, true],
])('decides whether %s can be deleted', (_name, history, level, expected) => {
  expect(canDeleteLevel(history, level)).toBe(expected);
});

test('keeps an edited level before the next medication', () => {
  expect(getLevelDateBounds(SWITCHED, SECOND).maximumDate).toBe('2027-01-17');
});

test('keeps the only level out of the future', () => {
  expect(getLevelDateBounds(createHistory(), FIRST).maximumDate).toBe('2027-01-20');
});

test.each([
  [{ amountText: '2500' }, 'Enter a dose of at most 20 mg.'],
  [{ startDate: '2099-01-01' }, 'Choose Jan 19, 2029 or earlier.'],
])('refuses %j', (overrides, expectedMessage) => {
  const bounds = getLevelDateBounds(createHistory(), null);
  const schema = createLevelTextSchema({
    medication: createMedication(),
    bounds,
    decimalSeparator: '.',
  });
  const text = { amountText: '0.5', startDate: '2027-01-20', changeReason: null, note: '' };

  expect(schema.safeParse({ ...text, ...overrides }).error.issues).toMatchObject([
    { message: expectedMessage },
  ]);
});
