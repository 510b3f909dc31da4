import { createMemoryPhotoStorage } from '../../dev/standIns/devMealPhotos.ts';
import type { MealPhoto, PhotoSource } from '../../src/services/mealPhotos/MealPhotos.ts';

export function createFakeMealPhotos() {
  const pickResults: Record<PhotoSource, MealPhoto | 'cancelled' | 'denied'> = {
    camera: { jpegBase64: '/9j/camera00' },
    library: { jpegBase64: '/9j/library0' },
    pending: 'cancelled',
  };
  return {
    ...createMemoryPhotoStorage(),
    pickResults,
    pickPhoto: async (source: PhotoSource) => pickResults[source],
    hasPendingPhoto: async () => pickResults.pending !== 'cancelled',
  };
}
