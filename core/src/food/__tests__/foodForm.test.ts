import { describe, expect, it } from 'vitest';
import { createFoodItem } from '../../../test/factories.ts';
import { changeFoodAmount, createFoodTextSchema, isFoodFlagged, toFoodText } from '../index.ts';

const YOGURT = toFoodText(createFoodItem(), '.');

describe('changeFoodAmount', () => {
  it('reads and writes a decimal comma', () => {
    expect(changeFoodAmount(YOGURT, '62,5', ',')).toMatchObject({
      grams: '62,5',
      kcal: '38',
      proteinG: '6,3',
    });
  });

  it.each(['', '0', 'abc'])('restores the base nutrients for the amount %j', (gramsText) => {
    const scaledFood = changeFoodAmount(YOGURT, '2', '.');

    expect(changeFoodAmount(scaledFood, gramsText, '.')).toMatchObject({
      kcal: '120',
      proteinG: '20',
    });
  });
});

describe('isFoodFlagged', () => {
  it.each([
    ['0', false],
    ['3,000', false],
    ['', false],
    ['3000.1', true],
    ['-1', true],
  ])('for %j kcal is %s', (kcal, expected) => {
    expect(isFoodFlagged({ ...YOGURT, kcal }, '.')).toBe(expected);
  });
});

describe('createFoodTextSchema', () => {
  it.each([
    ['grams', '0', 'Enter an amount above 0.'],
    ['kcal', '3001', 'Enter at most 3,000 kcal.'],
    ['proteinG', '20g', 'Enter only a number, such as 12.5.'],
    ['fatG', '2001', 'Enter at most 2,000 g.'],
  ])('rejects %s of %j', (fieldName, text, message) => {
    const result = createFoodTextSchema('.').safeParse({ ...YOGURT, [fieldName]: text });

    expect(result.error?.issues).toMatchObject([{ path: [fieldName], message }]);
  });
});
