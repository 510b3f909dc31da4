import { toRecordChanges } from '@evenstep/core';
import { createRecordsOfEveryType } from '@evenstep/core/test';
import { describe, expect, it } from 'vitest';
import { sendSync } from '../../../test/syncRequests.ts';
import { createTestApp, TEST_NOW } from '../../../test/testApp.ts';
import { readAllTables } from '../../../test/testDatabase.ts';
import { createTestStore } from '../../../test/testStore.ts';

const { store } = await createTestStore();
const isolatedDatabase = await createTestStore();

function listTableNames(tables, predicate) {
  return Object.keys(tables).filter((name) => predicate(tables[name].length));
}

describe('DELETE /account', () => {
  it('leaves no row in any table, apart from the counters of IP addresses', async () => {
    const { signIn, sendRequest } = await createTestApp({ store: isolatedDatabase.store });
    const referrer = await signIn();
    const user = await signIn({ isPro: true });
    const deletion = { type: 'meal', id: 'deleted', updatedAt: TEST_NOW, fields: null };
    await sendSync(user, [...toRecordChanges(createRecordsOfEveryType()), deletion]);
    await user.sendRequest('POST', '/referral/redeem', { code: referrer.account.referralCode });
    await sendRequest('POST', '/auth/email/request', { email: user.email });
    const before = await readAllTables(isolatedDatabase.databaseUrl);
    expect(listTableNames(before, (rowCount) => rowCount === 0)).toEqual(['nonces', 'products']);

    await user.sendRequest('DELETE', '/account');
    await referrer.sendRequest('DELETE', '/account');

    const after = await readAllTables(isolatedDatabase.databaseUrl);
    expect(listTableNames(after, (rowCount) => rowCount > 0)).toEqual(['rate_limits']);
    expect(after.rate_limits.map(({ name }) => name).sort()).toEqual([
      'code_request_ip',
      'code_verify_ip',
      'referral_ip',
    ]);
  });

  it('revokes the tokens of every device', async () => {
    const { signIn } = await createTestApp({ store });
    const firstDevice = await signIn();
    const secondDevice = await signIn({ email: firstDevice.email });

    expect((await firstDevice.sendRequest('DELETE', '/account')).statusCode).toBe(204);
    expect((await secondDevice.sendRequest('GET', '/account')).statusCode).toBe(401);
  });

  it('accepts a Content-Type header without a body', async () => {
    const { app, signIn } = await createTestApp({ store });
    const headers = { ...(await signIn()).headers, 'content-type': 'application/json' };

    expect((await app.inject({ method: 'DELETE', url: '/account', headers })).statusCode).toBe(204);
  });

  it('starts an empty account at the next sign-in', async () => {
    const { signIn } = await createTestApp({ store });
    const user = await signIn();
    await sendSync(user, toRecordChanges(createRecordsOfEveryType()));
    await user.sendRequest('DELETE', '/account');

    const newUser = await signIn({ email: user.email });

    expect(newUser.account.id).not.toBe(user.account.id);
    expect((await sendSync(newUser)).changes).toEqual([]);
  });
});
