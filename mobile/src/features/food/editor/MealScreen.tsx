import { createEmptyFoodDraft } from '@evenstep/core';
import { useLocalSearchParams } from 'expo-router';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { EmptyState } from '../../../design/index.ts';
import { goBack, StackScreen } from '../../navigation/index.ts';
import { useEditedRecord, useQuery } from '../../session/index.ts';
import { mealItemsQuery } from '../foodQueries.ts';
import type { MealParams } from '../mealRoutes.ts';
import { MealEditor } from './MealEditor.tsx';

function ManualMealEditor({ foodId }: { foodId?: string }): ReactNode {
  const copiedFood = useEditedRecord('foodItem', foodId);
  // A copy is often renamed, so it must not answer later scans of the original's barcode.
  const food = copiedFood ? { ...copiedFood, barcode: null } : createEmptyFoodDraft();
  return <MealEditor method="manual" foods={[food]} />;
}

function SavedMealEditor({ id }: { id: string }): ReactNode {
  const meal = useEditedRecord('meal', id);
  const items = useQuery(mealItemsQuery, id);
  if (meal) return <MealEditor method={meal.method} foods={items} editedMeal={meal} />;

  return (
    <StackScreen title="Edit meal">
      <EmptyState
        Icon={Utensils}
        title="This meal was deleted"
        message="It’s no longer in your history."
        action={{ label: 'Go back', onPress: goBack }}
      />
    </StackScreen>
  );
}

export function MealScreen(): ReactNode {
  const { id, foodId } = useLocalSearchParams<MealParams>();
  return id ? <SavedMealEditor key={id} id={id} /> : <ManualMealEditor foodId={foodId} />;
}
