export { PhotoMealScreen as default } from '../../../../features/food/recognition/PhotoMealScreen.tsx';
