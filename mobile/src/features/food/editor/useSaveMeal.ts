import { getMealPhotoPath, toMealSaveWrites, type MealFormValues } from '@evenstep/core';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { listMealItems } from '../../../db/foodItems.ts';
import { useServices } from '../../../services/ServicesContext.ts';
import { useRecordId } from '../../forms/index.ts';
import { useSession, useWriteRecords } from '../../session/index.ts';
import type { MealEditorInput } from './useMealForm.ts';

/** Returns a function that stores the meal, its foods and its photo once, and reports success. */
export function useSaveMeal({
  method,
  photo,
  editedMeal,
}: MealEditorInput): (values: MealFormValues) => boolean {
  const { mealPhotos } = useServices();
  const { accountId, database } = useSession();
  const writeRecords = useWriteRecords();
  const id = useRecordId(editedMeal?.id);
  const newPhotoPath = getMealPhotoPath(id);
  // Read with the form's values, so that a save keeps a food that is pulled afterwards.
  const [editedItemIds] = useState(() => listMealItems(database, id).map((item) => item.id));
  const isSavedRef = useRef(false);

  return ({ time, foods }) => {
    if (isSavedRef.current) return true;
    if (photo) mealPhotos.savePhoto(accountId, newPhotoPath, photo);
    const meal = {
      id,
      method,
      eatenAt: time.instant,
      utcOffsetMinutes: time.utcOffsetMinutes,
      photoPath: photo ? newPhotoPath : (editedMeal?.photoPath ?? null),
    };
    isSavedRef.current = writeRecords(
      toMealSaveWrites({ meal, foods, editedItemIds, createId: randomUUID }),
    );
    if (photo && !isSavedRef.current) mealPhotos.deletePhoto(accountId, newPhotoPath);
    return isSavedRef.current;
  };
}
