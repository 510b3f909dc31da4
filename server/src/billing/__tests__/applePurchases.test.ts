import { UnsecuredJWT } from 'jose';
import { describe, expect, it } from 'vitest';
import { createAppStoreFixture } from '../../../test/appStoreFixture.ts';
import { createAppStoreSigner } from '../../../test/appStoreSigner.ts';
import { fetchEntitlement, formatStatus } from '../../../test/responses.ts';
import { createTestStore } from '../../../test/testStore.ts';

const { store } = await createTestStore();

const NO_ENTITLEMENT = { pro: false, source: null, expiresAt: null };

describe('POST /billing/purchases with an App Store transaction', () => {
  it('grants Pro until the transaction expires', async () => {
    const { signTransaction, sendProof } = await createAppStoreFixture(store);

    const response = await sendProof(await signTransaction());

    expect(response.json().entitlement).toEqual({
      pro: true,
      source: 'subscription',
      expiresAt: '2027-02-07T12:00:00.000Z',
    });
  });

  it('grants 15 days for a two-week trial', async () => {
    const { signTransaction, sendProof } = await createAppStoreFixture(store);
    const trial = { offerDiscountType: 'FREE_TRIAL', expiresDate: Date.parse('2027-01-21T12:00Z') };

    const response = await sendProof(await signTransaction(trial));

    expect(response.json().entitlement).toEqual({
      pro: true,
      source: 'trial',
      expiresAt: '2027-01-22T12:00:00.000Z',
    });
  });

  it('accepts a sandbox transaction and marks it', async () => {
    const { user, signTransaction, sendProof } = await createAppStoreFixture(store);

    await sendProof(await signTransaction({ environment: 'Sandbox' }));

    expect(await store.billing.listUserPeriods(user.account.id)).toMatchObject([
      { isSandbox: true },
    ]);
  });

  it.each([
    ['another app', { bundleId: 'com.example.other' }],
    ['an unknown product', { productId: 'evenstep.lifetime' }],
    ['the Xcode environment', { environment: 'Xcode' }],
    ['the LocalTesting environment', { environment: 'LocalTesting' }],
    ['no expiry', { expiresDate: undefined }],
    ['an expired certificate', { signedDate: Date.parse('2031-01-01') }],
  ])('refuses a transaction with %s', async (_name, overrides) => {
    const { user, signTransaction, sendProof } = await createAppStoreFixture(store);

    const response = await sendProof(await signTransaction(overrides));

    expect(formatStatus(response)).toBe('400 invalid_purchase');
    expect(await fetchEntitlement(user)).toEqual(NO_ENTITLEMENT);
  });

  it('refuses a certificate chain with another root', async () => {
    const { createTransaction, sendProof } = await createAppStoreFixture(store);
    const proof = await (await createAppStoreSigner()).signPayload(createTransaction());

    expect(formatStatus(await sendProof(proof))).toBe('400 invalid_purchase');
  });

  it('refuses a leaf certificate that was issued for another purpose', async () => {
    const { signTransaction, sendProof } = await createAppStoreFixture(store, {
      leafOid: '1.2.3.4',
    });

    expect(formatStatus(await sendProof(await signTransaction()))).toBe('400 invalid_purchase');
  });

  it('refuses a payload that was changed after signing', async () => {
    const { signTransaction, sendProof } = await createAppStoreFixture(store);
    const [header, , signature] = (await signTransaction()).split('.');
    const [, payload] = (await signTransaction({ expiresDate: Date.parse('2029') })).split('.');

    const response = await sendProof(`${header}.${payload}.${signature}`);

    expect(formatStatus(response)).toBe('400 invalid_purchase');
  });

  it('refuses an unsigned transaction', async () => {
    const { createTransaction, sendProof } = await createAppStoreFixture(store);
    const proof = new UnsecuredJWT(createTransaction()).encode();

    expect(formatStatus(await sendProof(proof))).toBe('400 invalid_purchase');
  });

  it('grants nothing for an expired transaction', async () => {
    const { signTransaction, sendProof, setNow } = await createAppStoreFixture(store);
    setNow('2027-02-07T12:00:00Z');

    expect((await sendProof(await signTransaction())).json().entitlement.pro).toBe(false);
  });

  it('adds no time for a replayed transaction', async () => {
    const { user, signTransaction, sendProof, setNow } = await createAppStoreFixture(store);
    const proof = await signTransaction();
    await sendProof(proof);

    setNow('2027-02-01T12:00:00Z');
    await sendProof(proof);

    expect((await fetchEntitlement(user)).expiresAt).toBe('2027-02-07T12:00:00.000Z');
  });

  it('refuses a store that is not configured', async () => {
    const { user } = await createAppStoreFixture(store);

    const response = await user.sendRequest('POST', '/billing/purchases', {
      store: 'google',
      proof: 'token',
    });

    expect(response.json()).toEqual({
      code: 'store_not_configured',
      message: 'Google Play purchases aren’t set up on this server yet.',
    });
  });
});

