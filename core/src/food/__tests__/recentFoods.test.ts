import { expect, it } from 'vitest';
import { searchRecentFoods } from '../index.ts';

it('keeps the first food of each name, ignoring case', () => {
  const foods = [{ name: 'Egg' }, { name: 'Toast' }, { name: 'egg' }];

  expect(searchRecentFoods(foods, '')).toEqual([{ name: 'Egg' }, { name: 'Toast' }]);
});

it('matches words in any order, ignoring accents and apostrophes', () => {
  const foods = [{ name: 'Mom’s crème brûlée' }, { name: 'Crème fraîche' }];

  expect(searchRecentFoods(foods, " CREME mom's ")).toEqual([{ name: 'Mom’s crème brûlée' }]);
});
