export { ScheduleScreen as default } from '../../../../features/treatment/ScheduleScreen.tsx';
