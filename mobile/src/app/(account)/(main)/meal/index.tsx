export { MealScreen as default } from '../../../../features/food/editor/MealScreen.tsx';
