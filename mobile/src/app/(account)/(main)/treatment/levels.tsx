export { DosePeriodsScreen as default } from '../../../../features/medication/DosePeriodsScreen.tsx';
