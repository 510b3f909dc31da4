import { toMealDeleteWrites } from '@evenstep/core';
import type { ReactNode } from 'react';
import { DeleteButton } from '../../forms/index.ts';
import { useQuery } from '../../session/index.ts';
import { mealItemsQuery } from '../foodQueries.ts';
import { useDeleteUnusedPhotos } from '../photos/usePhotoCleanup.ts';

interface DeleteMealButtonProps {
  mealId: string;
  onDeleted: () => void;
}

export function DeleteMealButton({ mealId, onDeleted }: DeleteMealButtonProps): ReactNode {
  const itemIds = useQuery(mealItemsQuery, mealId).map(({ id }) => id);
  const deleteUnusedPhotos = useDeleteUnusedPhotos();
  return (
    <DeleteButton
      recordName="meal"
      writes={toMealDeleteWrites(mealId, itemIds)}
      onDeleted={() => {
        deleteUnusedPhotos();
        onDeleted();
      }}
    />
  );
}
