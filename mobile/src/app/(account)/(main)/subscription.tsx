export { SubscriptionScreen as default } from '../../../features/pro/SubscriptionScreen.tsx';
