import { describe, expect, it, vi } from 'vitest';
import { formatStatus } from '../../test/responses.ts';
import { createTestApp, createTestUser } from '../../test/testApp.ts';
import { createTestStore } from '../../test/testStore.ts';

const { store } = await createTestStore();

const PUBLIC_ROUTES = [
  'GET /health',
  'HEAD /health',
  'POST /auth/apple',
  'POST /auth/apple/nonce',
  'POST /auth/email/request',
  'POST /auth/email/verify',
  'POST /billing/notifications/apple',
  'POST /billing/notifications/google',
];

describe('authentication', () => {
  it.each([{}, { authorization: 'Bearer unknown' }, { authorization: 'Basic YTpi' }])(
    'with headers %o, every route but the public ones answers 401',
    async (headers) => {
      const { app, routes } = await createTestApp({ store });
      await app.ready();
      const openRoutes = [];

      for (const { method, url } of routes) {
        const { statusCode } = await app.inject({ method, url, headers });
        if (statusCode !== 401) openRoutes.push(`${method} ${url}`);
      }

      expect(routes).toContainEqual({ method: 'POST', url: '/sync' });
      expect(openRoutes.sort()).toEqual(PUBLIC_ROUTES);
    },
  );

  it('answers 500, not 401, when the token lookup fails', async () => {
    const user = await createTestUser(store);
    using findTokenOwner = vi.spyOn(store.credentials, 'findTokenOwner');
    findTokenOwner.mockRejectedValue(Object.assign(new Error('Refused'), { statusCode: 401 }));

    expect(formatStatus(await user.sendRequest('GET', '/account'))).toBe('500 internal_error');
  });

  it('forbids caching of a response', async () => {
    const user = await createTestUser(store);

    expect((await user.sendRequest('GET', '/account')).headers['cache-control']).toBe('no-store');
  });
});
