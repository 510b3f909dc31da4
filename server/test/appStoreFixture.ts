import { randomUUID } from 'node:crypto';
import type { Store } from '../src/db/Store.ts';
import { APP_STORE_APP, createAppStoreSigner } from './appStoreSigner.ts';
import { createTestApp, TEST_NOW } from './testApp.ts';

/** Creates an app with the App Store configured, and a user who bought one month at `TEST_NOW`. */
export async function createAppStoreFixture(store: Store, signerOptions = {}) {
  const { verifier, signPayload } = await createAppStoreSigner(signerOptions);
  const testApp = await createTestApp({
    store,
    purchaseVerifiers: { apple: verifier, google: null },
  });
  const user = await testApp.signIn();
  const purchaseId = randomUUID();
  const getSignedDate = () => testApp.dependencies.getNow().getTime();

  function createTransaction(overrides = {}) {
    return {
      bundleId: APP_STORE_APP.bundleId,
      environment: 'Production',
      originalTransactionId: purchaseId,
      transactionId: '1',
      productId: 'evenstep.pro.monthly',
      appAccountToken: user.account.billingId.toUpperCase(),
      purchaseDate: Date.parse(TEST_NOW),
      expiresDate: Date.parse('2027-02-07T12:00:00Z'),
      signedDate: getSignedDate(),
      ...overrides,
    };
  }

  function signTransaction(overrides = {}) {
    return signPayload(createTransaction(overrides));
  }

  function sendProof(proof: string, sender = user) {
    return sender.sendRequest('POST', '/billing/purchases', { store: 'apple', proof });
  }

  async function sendNotification(notificationType: string, data = {}, sign = signPayload) {
    const signedPayload = await sign({
      notificationType,
      notificationUUID: randomUUID(),
      signedDate: getSignedDate(),
      data: { ...APP_STORE_APP, environment: 'Production', ...data },
    });
    return testApp.sendRequest('POST', '/billing/notifications/apple', { signedPayload });
  }

  return {
    ...testApp,
    user,
    createTransaction,
    signPayload,
    signTransaction,
    sendProof,
    sendNotification,
  };
}
