export { LevelScreen as default } from '../../../../features/treatment/LevelScreen.tsx';
