export { SitesScreen as default } from '../../../../features/medication/SitesScreen.tsx';
