import { toRecordChange, toRecordChanges } from '@evenstep/core';
import {
  createDoseLog,
  createProfile,
  createRecordsOfEveryType,
  createSymptom,
} from '@evenstep/core/test';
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

  it('returns all 17 significant digits of a number', async () => {
    const user = await createTestUser(store);
    await sendSync(user, [
      toRecordChange('profile', createProfile({ heightCm: 167.64000000000001 })),
    ]);

    expect((await sendSync(user)).changes[0].fields.heightCm).toBe(167.64000000000001);
  });
});

describe('POST /sync: a cursor above the counter, as after a database restore', () => {
  it('restarts the pull from 0', async () => {
    const user = await createTestUser(store);
    const changes = createChanges(2);
    await sendSync(user, changes);

    expect(await sendSync(user, [], 3)).toMatchObject({ changes, cursor: 2, latestVersion: 2 });
  });

  it('gets a lower latestVersion even when its push raises the counter above it', async () => {
    const user = await createTestUser(store);
    await sendSync(user, createChanges(1));

    expect(await sendSync(user, createChanges(5), 3)).toMatchObject({
      cursor: 1,
      latestVersion: 1,
    });
  });

  it('stores its push, which the next page returns', async () => {
    const user = await createTestUser(store);
    const changes = createChanges(5);

    const { cursor } = await sendSync(user, changes, 3);

    expect((await sendSync(user, [], cursor)).changes).toEqual(changes);
  });
});
