import { isProActive } from '@evenstep/core';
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
      // An active purchase without Pro means that the server missed a renewal notification.
      const isPro = isProActive(entitlement, getNow());
      await submitPurchases(purchases.filter(({ isFinished }) => !isFinished || !isPro));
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
