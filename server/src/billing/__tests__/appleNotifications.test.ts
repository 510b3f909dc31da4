import { describe, expect, it } from 'vitest';
import { createAppStoreFixture } from '../../../test/appStoreFixture.ts';
import { createAppStoreSigner } from '../../../test/appStoreSigner.ts';
import { fetchEntitlement, formatStatus } from '../../../test/responses.ts';
import { createTestStore } from '../../../test/testStore.ts';

const { store } = await createTestStore();
const untrustedSigner = await createAppStoreSigner();

const REFUND_TIME = '2027-01-10T12:00:00.000Z';

async function sendRefund({ setNow, signTransaction, sendNotification }) {
  setNow(REFUND_TIME);
  const signedTransactionInfo = await signTransaction({ revocationDate: Date.parse(REFUND_TIME) });
  await sendNotification('REFUND', { signedTransactionInfo });
}

async function signGracePeriod({ signPayload, signTransaction }) {
  return {
    signedTransactionInfo: await signTransaction(),
    signedRenewalInfo: await signPayload({
      environment: 'Production',
      signedDate: Date.parse('2027-02-08'),
      gracePeriodExpiresDate: Date.parse('2027-02-23T12:00:00Z'),
    }),
  };
}

describe('POST /billing/notifications/apple', () => {
  it('extends Pro once for a renewal that is delivered twice', async () => {
    const { user, signTransaction, sendProof, sendNotification } =
      await createAppStoreFixture(store);
    await sendProof(await signTransaction());
    const signedTransactionInfo = await signTransaction({
      transactionId: '2',
      purchaseDate: Date.parse('2027-02-07T12:00:00Z'),
      expiresDate: Date.parse('2027-03-07T12:00:00Z'),
    });

    await sendNotification('DID_RENEW', { signedTransactionInfo });
    await sendNotification('DID_RENEW', { signedTransactionInfo });

    expect((await fetchEntitlement(user)).expiresAt).toBe('2027-03-07T12:00:00.000Z');
  });

  it('ends Pro at a refund', async () => {
    const fixture = await createAppStoreFixture(store);
    await fixture.sendProof(await fixture.signTransaction());

    await sendRefund(fixture);

    expect(await fetchEntitlement(fixture.user)).toMatchObject({
      pro: false,
      expiresAt: REFUND_TIME,
    });
  });

  it('grants nothing for a proof that was signed before the refund', async () => {
    const fixture = await createAppStoreFixture(store);
    const proof = await fixture.signTransaction();
    await sendRefund(fixture);

    expect((await fixture.sendProof(proof)).json().entitlement.pro).toBe(false);
  });

  it('restores Pro when the refund is reversed', async () => {
    const fixture = await createAppStoreFixture(store);
    await sendRefund(fixture);
    fixture.setNow('2027-01-11T12:00:00Z');

    const signedTransactionInfo = await fixture.signTransaction();
    await fixture.sendNotification('REFUND_REVERSED', { signedTransactionInfo });

    expect((await fetchEntitlement(fixture.user)).pro).toBe(true);
  });

  it('keeps all 30 referral days after a refund', async () => {
    const fixture = await createAppStoreFixture(store);
    await fixture.sendProof(await fixture.signTransaction());
    const code = (await fixture.signIn()).account.referralCode;
    await fixture.user.sendRequest('POST', '/referral/redeem', { code });

    await sendRefund(fixture);

    expect(await fetchEntitlement(fixture.user)).toEqual({
      pro: true,
      source: 'referral',
      expiresAt: '2027-02-09T12:00:00.000Z',
    });
  });

  it('keeps a grace period when the phone sends the transaction again', async () => {
    const fixture = await createAppStoreFixture(store);
    await fixture.sendNotification('DID_FAIL_TO_RENEW', await signGracePeriod(fixture));
    fixture.setNow('2027-02-09T12:00:00Z');

    const response = await fixture.sendProof(await fixture.signTransaction());

    expect(response.json().entitlement.expiresAt).toBe('2027-02-23T12:00:00.000Z');
  });

  it('grants a grace period whose notification arrives after a later proof', async () => {
    const fixture = await createAppStoreFixture(store);
    const gracePeriod = await signGracePeriod(fixture);
    fixture.setNow('2027-02-09T12:00:00Z');
    await fixture.sendProof(await fixture.signTransaction());

    await fixture.sendNotification('DID_FAIL_TO_RENEW', gracePeriod);

    expect((await fetchEntitlement(fixture.user)).expiresAt).toBe('2027-02-23T12:00:00.000Z');
  });

  it('answers 200 to an unknown notification type', async () => {
    const { sendNotification } = await createAppStoreFixture(store);

    expect(formatStatus(await sendNotification('FUTURE_TYPE'))).toBe('200');
  });

  it('accepts a sandbox notification, which has no appAppleId', async () => {
    const { sendNotification } = await createAppStoreFixture(store);
    const data = { environment: 'Sandbox', appAppleId: undefined };

    expect(formatStatus(await sendNotification('TEST', data))).toBe('200');
  });

  it('refuses a notification for another app', async () => {
    const { sendNotification } = await createAppStoreFixture(store);

    const response = await sendNotification('TEST', { appAppleId: 1 });

    expect(formatStatus(response)).toBe('400 invalid_notification');
  });

  it('refuses an envelope from an untrusted signer', async () => {
    const { sendNotification } = await createAppStoreFixture(store);

    const response = await sendNotification('TEST', {}, untrustedSigner.signPayload);

    expect(formatStatus(response)).toBe('400 invalid_notification');
  });

  it('refuses an untrusted transaction inside an authentic envelope', async () => {
    const { user, createTransaction, sendNotification } = await createAppStoreFixture(store);
    const signedTransactionInfo = await untrustedSigner.signPayload(createTransaction());

    const response = await sendNotification('SUBSCRIBED', { signedTransactionInfo });

    expect(formatStatus(response)).toBe('400 invalid_notification');
    expect((await fetchEntitlement(user)).pro).toBe(false);
  });
});
