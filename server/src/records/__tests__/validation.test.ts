import { toRecordChange, toRecordChanges } from '@evenstep/core';
import {
  createDoseLevel,
  createDoseLog,
  createMedication,
  createProfile,
  createWeightEntry,
} from '@evenstep/core/test';
import { describe, expect, it } from 'vitest';
import { fetchAccount } from '../../../test/responses.ts';
import { sendSync } from '../../../test/syncRequests.ts';
import { createTestUser, TEST_NOW } from '../../../test/testApp.ts';
import { createTestStore } from '../../../test/testStore.ts';

const { store } = await createTestStore();

const TABLETS = toRecordChange(
  'medication',
  createMedication({ productId: 'wegovy_tablets', form: 'oral' }),
);
const DOSE_25_MG = toRecordChange('doseLog', createDoseLog({ amountMg: 25 }));

async function pushStatuses(user, changes) {
  return (await sendSync(user, changes)).results.map(({ status }) => status);
}

describe('POST /sync: validation', () => {
  it('applies a valid change between invalid ones', async () => {
    const change = toRecordChange('doseLog', createDoseLog());
    const changes = [
      null,
      { ...change, type: 'entitlement' },
      change,
      { ...change, updatedAt: 'now' },
    ];

    const statuses = await pushStatuses(await createTestUser(store), changes);

    expect(statuses).toEqual(['rejected', 'rejected', 'applied', 'rejected']);
  });

  it('accepts a log 2 days after the UTC date and rejects one 3 days after', async () => {
    const weightEntry = ['2027-01-09', '2027-01-10'].map((date) => createWeightEntry({ date }));

    const { results } = await sendSync(
      await createTestUser(store),
      toRecordChanges({ weightEntry }),
    );

    expect(results).toMatchObject([
      { status: 'applied' },
      { reason: 'This can’t be in the future.' },
    ]);
  });

  it('ignores server-owned fields', async () => {
    const user = await createTestUser(store);
    const change = toRecordChange('profile', createProfile());
    const serverFields = {
      email: 'other@example.com',
      referralCode: 'AAAAAAAA',
      entitlement: { pro: true },
      version: 99,
    };

    await sendSync(user, [{ ...change, fields: { ...change.fields, ...serverFields } }]);

    expect((await sendSync(user)).changes).toEqual([change]);
    expect(await fetchAccount(user)).toEqual(user.account);
  });
});

describe('POST /sync: a dose above 20 mg', () => {
  it('is applied for a stored medication with that strength', async () => {
    const user = await createTestUser(store);
    await sendSync(user, [TABLETS]);

    expect(await pushStatuses(user, [DOSE_25_MG])).toEqual(['applied']);
  });

  it('is applied when that medication comes later in the batch', async () => {
    const user = await createTestUser(store);

    expect(await pushStatuses(user, [DOSE_25_MG, TABLETS])).toEqual(['applied', 'applied']);
  });

  it('is rejected as a log and as a level for another product', async () => {
    const rejection = {
      status: 'rejected',
      reason: 'Enter a dose of at most 20 mg.',
      field: 'amountMg',
    };

    const { results } = await sendSync(await createTestUser(store), [
      toRecordChange('medication', createMedication()),
      toRecordChange('doseLevel', createDoseLevel({ amountMg: 25 })),
      DOSE_25_MG,
    ]);

    expect(results.slice(1)).toEqual([rejection, rejection]);
  });

  it('is rejected when only another account has that medication', async () => {
    await sendSync(await createTestUser(store), [TABLETS]);

    expect(await pushStatuses(await createTestUser(store), [DOSE_25_MG])).toEqual(['rejected']);
  });

  it('stays editable after its medication changes to another product', async () => {
    const user = await createTestUser(store);
    await sendSync(user, [TABLETS, DOSE_25_MG]);
    await sendSync(user, [toRecordChange('medication', createMedication({ updatedAt: TEST_NOW }))]);

    expect(await pushStatuses(user, [{ ...DOSE_25_MG, updatedAt: TEST_NOW }])).toEqual(['applied']);
  });
});
