import { z } from 'zod';
import { MS_PER_DAY, type Instant } from '../dates/index.ts';

/** Omits the look-alike characters 0/O/Q, 1/I/L, 2/Z, 5/S, 6/G, 8/B and U/V. */
export const REFERRAL_CODE_ALPHABET = 'ACDEFHJKMNPRTWXY3479';
export const REFERRAL_CODE_LENGTH = 8;
export const REFERRAL_WINDOW_DAYS = 14;
export const REFERRAL_REWARD_DAYS = 30;

/** Removes the case, spaces and punctuation that come with a typed or pasted code. */
function normalizeReferralCode(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export const referralCodeSchema = z
  .string()
  .transform(normalizeReferralCode)
  .pipe(
    z
      .string()
      .length(
        REFERRAL_CODE_LENGTH,
        `A referral code has ${REFERRAL_CODE_LENGTH} letters and digits.`,
      ),
  );

export function isReferralWindowOpen(accountCreatedAt: Instant, now: Date): boolean {
  return now.getTime() <= Date.parse(accountCreatedAt) + REFERRAL_WINDOW_DAYS * MS_PER_DAY;
}
