export { StartedEarlierScreen as default } from '../../features/treatment/StartedEarlierScreen.tsx';
