export { AddFoodScreen as default } from '../../../../features/food/AddFoodScreen.tsx';
