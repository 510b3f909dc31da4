import type { BillingStore } from '@evenstep/core';

interface StoreDetails {
  /** As it reads within a sentence. */
  name: string;
  accountName: string;
  termsUrl: string;
  subscriptionsUrl: string;
}

export const STORE_DETAILS: Record<BillingStore, StoreDetails> = {
  apple: {
    name: 'the App Store',
    accountName: 'Apple Account',
    termsUrl: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
    subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
  },
  google: {
    name: 'Google Play',
    accountName: 'Google account',
    termsUrl: 'https://play.google.com/about/play-terms/',
    subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
  },
};
