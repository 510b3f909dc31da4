export { SymptomHistoryScreen as default } from '../../../features/symptoms/SymptomHistoryScreen.tsx';
