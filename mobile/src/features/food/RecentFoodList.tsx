import { formatFoodSummary, type FoodItem } from '@evenstep/core';
import type { ReactNode } from 'react';
import { DividedList, ListRow } from '../../design/index.ts';

interface RecentFoodListProps {
  foods: FoodItem[];
  onSelect: (food: FoodItem) => void;
}

export function RecentFoodList({ foods, onSelect }: RecentFoodListProps): ReactNode {
  return (
    <DividedList>
      {foods.map((food) => (
        <ListRow
          key={food.id}
          title={food.name}
          subtitle={formatFoodSummary(food)}
          onPress={() => onSelect(food)}
        />
      ))}
    </DividedList>
  );
}
