import { useEffect } from 'react';
import { useServices } from '../../../services/ServicesContext.ts';
import { openMealRoute } from '../mealRoutes.ts';

/** Reopens the photo screen when Android restarted the app while the camera was in front. */
export function usePendingPhotoRedirect(): void {
  const { mealPhotos, crashReporter } = useServices();
  useEffect(() => {
    mealPhotos
      .hasPendingPhoto()
      .then((hasPendingPhoto) => {
        if (hasPendingPhoto) openMealRoute('/meal/photo');
      })
      .catch(crashReporter.recordError);
  }, [mealPhotos, crashReporter]);
}
