import { randomUUID } from 'node:crypto';
import { signInResponseSchema } from '@evenstep/core';
import type { InjectOptions } from 'fastify';
import { onTestFinished } from 'vitest';
import { grantPro } from '../dev/seedAccount.ts';
import { createApp } from '../src/createApp.ts';
import type { Dependencies } from '../src/Dependencies.ts';

export const TEST_NOW = '2027-01-07T12:00:00.000Z';

type Method = NonNullable<InjectOptions['method']>;

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/**
 * Creates an app for the current test, with a manual clock and a recording mailer. Each app has
 * its own secret, so tests on one store share no rate limit counter.
 */
export async function createTestApp(
  overrides: Partial<Dependencies> & Pick<Dependencies, 'store'>,
) {
  let now = new Date(TEST_NOW);
  const codesByEmail = new Map<string, string>();
  const logLines: string[] = [];
  const routes: { method: Method; url: string }[] = [];

  const dependencies: Dependencies = {
    mailer: {
      async sendSignInCode(email, code) {
        codesByEmail.set(email, code);
      },
    },
    aiClient: null,
    appleIdClient: null,
    purchaseVerifiers: { apple: null, google: null },
    getNow: () => now,
    secret: randomUUID(),
    rateLimitMultiplier: 1,
    trustedProxies: [],
    logging: { level: 'info', stream: { write: (line) => logLines.push(line) } },
    ...overrides,
  };
  const app = await createApp(dependencies, async (instance) => {
    instance.addHook('onRoute', ({ method, url }) => {
      for (const name of [method].flat()) routes.push({ method: name as Method, url });
    });
  });
  onTestFinished(() => app.close());

  function createRequestSender(headers = {}) {
    return (method: Method, url: string, body?: object) =>
      app.inject({ method, url, headers, body });
  }
  const sendRequest = createRequestSender();

  /** Signs in through the email routes. The returned `sendRequest` adds the bearer token. */
  async function signIn({ email = createEmail(), isPro = false, hasAiConsent = false } = {}) {
    await sendRequest('POST', '/auth/email/request', { email });
    const code = codesByEmail.get(email);
    const response = await sendRequest('POST', '/auth/email/verify', { email, code });
    const { token, account } = signInResponseSchema.parse(response.json());

    if (isPro) await grantPro(dependencies, account.id);
    if (hasAiConsent) await dependencies.store.users.updateUser(account.id, { hasAiConsent });

    const headers = { authorization: `Bearer ${token}` };
    return { email, token, account, headers, sendRequest: createRequestSender(headers) };
  }

  function setNow(instant: string) {
    now = new Date(instant);
  }

  return { app, dependencies, routes, codesByEmail, logLines, sendRequest, signIn, setNow };
}

/** Signs a new user in to an app of its own. */
export async function createTestUser(store: Dependencies['store']) {
  return (await createTestApp({ store })).signIn();
}

type TestApp = Awaited<ReturnType<typeof createTestApp>>;
export type TestUser = Awaited<ReturnType<TestApp['signIn']>>;
