import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Caption, Column, Row, SPACING } from '../../../design/index.ts';
import { FormNumberField } from '../../forms/index.ts';
import { useFoodFields, type FoodFieldsProps } from './useFoodFields.ts';

const MIN_FIELD_WIDTH = 110;

const NUTRIENT_FIELDS = [
  { nutrient: 'proteinG', label: 'Protein', unit: 'g' },
  { nutrient: 'kcal', label: 'Calories', unit: 'kcal' },
  { nutrient: 'carbsG', label: 'Carbs', unit: 'g', placeholder: 'Optional' },
  { nutrient: 'fatG', label: 'Fat', unit: 'g', placeholder: 'Optional' },
] as const;

export function NutrientFields({ form, index }: FoodFieldsProps): ReactNode {
  const { food, changeNutrient } = useFoodFields({ form, index });
  const minWidth = MIN_FIELD_WIDTH * Math.min(useWindowDimensions().fontScale, 2);
  const hasBlankMacro = [food.carbsG, food.fatG].some((text) => text.trim() === '');
  return (
    <Column>
      <Row wrap align="flex-start" style={{ gap: SPACING.sm + SPACING.xs }}>
        {NUTRIENT_FIELDS.map(({ nutrient, ...fieldProps }) => (
          <View key={nutrient} style={{ flexGrow: 1, flexBasis: '40%', minWidth }}>
            <FormNumberField
              control={form.control}
              name={`foods.${index}.${nutrient}`}
              onChangeText={(text) => changeNutrient(nutrient, text)}
              {...fieldProps}
            />
          </View>
        ))}
      </Row>
      {hasBlankMacro && <Caption>Blank carbs or fat count as 0 g.</Caption>}
    </Column>
  );
}
