import { isProActive, type Entitlement } from '../api/index.ts';
import { MS_PER_DAY, type Instant } from '../dates/index.ts';
import { REFERRAL_REWARD_DAYS } from './referral.ts';

/** A trial or paid period that an app store granted. */
interface SubscriptionPeriod {
  startsAt: Instant;
  expiresAt: Instant;
  /** When the store ended the period early, as after a refund. */
  revokedAt: Instant | null;
  isTrial: boolean;
}

interface Interval {
  startMs: number;
  endMs: number;
  isTrial: boolean;
}

interface EntitlementInput {
  periods: readonly SubscriptionPeriod[];
  /** When each referral credit was granted. */
  referralCreditTimes: readonly Instant[];
  now: Date;
}

function getSubscriptionPeriodEnd({ expiresAt, revokedAt }: SubscriptionPeriod): Instant {
  return revokedAt !== null && revokedAt < expiresAt ? revokedAt : expiresAt;
}

function toSortedIntervals(periods: readonly SubscriptionPeriod[]): Interval[] {
  return periods
    .map((period) => ({
      startMs: Date.parse(period.startsAt),
      endMs: Date.parse(getSubscriptionPeriodEnd(period)),
      isTrial: period.isTrial,
    }))
    .filter(({ startMs, endMs }) => startMs <= endMs)
    .sort((first, second) => first.startMs - second.startMs);
}

/** A credit elapses only outside `intervals`, so a renewal postpones it and a refund starts it. */
function getCreditEndMs(earliestStartMs: number, intervals: readonly Interval[]): number {
  let timeMs = earliestStartMs;
  let remainingMs = REFERRAL_REWARD_DAYS * MS_PER_DAY;
  for (const { startMs, endMs } of intervals) {
    if (startMs >= timeMs + remainingMs) break;
    remainingMs -= Math.max(0, startMs - timeMs);
    timeMs = Math.max(timeMs, endMs);
  }
  return timeMs + remainingMs;
}

export function calculateEntitlement({
  periods,
  referralCreditTimes,
  now,
}: EntitlementInput): Entitlement {
  const nowMs = now.getTime();
  const intervals = toSortedIntervals(periods);
  const storeEndMs = Math.max(0, ...intervals.map(({ endMs }) => endMs));
  const creditEndMs = [...referralCreditTimes]
    .sort()
    .reduce((endMs, time) => getCreditEndMs(Math.max(endMs, Date.parse(time)), intervals), 0);

  const expiryMs = Math.max(storeEndMs, creditEndMs);
  if (expiryMs === 0) return { pro: false, source: null, expiresAt: null };

  const currentInterval =
    intervals.filter(({ startMs, endMs }) => startMs <= nowMs && nowMs < endMs).at(-1) ??
    intervals.at(-1);
  const storeSource = currentInterval?.isTrial ? 'trial' : 'subscription';
  const isReferral = storeEndMs <= nowMs && creditEndMs > storeEndMs;

  return {
    pro: expiryMs > nowMs,
    source: isReferral ? 'referral' : storeSource,
    expiresAt: new Date(expiryMs).toISOString(),
  };
}

/** True during a store's trial or paid period, and false while only referral days grant Pro. */
export function hasStoreSubscription(entitlement: Entitlement, now: Date): boolean {
  return isProActive(entitlement, now) && entitlement.source !== 'referral';
}
