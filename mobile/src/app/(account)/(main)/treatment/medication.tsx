export { MedicationEditScreen as default } from '../../../../features/treatment/MedicationEditScreen.tsx';
