import { describe, expect, it, onTestFinished } from 'vitest';
import { postJson } from '../../test/postJson.ts';
import { TEST_NOW } from '../../test/testApp.ts';
import { createTestStore } from '../../test/testStore.ts';
import { startDevServer } from '../startDevServer.ts';

const { store, databaseUrl } = await createTestStore();

async function startServer(options = {}) {
  let latestCode;
  const server = await startDevServer({
    host: '127.0.0.1',
    port: 0,
    hasSampleAccounts: false,
    aiClient: null,
    getNow: () => new Date(TEST_NOW),
    onSignInCode: (_email, code) => (latestCode = code),
    ...options,
  });
  onTestFinished(server.close);

  async function signIn(email) {
    await postJson(`${server.url}/auth/email/request`, { email });
    return (await postJson(`${server.url}/auth/email/verify`, { email, code: latestCode })).json();
  }
  return { url: server.url, signIn };
}

describe('startDevServer', () => {
  it('serves a sample account from the in-memory store', async () => {
    const { url, signIn } = await startServer({ hasSampleAccounts: true });

    const { token, account } = await signIn('pro@example.com');
    const response = await postJson(`${url}/sync`, { cursor: 0, changes: [] }, token);

    expect(account.entitlement.pro).toBe(true);
    expect((await response.json()).changes.map(({ type }) => type)).toContain('doseLog');
  });

  it('does not seed an existing account again', async () => {
    await startServer({ databaseUrl, hasSampleAccounts: true });
    const user = await store.users.findUser('email', 'pro@example.com');

    await startServer({ databaseUrl, hasSampleAccounts: true });

    expect(user.latestVersion).toBeGreaterThan(0);
    expect(await store.users.findUser('email', 'pro@example.com')).toEqual(user);
  });

  it('lets the browser preview read an error response', async () => {
    const { url } = await startServer();

    const response = await fetch(`${url}/account`, {
      headers: { origin: 'http://localhost:8081' },
    });

    expect([response.status, response.headers.get('access-control-allow-origin')]).toEqual([
      401,
      '*',
    ]);
  });

  it.each(['apple', 'google'])(
    'accepts the billing stand-in’s proof for %s',
    async (billingStore) => {
      const { url, signIn } = await startServer();
      const { token, account } = await signIn('buyer@example.com');
      const expiresAt = '2027-01-22T12:00:00.000Z';
      const proof = JSON.stringify({
        purchaseId: '1',
        productId: 'evenstep.pro.monthly',
        billingId: account.billingId,
        isTrial: true,
        expiresAt,
      });

      const response = await postJson(
        `${url}/billing/purchases`,
        { store: billingStore, proof },
        token,
      );

      expect((await response.json()).entitlement).toEqual({
        pro: true,
        source: 'trial',
        expiresAt,
      });
    },
  );
});
