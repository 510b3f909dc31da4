import { Directory, File, Paths } from 'expo-file-system';
import type { MealPhotos } from './MealPhotos.ts';
import { createNativePhotoPicker } from './nativePhotoPicker.ts';

function getDirectory(accountId: string): Directory {
  return new Directory(Paths.document, 'meal-photos', accountId);
}

function getFile(accountId: string, photoPath: string): File {
  return new File(getDirectory(accountId), photoPath);
}

export function createNativeMealPhotos(): MealPhotos {
  return {
    ...createNativePhotoPicker(),
    savePhoto(accountId, photoPath, { jpegBase64 }) {
      getDirectory(accountId).create({ intermediates: true, idempotent: true });
      getFile(accountId, photoPath).writeSync(jpegBase64, { encoding: 'base64' });
    },
    findPhotoUri(accountId, photoPath) {
      const file = getFile(accountId, photoPath);
      return file.exists ? file.uri : null;
    },
    listPhotoPaths(accountId) {
      const directory = getDirectory(accountId);
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    },
    deletePhoto: (accountId, photoPath) => getFile(accountId, photoPath).delete(),
    async deleteAccountPhotos(accountId) {
      const directory = getDirectory(accountId);
      if (directory.exists) directory.delete();
    },
  };
}
