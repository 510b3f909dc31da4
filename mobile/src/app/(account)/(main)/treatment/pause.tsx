export { PauseScreen as default } from '../../../../features/treatment/PauseScreen.tsx';
