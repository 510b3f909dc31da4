export { WorkoutHistoryScreen as default } from '../../../../features/workouts/WorkoutHistoryScreen.tsx';
