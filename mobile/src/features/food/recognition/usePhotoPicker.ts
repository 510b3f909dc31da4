import { useEffect, useEffectEvent, useState } from 'react';
import type { MealPhoto, PhotoSource } from '../../../services/mealPhotos/MealPhotos.ts';
import { useServices } from '../../../services/ServicesContext.ts';
import { useAsyncAction, type AsyncAction } from '../../forms/index.ts';

interface PhotoPicker extends AsyncAction<[PhotoSource]> {
  /** A cancelled picker keeps the previous photo. */
  photo: MealPhoto | null;
  isCameraDenied: boolean;
}

export function usePhotoPicker(onPhotoChange: () => void): PhotoPicker {
  const { mealPhotos } = useServices();
  const [photo, setPhoto] = useState<MealPhoto | null>(null);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  const action = useAsyncAction(async (source: PhotoSource) => {
    const result = await mealPhotos.pickPhoto(source);
    setIsCameraDenied(result === 'denied');
    if (result === 'denied' || result === 'cancelled') return;
    setPhoto(result);
    onPhotoChange();
  });

  const loadPendingPhoto = useEffectEvent(() => void action.run('pending'));
  useEffect(() => loadPendingPhoto(), []);

  return { ...action, photo, isCameraDenied };
}
