import { hasStoreSubscription } from '@evenstep/core';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { BillingError } from '../../services/billing/Billing.ts';
import { ApiError } from '../../services/network/ApiError.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { useAccount } from '../session/index.ts';
import { useForegroundListener } from '../time/index.ts';
import { useSubmitPurchases } from './useSubmitPurchases.ts';

/**
 * Sends the purchases that the server may not have: at launch, on foreground, on reconnect and
 * when the store reports one.
 */
export function PurchaseListener(): ReactNode {
  const { billing, network, crashReporter, getNow } = useServices();
  const { entitlement } = useAccount();
  const submitPurchases = useSubmitPurchases();

  async function resendPurchases(): Promise<void> {
    try {
      const purchases = await billing.getEntitlement();
      // An active purchase that `entitlement` lacks means a missed renewal notification.
      const isSubscribed = hasStoreSubscription(entitlement, getNow());
      await submitPurchases(purchases.filter(({ isFinished }) => !isFinished || !isSubscribed));
    } catch (error) {
      const isRetriedLater = error instanceof ApiError || error instanceof BillingError;
      if (!isRetriedLater) crashReporter.recordError(error);
    }
  }

  const onTrigger = useEffectEvent(() => void resendPurchases());
  useEffect(() => onTrigger(), []);
  useEffect(() => billing.addPurchaseListener(() => onTrigger()), [billing]);
  useEffect(() => network.addReconnectListener(() => onTrigger()), [network]);
  useForegroundListener(resendPurchases);

  return null;
}
