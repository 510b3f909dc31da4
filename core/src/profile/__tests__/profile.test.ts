import { expect, test } from 'vitest';
import { profileSchema } from '../../records/index.ts';
import { createBirthYearSchema, createEmptyProfileFields, getDefaultUnitSystem } from '../index.ts';

const birthYearSchema = createBirthYearSchema('2027-01-11');

test.each([
  [' 1986 ', 1986],
  ['１９８６', 1986],
  ['', null],
])('the birth year "%s" is %s', (text, expected) => {
  expect(birthYearSchema.parse(text)).toBe(expected);
});

test.each([
  ['86', 'Enter a four-digit year, such as 1980.'],
  ['2026', 'Enter a year between 1907 and 2017.'],
  ['1896', 'Enter a year between 1907 and 2017.'],
])('the birth year "%s" is rejected', (text, message) => {
  expect(birthYearSchema.safeParse(text).error?.issues).toMatchObject([{ message }]);
});

test.each([
  ['us', 'imperial'],
  ['uk', 'imperial'],
  ['metric', 'metric'],
  [null, 'metric'],
])('the measurement system %s defaults to %s', (measurementSystem, expected) => {
  expect(getDefaultUnitSystem(measurementSystem)).toBe(expected);
});

test('the empty profile is a valid record', () => {
  const fields = createEmptyProfileFields('imperial');
  expect(profileSchema.parse(fields)).toEqual(fields);
});
