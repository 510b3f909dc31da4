export { WeightHistoryScreen as default } from '../../../features/weight/WeightHistoryScreen.tsx';
