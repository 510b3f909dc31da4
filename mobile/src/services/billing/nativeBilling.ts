import type { Billing } from './Billing.ts';

export function createNativeBilling(): Billing {
  return {};
}
