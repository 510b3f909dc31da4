import type { Account } from '@evenstep/core';
import type { StorePurchase } from '../../services/billing/Billing.ts';
import { ApiError } from '../../services/network/ApiError.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { useAccountRequest } from '../session/index.ts';

/**
 * Returns a function that sends each purchase to the server and resolves to the updated account,
 * or to null for an empty list. It rejects only if every purchase fails.
 */
export function useSubmitPurchases(): (purchases: StorePurchase[]) => Promise<Account | null> {
  const { billing, crashReporter } = useServices();
  const requestAccount = useAccountRequest();

  // The store lists a purchase until it is finished, so it is the retry queue.
  async function finishPurchase(purchase: StorePurchase): Promise<void> {
    if (purchase.isFinished) return;
    await billing.finishPurchase(purchase).catch(crashReporter.recordError);
  }

  return async (purchases) => {
    let account: Account | null = null;
    let firstError: ApiError | null = null;
    for (const purchase of purchases) {
      try {
        const body = { store: billing.store, proof: purchase.proof };
        account = await requestAccount({ method: 'POST', path: '/billing/purchases', body });
        await finishPurchase(purchase);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        // With this code, the server has stored the purchase for the account that owns it.
        if (error.body?.code === 'purchase_in_use') await finishPurchase(purchase);
        firstError ??= error;
      }
    }
    if (!account && firstError) throw firstError;
    return account;
  };
}
