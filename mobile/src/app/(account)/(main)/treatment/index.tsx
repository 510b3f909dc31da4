export { TreatmentScreen as default } from '../../../../features/treatment/TreatmentScreen.tsx';
