import { launchImageLibraryAsync } from 'expo-image-picker';
import { encodePhoto } from '../../src/services/mealPhotos/encodePhoto.ts';
import type { MealPhotos } from '../../src/services/mealPhotos/MealPhotos.ts';
import { createMemoryPhotoStorage } from '../standIns/devMealPhotos.ts';

/** The camera and the library are both the file chooser. Photos last until the page reloads. */
export function createBrowserMealPhotos(): MealPhotos {
  return {
    ...createMemoryPhotoStorage(),
    hasPendingPhoto: async () => false,
    async pickPhoto(source) {
      const uri = source !== 'pending' && (await launchImageLibraryAsync()).assets?.[0]?.uri;
      return uri ? (await encodePhoto(uri)).photo : 'cancelled';
    },
  };
}
