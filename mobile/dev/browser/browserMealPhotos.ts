import type { MealPhotos } from '../../src/services/mealPhotos/MealPhotos.ts';

export function createBrowserMealPhotos(): MealPhotos {
  return { deleteAccountPhotos: async () => {} };
}
