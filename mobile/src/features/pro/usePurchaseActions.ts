import { hasStoreSubscription, type Account, type Plan } from '@evenstep/core';
import { useState } from 'react';
import { BillingError } from '../../services/billing/Billing.ts';
import { ApiError } from '../../services/network/ApiError.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { isRequestRejected } from '../../sync/retry.ts';
import { useAsyncAction } from '../forms/index.ts';
import { useAccountRequest } from '../session/index.ts';
import {
  FAILURE_NOTICES,
  NO_SUBSCRIPTION_NOTICE,
  UNCONFIRMED_NOTICE,
  type Notice,
} from './purchaseNotices.ts';
import { useSubmitPurchases } from './useSubmitPurchases.ts';

type ActionName = 'purchase' | 'restore';

interface PurchaseActions {
  purchasePlan: (plan: Plan) => Promise<void>;
  restorePurchases: () => Promise<void>;
  runningAction: ActionName | null;
  /** Why the last action did not turn Pro on. */
  notice: Notice | null;
}

export function usePurchaseActions(onSubscribed: () => void): PurchaseActions {
  const { billing, getNow } = useServices();
  const requestAccount = useAccountRequest();
  const submitPurchases = useSubmitPurchases();
  const [lastAction, setLastAction] = useState<ActionName | null>(null);
  const [notice, setNotice] = useState<Notice | null>(null);

  function reportResult(account: Account | null): void {
    if (account && hasStoreSubscription(account.entitlement, getNow())) onSubscribed();
    else setNotice(NO_SUBSCRIPTION_NOTICE);
  }

  async function refreshAccount(): Promise<Account> {
    // Unlike the App Store, Google Play would sell the second plan beside an active first one.
    const purchases = billing.store === 'google' ? await billing.getEntitlement() : [];
    return (
      (await submitPurchases(purchases)) ?? requestAccount({ method: 'GET', path: '/account' })
    );
  }

  async function purchasePlan(plan: Plan): Promise<void> {
    // No charge while the server is unreachable, or after a purchase on another phone.
    const account = await refreshAccount();
    if (hasStoreSubscription(account.entitlement, getNow())) return onSubscribed();

    const purchase = await billing.startTrial(plan, account.billingId);
    try {
      reportResult(await submitPurchases([purchase]));
    } catch (error) {
      const isTemporary = error instanceof ApiError && !isRequestRejected(error);
      if (!isTemporary) throw error;
      setNotice(UNCONFIRMED_NOTICE);
    }
  }

  async function restorePurchases(): Promise<void> {
    reportResult(await submitPurchases(await billing.restorePurchases()));
  }

  const action = useAsyncAction(async (name: ActionName, runAction: () => Promise<void>) => {
    setLastAction(name);
    setNotice(null);
    try {
      await runAction();
    } catch (error) {
      if (!(error instanceof BillingError)) throw error;
      setNotice(FAILURE_NOTICES[error.reason]);
    }
  });

  return {
    purchasePlan: (plan) => action.run('purchase', () => purchasePlan(plan)),
    restorePurchases: () => action.run('restore', restorePurchases),
    runningAction: action.isRunning ? lastAction : null,
    notice: action.errorMessage ? { tone: 'danger', message: action.errorMessage } : notice,
  };
}
