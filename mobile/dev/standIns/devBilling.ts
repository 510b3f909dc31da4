import { Platform } from 'react-native';
import {
  BillingError,
  type Billing,
  type StorePurchase,
} from '../../src/services/billing/Billing.ts';
import type { ExpoServices } from '../../src/services/createExpoServices.ts';
import { createSamplePlans, createSamplePurchase } from './samplePurchases.ts';

const STORAGE_KEY = 'devBilling/purchases';

/** Treats the device as one store account, and asks the developer for each purchase's result. */
export function createDevBilling({ dialogs, keyValueStore, getNow }: ExpoServices): Billing {
  async function readPurchases(): Promise<StorePurchase[]> {
    return JSON.parse((await keyValueStore.getItem(STORAGE_KEY)) ?? '[]');
  }

  function savePurchase(purchase: StorePurchase): Promise<void> {
    return keyValueStore.setItem(STORAGE_KEY, JSON.stringify([purchase]));
  }

  return {
    store: Platform.OS === 'android' ? 'google' : 'apple',
    getPlans: async () => createSamplePlans((await readPurchases()).length === 0),

    async startTrial(plan, billingId) {
      const result = await dialogs.requestChoice({
        title: 'Development store',
        message: 'Choose the store’s answer. Nothing is charged.',
        choices: [
          { label: 'Offline', value: 'offline' },
          { label: 'Refuse', value: 'refused' },
          { label: 'Approve', value: 'approved' },
        ],
      });
      if (result !== 'approved') throw new BillingError(result ?? 'cancelled');

      const purchase = createSamplePurchase(plan, billingId, getNow());
      await savePurchase(purchase);
      return purchase;
    },

    // Omits a finished purchase, so that each test login on the device can subscribe.
    getEntitlement: async () => (await readPurchases()).filter(({ isFinished }) => !isFinished),
    restorePurchases: readPurchases,
    finishPurchase: (purchase) => savePurchase({ ...purchase, isFinished: true }),
    addPurchaseListener: () => () => {},
  };
}
