import { PLAN_PRODUCT_IDS, type Plan, type PlanId } from '@evenstep/core';
import type { NativeOffer } from '../../../modules/billing/index.ts';

const PERIOD_PATTERN = /^P(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)W)?(?:(\d+)D)?$/;

function parsePeriod(period: string): Plan['trialDuration'] {
  const match = PERIOD_PATTERN.exec(period);
  if (!match) throw new Error(`Expected an ISO 8601 period, received "${period}"`);
  const [years, months, weeks, days] = match.slice(1).map((count) => Number(count ?? 0));
  return { years, months, weeks, days };
}

/**
 * Selects the plan's free trial, or else its regular price. A discounted offer is never selected,
 * because the paywall could not state its terms.
 */
export function selectOffer(
  offers: readonly NativeOffer[],
  planId: PlanId,
): { plan: Plan; offerToken: string } | null {
  const planOffers = offers.filter(({ productId }) => productId === PLAN_PRODUCT_IDS[planId]);
  const trialOffer = planOffers.find(
    ({ phases }) => phases.length === 2 && phases[0]?.priceAmount === 0,
  );
  const offer = trialOffer ?? planOffers.find(({ phases }) => phases.length === 1);
  const renewalPhase = offer?.phases.at(-1);
  if (!offer || !renewalPhase) return null;

  const trialPhase = trialOffer?.phases[0];
  return {
    offerToken: offer.offerToken,
    plan: {
      id: planId,
      priceText: renewalPhase.priceText,
      priceAmount: renewalPhase.priceAmount,
      trialDuration: trialPhase ? parsePeriod(trialPhase.period) : null,
    },
  };
}
