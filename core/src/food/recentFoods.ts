import { groups } from 'd3-array';

function toSearchKey(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/**
 * Returns the first of `foods` for each name that contains every word of `searchText`, ignoring
 * case, accents and apostrophes.
 */
export function searchRecentFoods<Food extends { name: string }>(
  foods: readonly Food[],
  searchText: string,
): Food[] {
  const words = toSearchKey(searchText).split(/\s+/);
  return groups(foods, (food) => toSearchKey(food.name))
    .filter(([key]) => words.every((word) => key.includes(word)))
    .flatMap(([, sameNameFoods]) => sameNameFoods.slice(0, 1));
}
