import type { BillingFailure } from '../../services/billing/Billing.ts';
import { ApiError, formatErrorMessage } from '../../services/network/ApiError.ts';

export interface Notice {
  tone: 'info' | 'warning' | 'danger';
  message: string;
}

export const FAILURE_NOTICES: Record<BillingFailure, Notice | null> = {
  cancelled: null,
  pending: {
    tone: 'warning',
    message: 'Your purchase is waiting for approval. Pro starts as soon as the store confirms it.',
  },
  refused: {
    tone: 'danger',
    message: 'The store declined this purchase. Check your payment method and try again.',
  },
  offline: { tone: 'danger', message: formatErrorMessage(new ApiError(null)) },
  unavailable: {
    tone: 'danger',
    message: 'The store isn’t available. Check that you’re signed in to it, then try again.',
  },
  alreadyOwned: {
    tone: 'warning',
    message: 'Your store account already has this subscription. Tap Restore to use it.',
  },
};

export const UNCONFIRMED_NOTICE: Notice = {
  tone: 'warning',
  message:
    'Your purchase is safe, but we couldn’t turn on Pro yet. Tap Restore when you’re online. You won’t pay twice.',
};

export const NO_SUBSCRIPTION_NOTICE: Notice = {
  tone: 'warning',
  message: 'We found no active subscription on this phone’s store account.',
};
