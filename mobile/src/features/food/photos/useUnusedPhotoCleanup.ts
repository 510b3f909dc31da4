import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { listMealPhotoPaths } from '../../../db/meals.ts';
import { useServices } from '../../../services/ServicesContext.ts';
import { useSession } from '../../session/index.ts';

/** Returns a function that deletes each photo without a meal. Its next call retries a failure. */
export function useDeleteUnusedPhotos(): () => void {
  const { mealPhotos, crashReporter } = useServices();
  const { accountId, database } = useSession();

  return useCallback(() => {
    try {
      const usedPaths = new Set(listMealPhotoPaths(database));
      for (const photoPath of mealPhotos.listPhotoPaths(accountId)) {
        if (!usedPaths.has(photoPath)) mealPhotos.deletePhoto(accountId, photoPath);
      }
    } catch (error) {
      crashReporter.recordError(error);
    }
  }, [mealPhotos, crashReporter, accountId, database]);
}

/** Deletes unused photos whenever meals change, which covers a deletion on another phone. */
export function useUnusedPhotoCleanup(): void {
  const mealVersion = useStore(useSession().sourceVersions, (versions) => versions.meal);
  const deleteUnusedPhotos = useDeleteUnusedPhotos();
  useEffect(() => deleteUnusedPhotos(), [deleteUnusedPhotos, mealVersion]);
}
