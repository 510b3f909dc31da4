import { describe, expect, it } from 'vitest';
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

  it('adds overlapping credits in sequence', () => {
    const creditDates = ['2027-03-10', '2027-03-01'];

    expect(summarizeEntitlement('2027-03-10', [], creditDates)[2]).toBe('2027-04-30');
  });
});
