import { screen } from '@testing-library/react-native';
import { createFoodItem, createMeal, enterText } from '../../../../test/index.ts';

/** Returns one meal for each entry, with ids `meal-0`, `meal-1`… The other fields are its item's. */
export function createMealRecords(...entries) {
  const meal = [];
  const foodItem = [];
  for (const [index, entry] of entries.entries()) {
    const {
      eatenAt = '2027-01-04T08:00:00.000Z',
      utcOffsetMinutes = 0,
      photoPath = null,
      ...item
    } = entry;
    meal.push(createMeal({ id: `meal-${index}`, eatenAt, utcOffsetMinutes, photoPath }));
    foodItem.push(createFoodItem({ mealId: `meal-${index}`, ...item }));
  }
  return { meal, foodItem };
}

export async function enterFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) await enterText(label, text);
}

/** Returns the texts of the protein, calories, carbs and fat fields. */
export function getNutrientTexts() {
  return ['Protein (g)', 'Calories (kcal)', 'Carbs (g)', 'Fat (g)'].map(
    (label) => screen.getByLabelText(label).props.value,
  );
}
