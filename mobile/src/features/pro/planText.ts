import {
  countDaysBetween,
  formatDate,
  getFirstChargeDate,
  type LocalDate,
  type Plan,
} from '@evenstep/core';

export const PLAN_LABELS = {
  annual: { name: 'Annual', period: 'year' },
  monthly: { name: 'Monthly', period: 'month' },
} as const;

export function formatPlanPrice(plan: Plan): string {
  return `${plan.priceText} a ${PLAN_LABELS[plan.id].period}`;
}

export function formatChargeSummary(plan: Plan, today: LocalDate): string {
  if (!plan.trialDuration) return `${formatPlanPrice(plan)}, starting today.`;
  const chargeDate = getFirstChargeDate(plan, today);
  const trialText = `${countDaysBetween(today, chargeDate)} days free, then ${formatPlanPrice(plan)}.`;
  return `${trialText}\nFirst charge on ${formatDate(chargeDate, 'monthDayYear')}.`;
}
