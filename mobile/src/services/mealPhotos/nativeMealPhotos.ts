import type { MealPhotos } from './MealPhotos.ts';

export function createNativeMealPhotos(): MealPhotos {
  return { deleteAccountPhotos: async () => {} };
}
