export { MainLayout as default } from '../../../features/shell/MainLayout.tsx';

export const unstable_settings = { anchor: '(tabs)' };
