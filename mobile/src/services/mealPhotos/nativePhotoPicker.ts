import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { encodePhoto } from './encodePhoto.ts';
import type { MealPhotoPicker, PhotoSource } from './MealPhotos.ts';

export function createNativePhotoPicker(): MealPhotoPicker {
  const pendingUris: string[] = [];

  async function pickUri(source: PhotoSource): Promise<string | undefined> {
    if (source === 'pending') return pendingUris.pop();
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launchPicker({ mediaTypes: ['images'] });
    return assets?.[0]?.uri;
  }

  return {
    async pickPhoto(source) {
      // On iOS, launchCameraAsync rejects without permission instead of prompting.
      if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
      const uri = await pickUri(source);
      if (!uri) return 'cancelled';

      try {
        const { photo, cacheUri } = await encodePhoto(uri);
        new File(cacheUri).delete();
        return photo;
      } finally {
        // The picker's copy still has its location tags. A content: URI is the user's original.
        if (uri.startsWith('file:')) new File(uri).delete();
      }
    },

    async hasPendingPhoto() {
      const result = await getPendingResultAsync();
      if (result && 'code' in result) {
        throw new Error(`The pending image picker result has error code ${result.code}`);
      }
      pendingUris.push(...(result?.assets ?? []).map(({ uri }) => uri));
      return pendingUris.length > 0;
    },
  };
}
