import { toRecordChange, toRecordChanges } from '@evenstep/core';
import { createDoseLog, createMeal, createSymptom } from '@evenstep/core/test';
import { describe, expect, it } from 'vitest';
import { sendSync } from '../../../test/syncRequests.ts';
import { createTestUser } from '../../../test/testApp.ts';
import { createTestStore, waitForLockWaiter } from '../../../test/testStore.ts';

const { store, databaseUrl } = await createTestStore();

describe('overlapping writers', () => {
  it('keep the cursor before an uncommitted version', async () => {
    const user = await createTestUser(store);
    const slowChange = toRecordChange('doseLog', createDoseLog());
    const laterChange = toRecordChange('symptom', createSymptom());
    let laterPush;

    await store.runTransaction(async ({ users, records }) => {
      const version = await users.incrementVersion(user.account.id, 1);
      await records.saveChanges(user.account.id, [{ change: slowChange, version }]);
      laterPush = sendSync(user, [laterChange]);
      await waitForLockWaiter(databaseUrl);

      expect(await sendSync(user)).toMatchObject({ changes: [], cursor: 0 });
    });

    expect((await laterPush).changes).toEqual([slowChange, laterChange]);
  });

  it('never make a device skip or repeat a row', async () => {
    const user = await createTestUser(store);
    const pushedIds = [];
    const devices = Array.from({ length: 6 }, () => ({ cursor: 0, pulledIds: [] }));

    async function syncDevice(device, changes) {
      const response = await sendSync(user, changes, device.cursor);
      device.cursor = response.cursor;
      device.pulledIds.push(...response.changes.map(({ id }) => id));
      pushedIds.push(...changes.map(({ id }) => id));
    }

    await Promise.all(
      devices.map(async (device) => {
        for (let round = 0; round < 20; round++) {
          const records = {
            doseLog: [createDoseLog()],
            symptom: [createSymptom()],
            meal: [createMeal()],
          };
          await syncDevice(device, toRecordChanges(records));
          await syncDevice(device, []);
        }
      }),
    );

    expect(pushedIds).toHaveLength(360);
    for (const device of devices) {
      await syncDevice(device, []);
      expect(device.pulledIds.sort()).toEqual(pushedIds.sort());
    }
  });
});
