import { toRecordChange } from '@evenstep/core';
import { createDoseLog, createMedication } from '@evenstep/core/test';
import { describe, expect, it, vi } from 'vitest';
import { formatStatus } from '../../test/responses.ts';
import { sendSync } from '../../test/syncRequests.ts';
import { createEmail, createTestApp, createTestUser, TEST_NOW } from '../../test/testApp.ts';
import { createTestStore } from '../../test/testStore.ts';

const { store } = await createTestStore();

function requestCode(app, email, options = {}) {
  return app.inject({ method: 'POST', url: '/auth/email/request', body: { email }, ...options });
}

/** Sends `count` concurrent requests and returns how many were refused with 429. */
async function countRefusals(count, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: count }, (_, index) => sendRequest(index)),
  );
  return responses.filter((response) => formatStatus(response) === '429 rate_limited').length;
}

describe('size limits', () => {
  it('refuses a body above 1 MiB', async () => {
    const { app } = await createTestApp({ store });

    expect(formatStatus(await requestCode(app, 'x'.repeat(2 ** 20)))).toBe('413 body_too_large');
  });

  it('accepts 200 changes with the longest notes, and refuses 201', async () => {
    const user = await createTestUser(store);
    const changes = Array.from({ length: 201 }, () =>
      toRecordChange('doseLog', createDoseLog({ note: '吐'.repeat(500) })),
    );

    const refusal = await user.sendRequest('POST', '/sync', { cursor: 0, changes });

    expect(formatStatus(refusal)).toBe('400 invalid_request');
    expect((await sendSync(user, changes.slice(1))).changes).toHaveLength(200);
  });

  it('rejects a note above 500 characters and a name above 100', async () => {
    const user = await createTestUser(store);

    const { results } = await sendSync(user, [
      toRecordChange('doseLog', createDoseLog({ note: 'x'.repeat(501) })),
      toRecordChange('medication', createMedication({ name: 'x'.repeat(101) })),
    ]);

    expect(results).toEqual([
      { status: 'rejected', reason: 'Use at most 500 characters.', field: 'note' },
      { status: 'rejected', reason: 'Use at most 100 characters.', field: 'name' },
    ]);
  });
});

describe('rate limits', () => {
  it('allows 5 codes an hour for an address, across instances and IP addresses', async () => {
    const options = { store, secret: 'shared' };
    const apps = [(await createTestApp(options)).app, (await createTestApp(options)).app];
    const email = createEmail();

    const refusalCount = await countRefusals(8, (index) =>
      requestCode(apps[index % 2], email, { remoteAddress: `192.0.2.${index}` }),
    );

    expect(refusalCount).toBe(3);
  });

  it('says when to try again, and allows a request at that time', async () => {
    const { app, setNow } = await createTestApp({ store });
    const email = createEmail();
    await countRefusals(5, () => requestCode(app, email));

    setNow('2027-01-07T12:40:00Z');
    const refusal = await requestCode(app, email);
    setNow('2027-01-07T13:00:00Z');

    expect(refusal.headers['retry-after']).toBe('1200');
    expect(refusal.json().message).toBe('Too many tries. Try again in 20 minutes.');
    expect((await requestCode(app, email)).statusCode).toBe(204);
  });

  it('allows 30 codes an hour for an IPv6 /64 network', async () => {
    const { app } = await createTestApp({ store });

    const refusalCount = await countRefusals(31, (index) =>
      requestCode(app, createEmail(), { remoteAddress: `2001:db8::${index}` }),
    );

    expect(refusalCount).toBe(1);
  });

  it.each([
    [[], 1],
    [['loopback'], 0],
  ])(
    'with trusted proxies %j, refuses %i of 31 forwarded clients',
    async (trustedProxies, expectedCount) => {
      const { app } = await createTestApp({ store, trustedProxies });

      const refusalCount = await countRefusals(31, (index) =>
        requestCode(app, createEmail(), { headers: { 'x-forwarded-for': `192.0.2.${index}` } }),
      );

      expect(refusalCount).toBe(expectedCount);
    },
  );

  it('allows 60 code checks an hour for an IP address', async () => {
    const { sendRequest } = await createTestApp({ store });

    const refusalCount = await countRefusals(61, () =>
      sendRequest('POST', '/auth/email/verify', { email: createEmail(), code: '000000' }),
    );

    expect(refusalCount).toBe(1);
  });

  it('allows 1,200 requests a minute for an IP address, counted before authentication', async () => {
    const { sendRequest } = await createTestApp({ store });
    // The in-memory counter reads the system clock, and its window must not end during the test.
    using getSystemTime = vi.spyOn(Date, 'now');
    getSystemTime.mockReturnValue(Date.parse(TEST_NOW));
    for (let count = 1; count < 1200; count++) await sendRequest('GET', '/account');

    expect(formatStatus(await sendRequest('GET', '/account'))).toBe('401 unauthorized');
    expect(formatStatus(await sendRequest('GET', '/account'))).toBe('429 rate_limited');
  });
});
