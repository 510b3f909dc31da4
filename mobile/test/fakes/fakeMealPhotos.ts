import type { MealPhotos } from '../../src/services/mealPhotos/MealPhotos.ts';

export function createFakeMealPhotos(): MealPhotos {
  return { deleteAccountPhotos: async () => {} };
}
