import { describe, expect, it } from 'vitest';
import {
  changeFoodAmount,
  toFoodText,
  toProductFoodDraft,
  toRecognizedFoodDrafts,
} from '../index.ts';

const BAR = {
  barcode: '00012345678905',
  name: 'Oat bar',
  brand: 'Acme',
  kcal: 333,
  proteinG: 35,
  carbsG: null,
  fatG: 12.5,
  unit: 'g',
  servingSize: 60,
} as const;

describe('toProductFoodDraft', () => {
  it('scales the values per 100 g to one serving, and leaves an unknown value null', () => {
    expect(toProductFoodDraft(BAR)).toMatchObject({
      name: 'Oat bar (Acme)',
      grams: 60,
      kcal: 200,
      proteinG: 21,
      carbsG: null,
      fatG: 7.5,
    });
  });

  it('uses 100 g without a serving size', () => {
    expect(toProductFoodDraft({ ...BAR, servingSize: null })).toMatchObject({
      grams: 100,
      kcal: 333,
    });
  });

  it('does not repeat a brand that is in the name', () => {
    expect(toProductFoodDraft({ ...BAR, name: 'ACME oat bar' }).name).toBe('ACME oat bar');
  });

  it('truncates a long name without splitting a surrogate pair', () => {
    const name = `${'a'.repeat(98)}🍫 bar`;

    expect(toProductFoodDraft({ ...BAR, name }).name).toBe(`${'a'.repeat(98)}…`);
  });

  it('scales a larger amount from the values per 100 g, not from the rounded serving', () => {
    const food = toFoodText(toProductFoodDraft({ ...BAR, servingSize: 1 }), '.');

    expect(changeFoodAmount(food, '200', '.')).toMatchObject({ kcal: '666', proteinG: '70' });
  });
});

describe('toRecognizedFoodDrafts', () => {
  it('rounds to one decimal, keeps out-of-range calories and treats 0 g as unknown', () => {
    const items = [{ name: ' Soup\n', grams: 0, kcal: 9000, proteinG: 3.3333, carbsG: 1, fatG: 2 }];

    expect(toRecognizedFoodDrafts({ items })).toEqual([
      { name: 'Soup', barcode: null, grams: null, kcal: 9000, proteinG: 3.3, carbsG: 1, fatG: 2 },
    ]);
  });
});
