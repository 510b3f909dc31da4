import { getMealPhotoPath } from '@evenstep/core';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { listDeletedMealIds } from '../../../db/meals.ts';
import { useServices } from '../../../services/ServicesContext.ts';
import { useSession } from '../../session/index.ts';

/**
 * Returns a function that deletes each photo whose meal has a tombstone; a meal that is merely
 * absent may not have been pulled yet. Its next call retries a failure.
 */
export function useDeleteUnusedPhotos(): () => void {
  const { mealPhotos, crashReporter } = useServices();
  const { accountId, database } = useSession();

  return useCallback(() => {
    try {
      const unusedPaths = new Set(listDeletedMealIds(database).map(getMealPhotoPath));
      for (const photoPath of mealPhotos.listPhotoPaths(accountId)) {
        if (unusedPaths.has(photoPath)) mealPhotos.deletePhoto(accountId, photoPath);
      }
    } catch (error) {
      crashReporter.recordError(error);
    }
  }, [mealPhotos, crashReporter, accountId, database]);
}

/**
 * Deletes the photos of meals that another phone deleted. It waits until the calling screen has
 * focus, because an open editor can still save such a meal.
 */
export function usePhotoCleanup(): void {
  const mealVersion = useStore(useSession().sourceVersions, (versions) => versions.meal);
  const isFocused = useIsFocused();
  const deleteUnusedPhotos = useDeleteUnusedPhotos();
  useEffect(() => {
    if (isFocused) deleteUnusedPhotos();
  }, [deleteUnusedPhotos, isFocused, mealVersion]);
}
