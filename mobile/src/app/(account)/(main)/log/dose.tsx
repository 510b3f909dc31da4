export { DoseSheet as default } from '../../../../features/doses/DoseSheet.tsx';
