export { DescribeMealScreen as default } from '../../../../features/food/recognition/DescribeMealScreen.tsx';
