import type { StoredPeriod } from './BillingRecordStore.ts';

/** Returns the rows to save when an app store reports a period that may already be stored. */
export function resolvePeriods(
  stored: StoredPeriod | undefined,
  reported: StoredPeriod,
): StoredPeriod[] {
  if (!stored) return [reported];

  // Only a notification reports Apple's grace period, and it can arrive before or after a proof.
  const expiresAt = stored.expiresAt > reported.expiresAt ? stored.expiresAt : reported.expiresAt;

  // A replayed proof or a late notification cannot undo a refund.
  if (reported.reportedAt < stored.reportedAt) return [{ ...stored, expiresAt }];

  // Google reports the original start after a pause or an account hold. One period across that gap
  // would restore the referral days that elapsed in it.
  if (reported.billingStore === 'google' && stored.revokedAt && !reported.revokedAt) {
    return [
      { ...stored, periodId: `${stored.periodId}/${stored.startsAt}` },
      { ...reported, startsAt: reported.reportedAt },
    ];
  }

  const revokedAt = reported.revokedAt === null ? null : (stored.revokedAt ?? reported.revokedAt);
  return [{ ...reported, startsAt: stored.startsAt, expiresAt, revokedAt }];
}
