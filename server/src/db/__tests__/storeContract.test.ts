import { randomUUID } from 'node:crypto';
import { toRecordChange, toRecordChanges } from '@evenstep/core';
import { createDoseLog, createRecordsOfEveryType } from '@evenstep/core/test';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMemoryStore } from '../../../dev/memoryStore/memoryStore.ts';
import { createStoredPeriod, createUser, LATER, NOW } from '../../../test/rowFactories.ts';
import { createTestStore } from '../../../test/testStore.ts';
import { UNIQUE_USER_FIELDS } from '../../account/UserStore.ts';

describe.each([
  ['PostgreSQL', (await createTestStore()).store],
  ['in-memory', createMemoryStore()],
])('the %s store', (_name, store) => {
  const { users, credentials, rateLimits, records, billing } = store;
  const doseChange = toRecordChange('doseLog', createDoseLog());
  let user;
  let userId;

  beforeEach(async () => {
    user = createUser();
    userId = user.id;
    await users.insertUser(user);
  });

  it.each(UNIQUE_USER_FIELDS)('finds a user by %s, and inserts no second one', async (field) => {
    expect(await users.insertUser(createUser({ [field]: user[field] }))).toBe(false);
    expect(await users.findUser(field, user[field])).toEqual(user);
    expect(await users.findUser(field, randomUUID())).toBeNull();
  });

  it('inserts several users without an email', async () => {
    await users.insertUser(createUser({ email: null }));

    expect(await users.insertUser(createUser({ email: null }))).toBe(true);
  });

  it('updates only the given fields of a user', async () => {
    await users.updateUser(userId, { hasAiConsent: true });

    expect(await users.findUser('id', userId)).toEqual({ ...user, hasAiConsent: true });
  });

  it('gives concurrent increments distinct versions', async () => {
    const versions = await Promise.all(
      [2, 2, 2].map((count) => users.incrementVersion(userId, count)),
    );

    expect(versions.sort()).toEqual([2, 4, 6]);
  });

  it('advances a push number only to a higher value', async () => {
    await credentials.insertToken({ tokenHash: userId, userId, createdAt: NOW, lastPushNumber: 0 });

    expect(await credentials.advancePushNumber(userId, 2)).toBe(true);
    expect(await credentials.advancePushNumber(userId, 1)).toBe(false);
  });

  it('finds a token’s owner until the token is deleted', async () => {
    await credentials.insertToken({
      tokenHash: 'token',
      userId,
      createdAt: NOW,
      lastPushNumber: 0,
    });
    expect(await credentials.findTokenOwner('token')).toEqual(user);

    await credentials.deleteToken('token');

    expect(await credentials.findTokenOwner('token')).toBeNull();
  });

  it('replaces a code, counts its attempts and deletes it only by its hash', async () => {
    const code = { emailHash: userId, codeHash: 'new', attemptCount: 0, expiresAt: LATER };
    await credentials.saveCode({ ...code, codeHash: 'old', attemptCount: 3 });
    await credentials.saveCode(code);

    expect(await credentials.incrementAttemptCount(userId)).toEqual({ ...code, attemptCount: 1 });
    expect(await credentials.deleteCode(userId, 'old')).toBe(false);
    expect(await credentials.deleteCode(userId, 'new')).toBe(true);
    expect(await credentials.incrementAttemptCount(userId)).toBeNull();
  });

  it('deletes only expired nonces', async () => {
    await credentials.insertNonce({ nonceHash: 'expired', expiresAt: NOW });
    await credentials.insertNonce({ nonceHash: 'valid', expiresAt: LATER });

    await credentials.deleteExpiredCredentials(NOW);

    expect(await credentials.deleteNonce('expired')).toBeNull();
    expect(await credentials.deleteNonce('valid')).toEqual({
      nonceHash: 'valid',
      expiresAt: LATER,
    });
  });

  it('increments a counter until it expires, then restarts it', async () => {
    const counter = { subjectHash: userId, name: 'test', expiresAt: LATER };
    const nextCounter = { ...counter, expiresAt: '2028-01-01T00:00:00.000Z' };
    await rateLimits.incrementCounter(counter, NOW);
    await rateLimits.deleteExpiredCounters(NOW);

    expect(await rateLimits.incrementCounter(nextCounter, NOW)).toEqual({ ...counter, count: 2 });
    expect(await rateLimits.incrementCounter(nextCounter, LATER)).toEqual({
      ...nextCounter,
      count: 1,
    });
  });

  it('deletes the counters of a subject', async () => {
    const counter = { subjectHash: userId, name: 'test', expiresAt: LATER };
    await rateLimits.incrementCounter(counter, NOW);

    await rateLimits.deleteSubjectCounters(userId);

    expect((await rateLimits.incrementCounter(counter, NOW)).count).toBe(1);
  });

  it('reads a range of versions in order, with the counter', async () => {
    const changes = toRecordChanges(createRecordsOfEveryType()).reverse();
    await users.incrementVersion(userId, 20);
    await records.saveChanges(
      userId,
      changes.map((change, index) => ({ change, version: index + 1 })),
    );

    expect(await records.readPage(userId, 0, 500)).toEqual({ changes, latestVersion: 20 });
    expect((await records.readPage(userId, 2, 5)).changes).toEqual(changes.slice(2, 5));
  });

  it('holds either a record or its tombstone', async () => {
    for (const change of [doseChange, { ...doseChange, fields: null }, doseChange]) {
      await records.saveChanges(userId, [{ change, version: 1 }]);

      expect(await records.findChanges(userId, [change, change])).toEqual([change]);
    }
  });

  it('keeps the tombstone of another type with the same id', async () => {
    const deletion = { ...doseChange, type: 'meal', fields: null };
    await records.saveChanges(userId, [{ change: deletion, version: 1 }]);

    await records.saveChanges(userId, [{ change: doseChange, version: 2 }]);

    expect(await records.findChanges(userId, [deletion])).toEqual([deletion]);
  });

  it('replaces a period and lists the periods of a purchase by start', async () => {
    const first = createStoredPeriod({ userId });
    const second = { ...first, periodId: '2', startsAt: LATER };
    for (const period of [second, { ...first, isTrial: true }, first])
      await billing.savePeriod(period);

    expect(await billing.listPurchasePeriods('apple', first.purchaseId)).toEqual([first, second]);
    expect(await billing.listPurchasePeriods('google', first.purchaseId)).toEqual([]);
    expect(await billing.listUserPeriods(userId)).toHaveLength(2);
  });

  it('replaces a product with the same barcode', async () => {
    const product = {
      barcode: '00012345678905',
      name: 'Skyr',
      brand: null,
      kcal: 63,
      proteinG: 11,
      carbsG: null,
      fatG: 0.2,
      unit: 'g',
      servingSize: 150,
    };
    await store.products.saveProducts([{ ...product, kcal: 1 }]);

    await store.products.saveProducts([product]);

    expect(await store.products.findProduct('00012345678905')).toEqual(product);
    expect(await store.products.findProduct('00000000000000')).toBeNull();
  });

  it('deletes a user with the rows that the user owns', async () => {
    const credit = { userId, referralId: randomUUID(), role: 'referee', redeemedAt: NOW };
    await credentials.insertToken({ tokenHash: userId, userId, createdAt: NOW, lastPushNumber: 0 });
    await records.saveChanges(userId, [{ change: doseChange, version: 1 }]);
    await billing.savePeriod(createStoredPeriod({ userId }));
    await billing.insertReferralCredits([credit]);
    expect(await billing.listReferralCredits(userId)).toEqual([credit]);

    await users.deleteUser(userId);

    expect(await users.incrementVersion(userId, 1)).toBeNull();
    expect(await credentials.findTokenOwner(userId)).toBeNull();
    expect(await records.readPage(userId, 0, 500)).toBeNull();
    expect(await records.findChanges(userId, [doseChange])).toEqual([]);
    expect(await billing.listUserPeriods(userId)).toEqual([]);
    expect(await billing.listReferralCredits(userId)).toEqual([]);
  });

  it('rolls back every write of a failed transaction', async () => {
    const result = store.runTransaction(async (transaction) => {
      await transaction.users.incrementVersion(userId, 1);
      await transaction.records.saveChanges(userId, [{ change: doseChange, version: 1 }]);
      throw new Error('Expected failure');
    });

    await expect(result).rejects.toThrow('Expected failure');
    expect(await records.readPage(userId, 0, 500)).toEqual({ changes: [], latestVersion: 0 });
  });

  it('runs transactions that acquire the same lock in sequence', async () => {
    async function readThenIncrement(transaction) {
      await transaction.acquireLock('test');
      const { latestVersion } = await transaction.users.findUser('id', userId);
      await transaction.users.incrementVersion(userId, 1);
      return latestVersion;
    }

    const versions = await Promise.all(
      [0, 1, 2].map(() => store.runTransaction(readThenIncrement)),
    );

    expect(versions.sort()).toEqual([0, 1, 2]);
  });
});
