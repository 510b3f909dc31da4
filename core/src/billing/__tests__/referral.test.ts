import { describe, expect, it } from 'vitest';
import { isReferralWindowOpen, referralCodeSchema } from '../referral.ts';

describe('referralCodeSchema', () => {
  it.each([' acde 3479 ', 'ACDE-3479', 'ACDE\u00a03479.', 'ＡＣＤＥ３４７９'])(
    'normalizes %j',
    (text) => {
      expect(referralCodeSchema.parse(text)).toBe('ACDE3479');
    },
  );

  it.each(['', 'ACDE347', 'ACDE34799'])('states the expected length for %j', (text) => {
    expect(() => referralCodeSchema.parse(text)).toThrow(
      'A referral code has 8 letters and digits.',
    );
  });
});

describe('isReferralWindowOpen', () => {
  it('closes 14 days after sign-up', () => {
    const createdAt = '2027-01-01T09:00:00.000Z';

    expect(isReferralWindowOpen(createdAt, new Date('2027-01-15T09:00:00.000Z'))).toBe(true);
    expect(isReferralWindowOpen(createdAt, new Date('2027-01-15T09:00:00.001Z'))).toBe(false);
  });
});
