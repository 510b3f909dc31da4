import type { ExpoServices } from '../../src/services/createExpoServices.ts';
import type { Billing } from '../../src/services/billing/Billing.ts';

export function createDevBilling(services: ExpoServices): Billing {
  return {};
}
