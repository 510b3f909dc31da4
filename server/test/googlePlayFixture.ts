import { randomUUID } from 'node:crypto';
import type { GoogleSubscription } from '../src/billing/googleSubscription.ts';
import type { Store } from '../src/db/Store.ts';
import { startGooglePlayServer } from './googlePlayServer.ts';
import { createTestApp, TEST_NOW } from './testApp.ts';

/** Creates an app with Google Play configured, and a user who started a trial at `TEST_NOW`. */
export async function createGooglePlayFixture(store: Store, overrides: GoogleSubscription = {}) {
  const play = await startGooglePlayServer((): Date => testApp.dependencies.getNow());
  const purchaseVerifiers = { apple: null, google: play.verifier };
  const testApp = await createTestApp({ store, purchaseVerifiers });
  const user = await testApp.signIn();
  const purchaseToken = randomUUID();

  function setSubscription(fields: GoogleSubscription, token: string = purchaseToken) {
    play.subscriptionsByToken.set(token, {
      startTime: TEST_NOW,
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      externalAccountIdentifiers: { obfuscatedExternalAccountId: user.account.billingId },
      lineItems: [
        {
          productId: 'evenstep.pro.annual',
          expiryTime: '2027-01-22T12:00:00Z',
          offerPhase: { freeTrial: {} },
        },
      ],
      ...fields,
    });
  }

  function sendProof(proof: string = purchaseToken, sender = user) {
    return sender.sendRequest('POST', '/billing/purchases', { store: 'google', proof });
  }

  async function sendNotification(...parameters: Parameters<typeof play.createPushRequest>) {
    return testApp.app.inject(await play.createPushRequest(...parameters));
  }

  setSubscription(overrides);
  return { ...testApp, play, user, purchaseToken, setSubscription, sendProof, sendNotification };
}
