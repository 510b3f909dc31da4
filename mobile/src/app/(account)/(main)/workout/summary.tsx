export { WorkoutSummaryScreen as default } from '../../../../features/workouts/WorkoutSummaryScreen.tsx';
