import { toMealSaveWrites, type MealFormValues } from '@evenstep/core';
import { randomUUID } from 'expo-crypto';
import { listMealItems } from '../../../db/foodItems.ts';
import { useServices } from '../../../services/ServicesContext.ts';
import { useRecordId } from '../../forms/index.ts';
import { useSession, useWriteRecords } from '../../session/index.ts';
import { useDeleteUnusedPhotos } from '../photos/useUnusedPhotoCleanup.ts';
import type { MealEditorInput } from './useMealForm.ts';

/** Returns a function that stores the meal, its foods and its photo, and reports success. */
export function useSaveMeal({
  method,
  photo,
  editedMeal,
}: MealEditorInput): (values: MealFormValues) => boolean {
  const { mealPhotos } = useServices();
  const { accountId, database } = useSession();
  const writeRecords = useWriteRecords();
  const deleteUnusedPhotos = useDeleteUnusedPhotos();
  const id = useRecordId(editedMeal?.id);
  const newPhotoPath = `${id}.jpg`;

  return ({ time, foods }) => {
    if (photo) mealPhotos.savePhoto(accountId, newPhotoPath, photo);
    const meal = {
      id,
      method,
      eatenAt: time.instant,
      utcOffsetMinutes: time.utcOffsetMinutes,
      photoPath: photo ? newPhotoPath : (editedMeal?.photoPath ?? null),
    };
    const storedItemIds = listMealItems(database, id).map((item) => item.id);
    const isSaved = writeRecords(
      toMealSaveWrites({ meal, foods, storedItemIds, createId: randomUUID }),
    );
    if (!isSaved) deleteUnusedPhotos();
    return isSaved;
  };
}
