import type { MealPhotoPicker, MealPhotos } from '../../src/services/mealPhotos/MealPhotos.ts';

export function createMemoryPhotoStorage(): Omit<MealPhotos, keyof MealPhotoPicker> {
  const urisByAccountId = new Map<string, Map<string, string>>();

  function getUris(accountId: string): Map<string, string> {
    const uris = urisByAccountId.get(accountId) ?? new Map<string, string>();
    urisByAccountId.set(accountId, uris);
    return uris;
  }

  return {
    savePhoto: (accountId, photoPath, { jpegBase64 }) =>
      void getUris(accountId).set(photoPath, `data:image/jpeg;base64,${jpegBase64}`),
    findPhotoUri: (accountId, photoPath) => getUris(accountId).get(photoPath) ?? null,
    listPhotoPaths: (accountId) => [...getUris(accountId).keys()],
    deletePhoto: (accountId, photoPath) => void getUris(accountId).delete(photoPath),
    deleteAccountPhotos: async (accountId) => void urisByAccountId.delete(accountId),
  };
}
