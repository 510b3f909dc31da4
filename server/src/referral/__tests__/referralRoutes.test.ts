import { describe, expect, it } from 'vitest';
import { fetchEntitlement, formatStatus } from '../../../test/responses.ts';
import { createTestApp } from '../../../test/testApp.ts';
import { createTestStore } from '../../../test/testStore.ts';

const { store } = await createTestStore();

async function createFixture() {
  const testApp = await createTestApp({ store });
  const referrer = await testApp.signIn();
  return {
    ...testApp,
    referrer,
    code: referrer.account.referralCode,
    referee: await testApp.signIn(),
  };
}

function redeemCode(user, code) {
  return user.sendRequest('POST', '/referral/redeem', { code });
}

describe('POST /referral/redeem', () => {
  it('acceptance 10: adds 30 days to both accounts and refuses a second redemption', async () => {
    const { signIn, referee, code } = await createFixture();
    const subscriber = await signIn({ isPro: true });
    expect((await fetchEntitlement(subscriber)).expiresAt).toBe('2028-01-07T12:00:00.000Z');

    const response = await redeemCode(referee, subscriber.account.referralCode);

    expect(response.json()).toMatchObject({
      hasRedeemedReferral: true,
      entitlement: { pro: true, source: 'referral', expiresAt: '2027-02-06T12:00:00.000Z' },
    });
    expect((await fetchEntitlement(subscriber)).expiresAt).toBe('2028-02-06T12:00:00.000Z');
    expect(formatStatus(await redeemCode(referee, code))).toBe('409 referral_already_redeemed');
  });

  it('issues a code of 8 characters with no look-alikes', async () => {
    expect((await createFixture()).code).toMatch(/^[ACDEFHJKMNPRTWXY3479]{8}$/);
  });

  it('ignores case and spaces', async () => {
    const { referee, code } = await createFixture();
    const typedCode = ` ${code.slice(0, 4)} ${code.slice(4)}\n`.toLowerCase();

    expect(formatStatus(await redeemCode(referee, typedCode))).toBe('200');
  });

  it('refuses the account’s own code', async () => {
    const { referrer, code } = await createFixture();

    expect(formatStatus(await redeemCode(referrer, code))).toBe('400 own_referral_code');
  });

  it('refuses an unknown code and still accepts a valid one', async () => {
    const { referee, code } = await createFixture();

    expect(formatStatus(await redeemCode(referee, '00000000'))).toBe('404 referral_code_not_found');
    expect(formatStatus(await redeemCode(referee, code))).toBe('200');
  });

  it.each([
    ['2027-01-21T12:00:00.000Z', '200'],
    ['2027-01-21T12:00:00.001Z', '409 referral_window_closed'],
  ])('at %s, 14 days after sign-up, answers %s', async (now, expectedStatus) => {
    const { referee, code, setNow } = await createFixture();
    setNow(now);

    expect(formatStatus(await redeemCode(referee, code))).toBe(expectedStatus);
  });

  it('accepts one of 8 concurrent redemptions by one account', async () => {
    const { referrer, referee, code } = await createFixture();

    const responses = await Promise.all(Array.from({ length: 8 }, () => redeemCode(referee, code)));

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([
      200,
      ...Array(7).fill(409),
    ]);
    expect((await fetchEntitlement(referrer)).expiresAt).toBe('2027-02-06T12:00:00.000Z');
  });

  it('adds 120 days for 4 concurrent referees', async () => {
    const { referrer, code, signIn } = await createFixture();
    const referees = await Promise.all(Array.from({ length: 4 }, () => signIn()));

    await Promise.all(referees.map((referee) => redeemCode(referee, code)));

    expect((await fetchEntitlement(referrer)).expiresAt).toBe('2027-05-07T12:00:00.000Z');
  });

  it('keeps the referee’s days after the referrer’s account is deleted', async () => {
    const { referrer, referee, code } = await createFixture();
    await redeemCode(referee, code);

    await referrer.sendRequest('DELETE', '/account');

    expect((await fetchEntitlement(referee)).pro).toBe(true);
  });

  it('refuses the 11th attempt in an hour', async () => {
    const { referee, code } = await createFixture();
    for (let attempt = 0; attempt < 10; attempt++) await redeemCode(referee, '00000000');

    expect(formatStatus(await redeemCode(referee, code))).toBe('429 rate_limited');
  });
});
