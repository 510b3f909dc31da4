export { SymptomSheet as default } from '../../../../features/symptoms/SymptomSheet.tsx';
