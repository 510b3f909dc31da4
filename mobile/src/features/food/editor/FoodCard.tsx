import {
  createFoodTextSchema,
  formatFoodSummary,
  isFoodFlagged,
  type FoodDraft,
} from '@evenstep/core';
import { useState, type ReactNode } from 'react';
import { Banner, Button, Card, ListRow, SPACING } from '../../../design/index.ts';
import { useServices } from '../../../services/ServicesContext.ts';
import { FormTextField } from '../../forms/index.ts';
import { AmountFields } from './AmountFields.tsx';
import { FoodSuggestions } from './FoodSuggestions.tsx';
import { NutrientFields } from './NutrientFields.tsx';
import { useFoodFields, type FoodFieldsProps } from './useFoodFields.ts';

const FLAG_MESSAGE = 'Check this food: its calories should be between 0 and 3,000.';

interface FoodCardProps extends FoodFieldsProps {
  /** Null for a meal's only food. */
  onRemove: (() => void) | null;
}

export function FoodCard({ form, index, onRemove }: FoodCardProps): ReactNode {
  const { decimalSeparator } = useServices().locale;
  const { food, copyFood } = useFoodFields({ form, index });
  // In a meal of several foods, a valid one is a single row until it is pressed.
  const [collapsedFood, setCollapsedFood] = useState(() =>
    onRemove ? createFoodTextSchema(decimalSeparator).safeParse(food).data : undefined,
  );
  // Hiding the suggestions when a nutrient is typed would move that field under the user's finger.
  const [hasSuggestions, setHasSuggestions] = useState(food.kcal === '');

  function selectSuggestion(suggestion: FoodDraft): void {
    copyFood(suggestion);
    setHasSuggestions(false);
  }

  if (collapsedFood) {
    return (
      <Card style={{ paddingVertical: SPACING.xs }}>
        <ListRow
          title={collapsedFood.name}
          subtitle={formatFoodSummary(collapsedFood)}
          onPress={() => setCollapsedFood(undefined)}
        />
      </Card>
    );
  }

  return (
    <Card>
      {isFoodFlagged(food, decimalSeparator) && <Banner tone="warning" message={FLAG_MESSAGE} />}
      <FormTextField control={form.control} name={`foods.${index}.name`} label="Food name" />
      {hasSuggestions && <FoodSuggestions searchText={food.name} onSelect={selectSuggestion} />}
      <AmountFields form={form} index={index} />
      <NutrientFields form={form} index={index} />
      {onRemove && (
        <Button
          variant="text"
          tone="danger"
          label="Remove"
          accessibilityLabel={`Remove ${food.name || 'this food'}`}
          onPress={onRemove}
        />
      )}
    </Card>
  );
}
