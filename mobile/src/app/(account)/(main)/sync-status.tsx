export { SyncStatusScreen as default } from '../../../features/account/SyncStatusScreen.tsx';
