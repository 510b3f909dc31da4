import { add } from 'date-fns/add';
import { parseISO } from 'date-fns/parseISO';
import { getDeviceDate, type LocalDate } from '../dates/index.ts';
import type { PLAN_PRODUCT_IDS } from './plans.ts';

export type PlanId = keyof typeof PLAN_PRODUCT_IDS;

/** A plan as the store offers it to this store account. */
export interface Plan {
  id: PlanId;
  /** The renewal price, formatted by the store. */
  priceText: string;
  priceAmount: number;
  /** Null when the store account is not eligible for a trial. */
  trialDuration: Partial<Record<'years' | 'months' | 'weeks' | 'days', number>> | null;
}

export function getFirstChargeDate({ trialDuration }: Plan, today: LocalDate): LocalDate {
  return trialDuration ? getDeviceDate(add(parseISO(today), trialDuration)) : today;
}

/** Returns the annual plan's discount on 12 monthly payments, rounded down, or null for none. */
export function calculateAnnualSavingPercent(plans: readonly Plan[]): number | null {
  const monthly = plans.find(({ id }) => id === 'monthly');
  const annual = plans.find(({ id }) => id === 'annual');
  if (!monthly || !annual) return null;
  const percent = Math.floor(100 - (100 * annual.priceAmount) / (12 * monthly.priceAmount));
  return percent > 0 ? percent : null;
}
