import { expect, test } from 'vitest';
import {
  createDecimalSchema,
  createOptionalDecimalSchema,
  formatCount,
  formatDecimalText,
  formatDose,
  formatNumber,
  formatSignedNumber,
  parseDecimal,
} from '../index.ts';

test.each([
  ['0,25', '.', 0.25],
  ['86.7', ',', 86.7],
  [' .5 ', '.', 0.5],
  ['80.', '.', 80],
  ['1,200', '.', 1200],
  ['1,200', ',', 1.2],
  ['0,250', '.', 0.25],
  ['1.200,5', ',', 1200.5],
  ['1\u202f200', ',', 1200],
  ['８０．５', '.', 80.5],
])('parseDecimal reads "%s" with the separator "%s" as %d', (text, decimalSeparator, expected) => {
  expect(parseDecimal({ text, decimalSeparator })).toBe(expected);
});

test.each(['', '.', '2.5.0', '1,20.5', '-1', '1e3', '0x10', 'Infinity'])(
  'parseDecimal rejects "%s"',
  (text) => {
    expect(parseDecimal({ text, decimalSeparator: '.' })).toBeNull();
  },
);

test('a blank optional field is null', () => {
  expect(createOptionalDecimalSchema('.').parse(' ')).toBeNull();
});

test.each([
  ['', 'Enter a dose.'],
  ['two', 'Enter only a number, such as 12,5.'],
])('a required field rejects "%s"', (text, message) => {
  expect(createDecimalSchema(',', 'Enter a dose.').safeParse(text).error?.issues).toMatchObject([
    { message },
  ]);
});

test.each(['.', ','])(
  'initial text with the separator "%s" parses to the same value',
  (decimalSeparator) => {
    expect(
      parseDecimal({ text: formatDecimalText(1.125, decimalSeparator), decimalSeparator }),
    ).toBe(1.125);
  },
);

test('a dose has a leading zero, no trailing zero and no rounding', () => {
  expect([0.25, 5, 0.125].map(formatDose)).toEqual(['0.25 mg', '5 mg', '0.125 mg']);
});

test.each([
  [1539, 0, '1,539'],
  [1.005, 2, '1.01'],
  [-8.25, 1, '−8.3'],
  [-0.04, 1, '0.0'],
])('formatNumber(%d, %d) is "%s"', (value, fractionDigits, expected) => {
  expect(formatNumber(value, fractionDigits)).toBe(expected);
});

test('a signed number has no sign when it rounds to zero', () => {
  expect([1.2, 0.04, -1.2].map((value) => formatSignedNumber(value, 1))).toEqual([
    '+1.2',
    '0.0',
    '−1.2',
  ]);
});

test('a count is singular only for 1', () => {
  expect([0, 1, 2].map((count) => formatCount(count, 'day'))).toEqual([
    '0 days',
    '1 day',
    '2 days',
  ]);
});
