export { WorkoutSessionScreen as default } from '../../../../features/workouts/WorkoutSessionScreen.tsx';
