import { describe, expect, it } from 'vitest';
import { createGooglePlayFixture } from '../../../test/googlePlayFixture.ts';
import { fetchEntitlement, formatStatus } from '../../../test/responses.ts';
import { createTestStore } from '../../../test/testStore.ts';

const { store } = await createTestStore();

describe('POST /billing/purchases with a Google Play token', () => {
  it('grants the trial until the line item expires', async () => {
    const { sendProof } = await createGooglePlayFixture(store);

    expect((await sendProof()).json().entitlement).toEqual({
      pro: true,
      source: 'trial',
      expiresAt: '2027-01-22T12:00:00.000Z',
    });
  });

  it('acknowledges a purchase once', async () => {
    const { play, purchaseToken, sendProof } = await createGooglePlayFixture(store);

    await sendProof();
    await sendProof();

    expect(play.acknowledgedTokens).toEqual([purchaseToken]);
  });

  it('retries a failed acknowledgement', async () => {
    const { play, purchaseToken, sendProof } = await createGooglePlayFixture(store);
    play.failureQueues.POST.push(503);

    expect(formatStatus(await sendProof())).toBe('200');
    expect(play.acknowledgedTokens).toEqual([purchaseToken]);
  });

  it.each([
    ['IN_GRACE_PERIOD', true],
    ['CANCELED', true],
    ['PAUSED', false],
    ['ON_HOLD', false],
    ['EXPIRED', false],
  ])('in state %s, sets pro to %s', async (state, expectedPro) => {
    const subscriptionState = `SUBSCRIPTION_STATE_${state}`;
    const { sendProof } = await createGooglePlayFixture(store, { subscriptionState });

    expect((await sendProof()).json().entitlement.pro).toBe(expectedPro);
  });

  it('neither grants nor acknowledges a pending payment', async () => {
    const { play, sendProof } = await createGooglePlayFixture(store, {
      subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
      startTime: undefined,
    });

    expect(formatStatus(await sendProof())).toBe('409 purchase_pending');
    expect(play.acknowledgedTokens).toEqual([]);
  });

  it.each(['unknown-token', '..', 'a/b?c', '{"purchaseId":"1"}'])(
    'refuses the token %s',
    async (proof) => {
      const { sendProof } = await createGooglePlayFixture(store);

      expect(formatStatus(await sendProof(proof))).toBe('400 invalid_purchase');
    },
  );

  it('refuses another account’s token', async () => {
    const { purchaseToken, sendProof, signIn } = await createGooglePlayFixture(store);
    const otherUser = await signIn();

    expect(formatStatus(await sendProof(purchaseToken, otherUser))).toBe('409 purchase_in_use');
    expect((await fetchEntitlement(otherUser)).pro).toBe(false);
  });

  it('grants nothing for a replaced token that Google still reports as active', async () => {
    const fixture = await createGooglePlayFixture(store);
    const lineItems = [{ productId: 'evenstep.pro.monthly', expiryTime: '2027-01-10T12:00:00Z' }];
    fixture.setSubscription({ linkedPurchaseToken: fixture.purchaseToken, lineItems }, 'new-token');
    await fixture.sendProof();
    await fixture.sendProof('new-token');
    fixture.setNow('2027-01-11T12:00:00Z');

    expect((await fixture.sendProof()).json().entitlement.pro).toBe(false);
  });

  it('grants Pro and answers 502 while the acknowledgement fails, so that the app retries', async () => {
    const { play, user, sendProof } = await createGooglePlayFixture(store);
    play.failureQueues.POST.push(503, 503, 503);

    expect(formatStatus(await sendProof())).toBe('502 store_unavailable');
    expect((await fetchEntitlement(user)).pro).toBe(true);
  });

  it('answers 502 when Google refuses the server’s credentials with 401', async () => {
    const { play, sendProof } = await createGooglePlayFixture(store);
    play.failureQueues.GET.push(401);

    expect(formatStatus(await sendProof())).toBe('502 store_unavailable');
  });
});
