export { DosePeriodScreen as default } from '../../../../features/medication/DosePeriodScreen.tsx';
