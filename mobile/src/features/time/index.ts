export { TodayProvider, useToday } from './TodayProvider.tsx';
export { useForegroundListener } from './useForegroundListener.ts';
export { useTimeFormat } from './useTimeFormat.ts';
