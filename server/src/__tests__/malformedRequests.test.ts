import { toRecordChanges } from '@evenstep/core';
import { createRecordsOfEveryType } from '@evenstep/core/test';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { startAppleIdServer } from '../../test/appleIdServer.ts';
import { createAppStoreSigner } from '../../test/appStoreSigner.ts';
import { createFakeAiClient } from '../../test/fakeAiClient.ts';
import { startGooglePlayServer } from '../../test/googlePlayServer.ts';
import { formatStatus } from '../../test/responses.ts';
import { sendSync } from '../../test/syncRequests.ts';
import { createTestApp, TEST_NOW } from '../../test/testApp.ts';
import { createTestStore } from '../../test/testStore.ts';

const { store } = await createTestStore();

const SEED = 20270107;
const RECORDS = createRecordsOfEveryType();

// Schemas ignore unknown fields, so this body reaches the handler of most routes.
const VALID_BODY = {
  ...RECORDS.profile[0],
  ...RECORDS.doseLog[0],
  email: 'name@example.com',
  code: 'AC123456',
  cursor: 0,
  changes: [],
  hasAiConsent: true,
  store: 'google',
  proof: 'a.b.c',
  identityToken: 'a.b.c',
  authorizationCode: 'code',
  nonce: 'nonce',
  signedPayload: 'a.b.c',
  jpegBase64: '/9j/',
  description: 'Two eggs',
  fitnessLevel: 'beginner',
  location: 'home',
  equipment: [],
};

const valueArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308, 5e-324, null, [], [null], {}),
  fc.constantFrom('', ' ', 'a\0b', '\ud800', 'x'.repeat(5000), `'"\\{,}`, '__proto__', 'NULL'),
  fc.constantFrom('0000-01-01', '2027-02-30', '2000-01-01T00:00:00+23:59', '9999-12-31T23:59:59Z'),
);

function createMutationArbitrary(object) {
  return fc
    .tuple(fc.constantFrom(...Object.keys(object)), valueArbitrary)
    .map(([key, value]) => ({ ...object, [key]: value }));
}

const requestArbitrary = fc.record({
  parameter: fc.oneof(
    fc.string().map(encodeURIComponent),
    fc.constantFrom('%00', '%zz', '1'.repeat(500)),
  ),
  contentType: fc.oneof(
    { weight: 8, arbitrary: fc.constant('application/json') },
    fc.constantFrom('text/plain', 'application/xml', ';'),
  ),
  body: fc.oneof(
    {
      weight: 4,
      arbitrary: createMutationArbitrary(VALID_BODY).map((body) => JSON.stringify(body)),
    },
    valueArbitrary.map((value) => JSON.stringify(value)),
    fc.constantFrom('', '{', '{"__proto__":{}}', '['.repeat(20_000) + ']'.repeat(20_000)),
  ),
});

const changeArbitrary = fc.constantFrom(...toRecordChanges(RECORDS)).chain((change) =>
  fc.oneof(createMutationArbitrary(change), {
    weight: 4,
    arbitrary: createMutationArbitrary(change.fields).map((fields) => ({ ...change, fields })),
  }),
);

describe('seeded malformed requests', () => {
  it('never give a 500 on any route', async () => {
    const { app, routes, signIn } = await createTestApp({
      store,
      rateLimitMultiplier: 1000,
      aiClient: createFakeAiClient(),
      appleIdClient: (await startAppleIdServer()).appleIdClient,
      purchaseVerifiers: {
        apple: (await createAppStoreSigner()).verifier,
        google: (await startGooglePlayServer(() => new Date(TEST_NOW))).verifier,
      },
    });
    const signInAsPro = () => signIn({ isPro: true, hasAiConsent: true });
    await app.ready();

    for (const { method, url } of routes.filter((route) => route.method !== 'HEAD')) {
      let user = await signInAsPro();
      const property = fc.asyncProperty(
        requestArbitrary,
        async ({ parameter, contentType, body }) => {
          const headers = { ...user.headers, 'content-type': contentType };
          const response = await app.inject({
            method,
            url: url.replace(/:\w+/, parameter),
            headers,
            body,
          });

          expect(formatStatus(response), `${method} ${url}`).not.toMatch(/^500/);
          if (response.statusCode === 401) user = await signInAsPro();
        },
      );
      await fc.assert(property, { seed: SEED, numRuns: 100 });
    }
  });

  it('are rejected by POST /sync, or stored exactly as its response says', async () => {
    const user = await (await createTestApp({ store, rateLimitMultiplier: 1000 })).signIn();
    let editTimeMs = Date.parse('2026-06-01');
    let cursor = 0;

    const property = fc.asyncProperty(changeArbitrary, async (change) => {
      // An increasing edit time makes every valid change reach the database.
      const isEditTimeMutated = change.updatedAt !== RECORDS.profile[0].updatedAt;
      const updatedAt = isEditTimeMutated ? change.updatedAt : new Date(editTimeMs++).toISOString();

      const response = await sendSync(user, [{ ...change, updatedAt }], cursor);

      cursor = response.cursor;
      expect(await store.records.findChanges(user.account.id, response.changes)).toEqual(
        response.changes,
      );
    });
    await fc.assert(property, { seed: SEED, numRuns: 1000 });

    expect(cursor).toBeGreaterThan(50);
  });
});
