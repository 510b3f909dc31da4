import type { Billing } from '../../src/services/billing/Billing.ts';

export function createFakeBilling(): Billing {
  return {};
}
