import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MS_PER_DAY } from '../../dates/index.ts';
import { calculateEntitlement } from '../entitlement.ts';

function toInstant(date) {
  return new Date(date).toISOString();
}

function createPeriod(startDate, endDate, overrides = {}) {
  const defaults = { revokedAt: null, isTrial: false };
  return {
    ...defaults,
    startsAt: toInstant(startDate),
    expiresAt: toInstant(endDate),
    ...overrides,
  };
}

/** Returns `[pro, source, expiry date]`. */
function summarizeEntitlement(today, periods, creditDates = []) {
  const { pro, source, expiresAt } = calculateEntitlement({
    periods,
    referralCreditTimes: creditDates.map(toInstant),
    now: new Date(today),
  });
  return [pro, source, expiresAt?.slice(0, 10) ?? null];
}

const MARCH = createPeriod('2027-03-01', '2027-04-01');

describe('calculateEntitlement', () => {
  it('has no source for an account that never had Pro', () => {
    expect(summarizeEntitlement('2027-03-01', [])).toEqual([false, null, null]);
  });

  it('ends at the instant that the period expires', () => {
    expect(summarizeEntitlement('2027-04-01', [MARCH])).toEqual([
      false,
      'subscription',
      '2027-04-01',
    ]);
  });

  it('reports a trial until the paid period starts', () => {
    const periods = [MARCH, createPeriod('2027-02-15', '2027-03-02', { isTrial: true })];

    expect(summarizeEntitlement('2027-02-28', periods)).toEqual([true, 'trial', '2027-04-01']);
    expect(summarizeEntitlement('2027-03-01', periods)[1]).toBe('subscription');
  });

  it('counts a credit from its grant when Pro had expired', () => {
    const summary = summarizeEntitlement('2027-05-01', [MARCH], ['2027-05-01']);

    expect(summary).toEqual([true, 'referral', '2027-05-31']);
  });

  it('counts a credit from the end of the current period', () => {
    const summary = summarizeEntitlement('2027-03-10', [MARCH], ['2027-03-10']);

    expect(summary).toEqual([true, 'subscription', '2027-05-01']);
  });

  it('postpones a credit at a renewal', () => {
    const periods = [MARCH, createPeriod('2027-04-01', '2027-05-01')];

    expect(summarizeEntitlement('2027-04-10', periods, ['2027-03-10'])[2]).toBe('2027-05-31');
  });

  it('starts a credit at a refund', () => {
    const periods = [{ ...MARCH, revokedAt: toInstant('2027-03-15') }];

    expect(summarizeEntitlement('2027-03-16', periods, ['2027-03-10'])[2]).toBe('2027-04-14');
  });

  it('keeps the 20 unused days of a credit when a subscription starts', () => {
    expect(summarizeEntitlement('2027-03-10', [MARCH], ['2027-02-19'])[2]).toBe('2027-04-21');
  });

  it('does not repeat a used credit after a later subscription', () => {
    expect(summarizeEntitlement('2027-03-10', [MARCH], ['2027-01-01'])[2]).toBe('2027-04-01');
  });

  it('counts the day that a trial and its first paid period share once', () => {
    const periods = [createPeriod('2027-02-15', '2027-03-02', { isTrial: true }), MARCH];

    expect(summarizeEntitlement('2027-03-10', periods, ['2027-02-20'])[2]).toBe('2027-05-01');
  });

  it('adds 30 days to the later of now and the expiry for any history', () => {
    const now = new Date('2027-03-01');
    const toOffsetInstant = (dayCount) => toInstant(now.getTime() + dayCount * MS_PER_DAY);
    const pastDayArbitrary = fc.integer({ min: -200, max: 0 });
    const periodArbitrary = fc
      .tuple(pastDayArbitrary, fc.nat(60), fc.option(pastDayArbitrary.map(toOffsetInstant)))
      .map(([startDay, dayCount, revokedAt]) =>
        createPeriod(toOffsetInstant(startDay), toOffsetInstant(startDay + dayCount), {
          revokedAt,
        }),
      );
    const creditsArbitrary = fc.array(pastDayArbitrary.map(toOffsetInstant));

    const property = fc.property(fc.array(periodArbitrary), creditsArbitrary, (periods, times) => {
      const calculateExpiryMs = (referralCreditTimes) =>
        new Date(
          calculateEntitlement({ periods, referralCreditTimes, now }).expiresAt ?? 0,
        ).getTime();
      const startMs = Math.max(now.getTime(), calculateExpiryMs(times));

      expect(calculateExpiryMs([...times, now.toISOString()]) - startMs).toBe(30 * MS_PER_DAY);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('adds overlapping credits in sequence', () => {
    const creditDates = ['2027-03-10', '2027-03-01'];

    expect(summarizeEntitlement('2027-03-10', [], creditDates)[2]).toBe('2027-04-30');
  });
});