describe('purchase ownership', () => {
  it('refuses another account’s transaction, even when it arrives first', async () => {
    const { signIn, signTransaction, sendProof } = await createAppStoreFixture(store);
    const otherUser = await signIn();
    const proof = await signTransaction();

    expect(formatStatus(await sendProof(proof, otherUser))).toBe('409 purchase_in_use');
    expect(await fetchEntitlement(otherUser)).toEqual(NO_ENTITLEMENT);
    expect((await sendProof(proof)).json().entitlement.pro).toBe(true);
  });

  it('moves a deleted account’s purchase to exactly one of several concurrent accounts', async () => {
    const { user, signIn, signTransaction, sendProof } = await createAppStoreFixture(store);
    const proof = await signTransaction();
    await sendProof(proof);
    await user.sendRequest('DELETE', '/account');
    const claimants = await Promise.all(Array.from({ length: 4 }, () => signIn()));

    const responses = await Promise.all(claimants.map((claimant) => sendProof(proof, claimant)));

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409, 409, 409]);
  });

  it('does not move a deleted account’s purchase with a proof that is an hour old', async () => {
    const { user, signIn, signTransaction, sendProof, setNow } = await createAppStoreFixture(store);
    const proof = await signTransaction();
    await user.sendRequest('DELETE', '/account');
    setNow('2027-01-07T13:00:00Z');

    expect(formatStatus(await sendProof(proof, await signIn()))).toBe('409 restore_required');
  });

  it('does not accept a deleted account’s old proof after a resubscription', async () => {
    const { user, signIn, signTransaction, sendProof, setNow } = await createAppStoreFixture(store);
    const oldProof = await signTransaction({ expiresDate: Date.parse('2028-01-07') });
    await user.sendRequest('DELETE', '/account');
    setNow('2027-02-01T00:00:00Z');
    const buyer = await signIn();
    const resubscription = {
      transactionId: '2',
      appAccountToken: buyer.account.billingId,
      purchaseDate: Date.parse('2027-02-01'),
      expiresDate: Date.parse('2027-03-01'),
    };
    await sendProof(await signTransaction(resubscription), buyer);

    await sendProof(oldProof, buyer);

    expect((await fetchEntitlement(buyer)).expiresAt).toBe('2027-03-01T00:00:00.000Z');
  });

  it('gives a delayed renewal notification to the account that restored the purchase', async () => {
    const { signTransaction, ...fixture } = await createAppStoreFixture(store);
    await fixture.user.sendRequest('DELETE', '/account');
    const claimant = await fixture.signIn();
    await fixture.sendProof(await signTransaction(), claimant);
    const renewal = { transactionId: '2', expiresDate: Date.parse('2027-03-07') };
    const signedTransactionInfo = await signTransaction(renewal);
    fixture.setNow('2027-02-08T12:00:00Z');

    await fixture.sendNotification('DID_RENEW', { signedTransactionInfo });

    expect((await fetchEntitlement(claimant)).expiresAt).toBe('2027-03-07T00:00:00.000Z');
  });

  it('gives a resubscription on the same Apple Account to the account that paid', async () => {
    const { user, signIn, signTransaction, sendProof, setNow } = await createAppStoreFixture(store);
    await sendProof(await signTransaction());
    setNow('2027-06-01T00:00:00Z');
    const buyer = await signIn();
    const proof = await signTransaction({
      transactionId: '2',
      appAccountToken: buyer.account.billingId,
      purchaseDate: Date.parse('2027-06-01'),
      expiresDate: Date.parse('2027-07-01'),
    });

    expect((await sendProof(proof, buyer)).json().entitlement.pro).toBe(true);
    expect((await fetchEntitlement(user)).pro).toBe(false);
  });
});
