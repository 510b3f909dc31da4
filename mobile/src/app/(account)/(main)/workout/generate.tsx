export { GeneratePlanScreen as default } from '../../../../features/workouts/GeneratePlanScreen.tsx';
