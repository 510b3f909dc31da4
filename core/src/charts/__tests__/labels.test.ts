import { expect, test } from 'vitest';
import { estimateTextWidth } from '../index.ts';

test.each([
  ['narrow Latin letters', 'ill', 8.4],
  ['a dose', '0.25 mg', 37.9],
  ['full-width characters', 'マンジャロ', 52.5],
  ['an emoji', '💉', 16],
])('estimates the width of %s', (_name, text, expectedWidth) => {
  expect(estimateTextWidth(text, 10)).toBeCloseTo(expectedWidth);
});

test('adds 8% for bold text', () => {
  expect(estimateTextWidth('マンジャロ', 10, true)).toBeCloseTo(56.7);
});
