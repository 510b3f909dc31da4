import { PLAN_PRODUCT_IDS, type PlanId } from '@evenstep/core';
import { Platform } from 'react-native';
import { billingModule } from '../../../modules/billing/index.ts';
import { BillingError, type Billing, type BillingFailure } from './Billing.ts';
import { selectOffer } from './selectOffer.ts';

const PLAN_IDS: PlanId[] = ['annual', 'monthly'];

const FAILURES_BY_ERROR_CODE = new Map<unknown, BillingFailure>([
  ['ERR_BILLING_CANCELLED', 'cancelled'],
  ['ERR_BILLING_PENDING', 'pending'],
  ['ERR_BILLING_REFUSED', 'refused'],
  ['ERR_BILLING_OFFLINE', 'offline'],
  ['ERR_BILLING_UNAVAILABLE', 'unavailable'],
  ['ERR_BILLING_ALREADY_OWNED', 'alreadyOwned'],
]);

function throwBillingError(error: { code?: unknown }): never {
  const reason = FAILURES_BY_ERROR_CODE.get(error.code);
  throw reason ? new BillingError(reason, error) : error;
}

export function createNativeBilling(): Billing {
  const store = Platform.OS === 'ios' ? 'apple' : 'google';
  const getEntitlement: Billing['getEntitlement'] = () =>
    billingModule.listPurchases().catch(throwBillingError);

  return {
    store,
    getEntitlement,

    async getPlans() {
      const offers = await billingModule
        .listOffers(Object.values(PLAN_PRODUCT_IDS))
        .catch(throwBillingError);
      return PLAN_IDS.flatMap((planId) => selectOffer(offers, planId)?.plan ?? []);
    },

    async startTrial(plan, billingId) {
      const productId = PLAN_PRODUCT_IDS[plan.id];
      const offers = await billingModule.listOffers([productId]).catch(throwBillingError);
      const offer = selectOffer(offers, plan.id);
      if (!offer) throw new BillingError('unavailable');
      return billingModule
        .purchaseOffer(productId, offer.offerToken, billingId)
        .catch(throwBillingError);
    },

    async restorePurchases() {
      if (store === 'apple') await billingModule.syncPurchases().catch(throwBillingError);
      return getEntitlement();
    },

    async finishPurchase({ id }) {
      if (store === 'apple') await billingModule.finishPurchase(id);
    },

    addPurchaseListener(listener) {
      const subscription = billingModule.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}
