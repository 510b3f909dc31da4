import { formatFoodSummary, getLocalTime, sumNutrients } from '@evenstep/core';
import type { ReactNode } from 'react';
import { ListRow } from '../../design/index.ts';
import { useTimeFormat } from '../time/index.ts';
import type { LoggedMeal } from './foodQueries.ts';
import { openMealRoute } from './mealRoutes.ts';
import { MealThumbnail } from './photos/MealImage.tsx';

export function MealRow({ meal }: { meal: LoggedMeal }): ReactNode {
  const { formatClockTime } = useTimeFormat();
  const timeText = formatClockTime(getLocalTime(meal.eatenAt, meal.utcOffsetMinutes));
  return (
    <ListRow
      title={meal.items.map(({ name }) => name).join(', ')}
      subtitle={`${formatFoodSummary(sumNutrients(meal.items))} · ${timeText}`}
      trailing={meal.photoPath && <MealThumbnail photoPath={meal.photoPath} />}
      onPress={() => openMealRoute('/meal', { id: meal.id })}
    />
  );
}
