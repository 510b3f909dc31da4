export { ResumeScreen as default } from '../../../../features/treatment/ResumeScreen.tsx';
