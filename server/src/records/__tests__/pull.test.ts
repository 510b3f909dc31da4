import { toRecordChange, toRecordChanges } from '@evenstep/core';
import { createDoseLog, createRecordsOfEveryType, createSymptom } from '@evenstep/core/test';
import { describe, expect, it, vi } from 'vitest';
import { sendSync } from '../../../test/syncRequests.ts';
import { createTestUser, TEST_NOW } from '../../../test/testApp.ts';
import { createTestStore } from '../../../test/testStore.ts';

const { store } = await createTestStore();

function createChanges(count: number) {
  return Array.from({ length: count }, (_, index) =>
    index % 2 === 0
      ? toRecordChange('doseLog', createDoseLog())
      : toRecordChange('symptom', createSymptom()),
  );
}

describe('POST /sync: pull', () => {
  it('returns nothing for a new account', async () => {
    expect(await sendSync(await createTestUser(store))).toEqual({
      results: [],
      changes: [],
      cursor: 0,
      latestVersion: 0,
    });
  });

  it('returns a record of every type exactly as it was pushed', async () => {
    const user = await createTestUser(store);
    const changes = toRecordChanges(createRecordsOfEveryType());
    await sendSync(user, changes);

    const pull = await sendSync(user);

    expect(pull.changes).toHaveLength(changes.length);
    expect(pull.changes).toEqual(expect.arrayContaining(changes));
  });

  it('returns a tombstone in place of a deleted record', async () => {
    const user = await createTestUser(store);
    const deletion = { type: 'doseLog', id: 'dose-1', updatedAt: TEST_NOW, fields: null };
    await sendSync(user, [toRecordChange('doseLog', createDoseLog({ id: 'dose-1' }))]);
    await sendSync(user, [deletion]);

    expect((await sendSync(user)).changes).toEqual([deletion]);
  });

  it('pages through 600 changes in version order across tables', async () => {
    const user = await createTestUser(store);
    const changes = createChanges(600);
    for (const offset of [0, 200, 400]) await sendSync(user, changes.slice(offset, offset + 200));

    const firstPage = await sendSync(user);
    const secondPage = await sendSync(user, [], firstPage.cursor);

    expect(firstPage).toMatchObject({ cursor: 500, latestVersion: 600 });
    expect(secondPage).toMatchObject({ cursor: 600, latestVersion: 600 });
    expect([...firstPage.changes, ...secondPage.changes]).toEqual(changes);
  });

  it('returns another device’s change together with a push from a stale cursor', async () => {
    const user = await createTestUser(store);
    const changes = createChanges(3);
    const { cursor } = await sendSync(user, [changes[0]]);
    await sendSync(user, [changes[1]]);

    expect((await sendSync(user, [changes[2]], cursor)).changes).toEqual(changes.slice(1));
  });

  it('reads no page for an up-to-date cursor', async () => {
    const user = await createTestUser(store);
    const changes = createChanges(2);
    await sendSync(user, [changes[0]]);
    using readPage = vi.spyOn(store.records, 'readPage');

    expect(await sendSync(user, [changes[1]], 1)).toMatchObject({
      changes: [changes[1]],
      cursor: 2,
    });
    expect(await sendSync(user, [], 2)).toMatchObject({ changes: [], cursor: 2 });
    expect(readPage).not.toHaveBeenCalled();
  });

  it('restarts from 0 when the cursor is above the counter before the push', async () => {
    const user = await createTestUser(store);
    const changes = createChanges(6);
    await sendSync(user, changes.slice(0, 1));

    expect(await sendSync(user, changes.slice(1), 3)).toMatchObject({ changes, cursor: 6 });
  });
});
