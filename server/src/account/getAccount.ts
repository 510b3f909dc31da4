import { calculateEntitlement, type Account } from '@evenstep/core';
import type { Dependencies } from '../Dependencies.ts';
import type { User } from './UserStore.ts';

export async function getAccount({ store, getNow }: Dependencies, user: User): Promise<Account> {
  const [periods, credits] = await Promise.all([
    store.billing.listUserPeriods(user.id),
    store.billing.listReferralCredits(user.id),
  ]);

  return {
    id: user.id,
    email: user.email,
    createdAt: user.createdAt,
    referralCode: user.referralCode,
    hasRedeemedReferral: credits.some(({ role }) => role === 'referee'),
    billingId: user.billingId,
    hasAiConsent: user.hasAiConsent,
    entitlement: calculateEntitlement({
      periods,
      referralCreditTimes: credits.map(({ redeemedAt }) => redeemedAt),
      now: getNow(),
    }),
  };
}
