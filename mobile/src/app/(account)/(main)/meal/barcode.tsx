export { BarcodeMealScreen as default } from '../../../../features/food/barcode/BarcodeMealScreen.tsx';
