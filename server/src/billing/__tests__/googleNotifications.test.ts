import { describe, expect, it } from 'vitest';
import { createGooglePlayFixture } from '../../../test/googlePlayFixture.ts';
import { fetchEntitlement, formatStatus } from '../../../test/responses.ts';
import { createTokenIssuer } from '../../../test/stubServer.ts';
import { createTestStore } from '../../../test/testStore.ts';

const { store } = await createTestStore();

const TEST_EVENT = { testNotification: { version: '1.0' } };

describe('POST /billing/notifications/google', () => {
  it('extends Pro at a renewal', async () => {
    const { purchaseToken, ...fixture } = await createGooglePlayFixture(store);
    await fixture.sendProof();
    fixture.setNow('2027-01-22T12:00:00Z');
    fixture.setSubscription({
      lineItems: [{ productId: 'evenstep.pro.annual', expiryTime: '2028-01-22T12:00:00Z' }],
    });

    await fixture.sendNotification({
      subscriptionNotification: { notificationType: 2, purchaseToken },
    });

    expect(await fetchEntitlement(fixture.user)).toEqual({
      pro: true,
      source: 'subscription',
      expiresAt: '2028-01-22T12:00:00.000Z',
    });
  });

  it('ends Pro when a purchase is voided', async () => {
    const { purchaseToken, ...fixture } = await createGooglePlayFixture(store);
    await fixture.sendProof();
    fixture.setSubscription({ subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' });

    await fixture.sendNotification({ voidedPurchaseNotification: { purchaseToken } });

    expect((await fetchEntitlement(fixture.user)).pro).toBe(false);
  });

  it('keeps 20 referral days after 10 elapsed while the subscription was paused', async () => {
    const { purchaseToken, user, ...fixture } = await createGooglePlayFixture(store);
    const event = { subscriptionNotification: { purchaseToken } };
    const code = (await fixture.signIn()).account.referralCode;
    await fixture.sendProof();
    await user.sendRequest('POST', '/referral/redeem', { code });
    fixture.setNow('2027-01-22T12:00:00Z');
    fixture.setSubscription({ subscriptionState: 'SUBSCRIPTION_STATE_PAUSED' });
    await fixture.sendNotification(event);
    fixture.setNow('2027-02-01T12:00:00Z');
    fixture.setSubscription({
      lineItems: [{ productId: 'evenstep.pro.monthly', expiryTime: '2027-03-01T12:00:00Z' }],
    });

    await fixture.sendNotification(event);
    await fixture.sendProof();

    expect((await fetchEntitlement(user)).expiresAt).toBe('2027-03-21T12:00:00.000Z');
  });

  it('grants and acknowledges a purchase that the phone never sent', async () => {
    const { play, user, purchaseToken, sendNotification } = await createGooglePlayFixture(store);

    await sendNotification({ subscriptionNotification: { notificationType: 4, purchaseToken } });

    expect((await fetchEntitlement(user)).pro).toBe(true);
    expect(play.acknowledgedTokens).toEqual([purchaseToken]);
  });

  it('answers 502 while the Play Developer API fails, so that Pub/Sub retries', async () => {
    const { play, purchaseToken, sendNotification } = await createGooglePlayFixture(store);
    play.failureQueues.GET.push(500, 500, 500);

    const response = await sendNotification({ subscriptionNotification: { purchaseToken } });

    expect(formatStatus(response)).toBe('502 store_unavailable');
  });

  it.each([
    ['a test notification', TEST_EVENT],
    ['an unknown token', { subscriptionNotification: { purchaseToken: 'unknown' } }],
  ])('answers 200 to %s', async (_name, event) => {
    const { sendNotification } = await createGooglePlayFixture(store);

    expect(formatStatus(await sendNotification(event))).toBe('200');
  });

  it.each([
    { aud: 'https://other.example.com' },
    { iss: 'https://other.example.com' },
    { email: 'other@example.com' },
    { email_verified: false },
    { exp: 1 },
  ])('refuses an OIDC token with %o', async (claims) => {
    const { sendNotification } = await createGooglePlayFixture(store);

    expect(formatStatus(await sendNotification(TEST_EVENT, claims))).toBe(
      '400 invalid_notification',
    );
  });

  it('refuses an OIDC token from another key', async () => {
    const { sendNotification } = await createGooglePlayFixture(store);
    const { signToken } = await createTokenIssuer();

    const response = await sendNotification(TEST_EVENT, {}, signToken);

    expect(formatStatus(response)).toBe('400 invalid_notification');
  });
});
