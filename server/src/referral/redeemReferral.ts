import { randomUUID } from 'node:crypto';
import { isReferralWindowOpen, REFERRAL_WINDOW_DAYS } from '@evenstep/core';
import type { User } from '../account/UserStore.ts';
import type { Dependencies } from '../Dependencies.ts';
import { ApiError } from '../http/ApiError.ts';

/** Gives a credit to `referee` and to the owner of `code`, or throws the reason for the refusal. */
export async function redeemReferral(
  { store, getNow }: Dependencies,
  referee: User,
  code: string,
): Promise<void> {
  await store.runTransaction(async ({ users, billing, acquireLock }) => {
    await acquireLock(`referral/${referee.id}`);

    const credits = await billing.listReferralCredits(referee.id);
    if (credits.some(({ role }) => role === 'referee')) {
      throw new ApiError(409, 'referral_already_redeemed', 'You’ve already used a referral code.');
    }
    if (!isReferralWindowOpen(referee.createdAt, getNow())) {
      const message = `A code can only be used in your first ${REFERRAL_WINDOW_DAYS} days.`;
      throw new ApiError(409, 'referral_window_closed', message);
    }
    if (code === referee.referralCode) {
      throw new ApiError(400, 'own_referral_code', 'That’s your own code. Enter a friend’s code.');
    }
    const referrer = await users.findUser('referralCode', code);
    if (!referrer) {
      const message = 'We couldn’t find that code. Check it and try again.';
      throw new ApiError(404, 'referral_code_not_found', message);
    }

    const referral = { referralId: randomUUID(), redeemedAt: getNow().toISOString() };
    await billing.insertReferralCredits([
      { ...referral, userId: referrer.id, role: 'referrer' },
      { ...referral, userId: referee.id, role: 'referee' },
    ]);
  });
}
