export { DoseHistoryScreen as default } from '../../../features/doses/DoseHistoryScreen.tsx';
