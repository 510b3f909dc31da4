export { RoutineScreen as default } from '../../../../features/workouts/RoutineScreen.tsx';
