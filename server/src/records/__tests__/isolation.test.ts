import { toRecordChanges } from '@evenstep/core';
import { createRecordsOfEveryType } from '@evenstep/core/test';
import { describe, expect, it } from 'vitest';
import { sendSync } from '../../../test/syncRequests.ts';
import { createTestApp, TEST_NOW } from '../../../test/testApp.ts';
import { createTestStore } from '../../../test/testStore.ts';

const { store } = await createTestStore();

describe.each(toRecordChanges(createRecordsOfEveryType()))('another account’s $type', (change) => {
  async function createFixture() {
    const { signIn } = await createTestApp({ store });
    const owner = await signIn();
    await sendSync(owner, [change]);
    return { owner, otherUser: await signIn() };
  }

  it('appears in neither a conflict nor a pull', async () => {
    const { otherUser } = await createFixture();
    const earlierChange = { ...change, updatedAt: '2020-01-01T00:00:00.000Z' };

    const { results } = await sendSync(otherUser, [earlierChange]);

    expect(results).toEqual([{ status: 'applied', storedChange: null }]);
    expect((await sendSync(otherUser)).changes).toEqual([earlierChange]);
  });

  it('is unchanged by an edit, a deletion and an account deletion with the same id', async () => {
    const { owner, otherUser } = await createFixture();
    const userId = owner.account.id;
    const fields = { ...change.fields, userId };

    await sendSync(otherUser, [{ ...change, userId, fields, updatedAt: '2027-01-01T00:00:00Z' }]);
    await sendSync(otherUser, [{ ...change, userId, fields: null, updatedAt: TEST_NOW }]);
    await otherUser.sendRequest('DELETE', '/account');

    expect((await sendSync(owner)).changes).toEqual([change]);
  });
});
