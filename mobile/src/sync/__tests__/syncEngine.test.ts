import { toDeleteWrite, toSaveWrite } from '@evenstep/core';
import { createDoseLog, createRecordsOfEveryType, createSymptom } from '@evenstep/core/test';
import { createTestDatabase } from '../../../test/database.ts';
import { createTestEmail } from '../../../test/factories.ts';
import { createFakeNetwork } from '../../../test/fakes/fakeNetwork.ts';
import { createFakeKeyValueStore } from '../../../test/fakes/fakeStorage.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { listRecords, readAccountRecords } from '../../db/records.ts';
import { listUnsyncedChanges, storeChanges } from '../../db/syncState.ts';
import { writeRecords } from '../../db/writeRecords.ts';
import { createApiClient } from '../../services/network/apiClient.ts';
import { ApiError } from '../../services/network/ApiError.ts';
import { createSyncEngine } from '../syncEngine.ts';
import { createSyncQueue } from '../syncQueue.ts';
import { syncCursorSetting } from '../syncSettings.ts';

const NOW = '2027-01-04T12:00:00.000Z';
const server = setUpTestServer();
let abortController;

beforeEach(async () => {
  abortController = new AbortController();
  await server.setNow(NOW);
});
afterEach(() => {
  abortController.abort();
  jest.useRealTimers();
});

async function createPhone(email = createTestEmail()) {
  const remote = await server.signInByEmail(email);
  const database = await createTestDatabase();
  const network = createFakeNetwork(server.getUrl());
  const keyValueStore = createFakeKeyValueStore();
  const onSourcesChanged = jest.fn();
  const engine = createSyncEngine({
    database,
    api: createApiClient(network.httpClient, { token: remote.token, onUnauthorized: jest.fn() }),
    queue: createSyncQueue(keyValueStore, 'account-1', jest.fn()),
    signal: abortController.signal,
    onSourcesChanged,
    getNow: () => new Date(NOW),
    recordError: jest.fn(),
  });
  return {
    ...engine,
    remote,
    database,
    network,
    keyValueStore,
    onSourcesChanged,
    saveDose: (overrides = {}, now = NOW) =>
      writeRecords(
        database,
        [toSaveWrite('doseLog', createDoseLog({ id: 'dose-1', ...overrides }))],
        new Date(now),
      ),
    listDoses: () => listRecords(database, 'doseLog'),
    /** Runs `callback` after the server has answered the next request and before the phone reads it. */
    interceptNextResponse(callback) {
      const interceptorId = network.httpClient.interceptors.response.use((response) => {
        network.httpClient.interceptors.response.eject(interceptorId);
        callback();
        return response;
      });
    },
  };
}

describe('pull', () => {
  it('stores every record type unchanged', async () => {
    const phone = await createPhone();
    const records = createRecordsOfEveryType();
    await phone.remote.pushRecords(records);

    await phone.requestSync();

    expect(readAccountRecords(phone.database)).toEqual(records);
  });

  it('transfers more records than one push or one page holds', async () => {
    const firstPhone = await createPhone();
    const secondPhone = await createPhone(firstPhone.remote.account.email);
    writeRecords(
      firstPhone.database,
      Array.from({ length: 650 }, () => toSaveWrite('symptom', createSymptom())),
      new Date(NOW),
    );

    await firstPhone.requestSync();
    await secondPhone.requestSync();

    expect(listRecords(secondPhone.database, 'symptom')).toHaveLength(650);
  });

  it('reports no changed source for the echo of its own push', async () => {
    const phone = await createPhone();
    await phone.requestSync();
    phone.saveDose();

    await phone.requestSync();

    expect(phone.onSourcesChanged).toHaveBeenLastCalledWith([]);
  });

  it('discards a response that arrives after the session ended', async () => {
    const phone = await createPhone();
    await phone.remote.pushRecords({ doseLog: [createDoseLog()] });
    phone.interceptNextResponse(() => abortController.abort());

    await phone.requestSync();

    expect(phone.listDoses()).toEqual([]);
  });

  it('pushes synced records again when the server is behind the cursor, as after a restore', async () => {
    const phone = await createPhone();
    storeChanges(phone.database, [{ ...toSaveWrite('doseLog', createDoseLog()), updatedAt: NOW }], {
      isPending: false,
    });
    syncCursorSetting.saveValue(phone.database, 40);

    await phone.requestSync();

    expect(await phone.remote.listRecords('doseLog')).toHaveLength(1);
  });
});

describe('conflicts', () => {
  it('deletes a dose everywhere when one phone deletes it at 10:00 and another pushes a 09:00 copy', async () => {
    const firstPhone = await createPhone();
    const secondPhone = await createPhone(firstPhone.remote.account.email);
    secondPhone.saveDose({}, '2027-01-04T09:00:00Z');
    writeRecords(
      firstPhone.database,
      [toDeleteWrite('doseLog', 'dose-1')],
      new Date('2027-01-04T10:00:00Z'),
    );

    await firstPhone.requestSync();
    await secondPhone.requestSync();

    expect([secondPhone.listDoses(), await firstPhone.remote.listRecords('doseLog')]).toEqual([
      [],
      [],
    ]);
  });

  it('pushes an edit that was made during a sync', async () => {
    const phone = await createPhone();
    phone.saveDose({ note: 'First' });
    phone.interceptNextResponse(() => phone.saveDose({ note: 'Second' }));

    await phone.requestSync();

    expect(await phone.remote.listRecords('doseLog')).toMatchObject([{ note: 'Second' }]);
  });

  it('applies an edit that was made with a clock set back', async () => {
    const phone = await createPhone();
    phone.saveDose({ note: 'First' });
    await phone.requestSync();

    phone.saveDose({ note: 'Second' }, '2027-01-03T12:00:00Z');
    await phone.requestSync();

    expect(await phone.remote.listRecords('doseLog')).toMatchObject([{ note: 'Second' }]);
  });

  it('adopts the time that the server clamped', async () => {
    const phone = await createPhone();
    phone.saveDose({}, '2027-01-05T12:00:00Z');

    await phone.requestSync();

    expect(phone.listDoses()).toMatchObject([{ updatedAt: NOW }]);
  });
});

describe('failures', () => {
  it('leaves one record after a lost response and a retry', async () => {
    const phone = await createPhone();
    phone.saveDose();
    phone.interceptNextResponse(() => {
      throw new ApiError(null);
    });

    await phone.requestSync();
    await phone.requestSync();

    expect(await phone.remote.listRecords('doseLog')).toHaveLength(1);
    expect(listUnsyncedChanges(phone.database)).toEqual([]);
  });

  it('keeps a rejected record with its reason and syncs the others', async () => {
    const phone = await createPhone();
    phone.saveDose({ id: 'future', takenAt: '2027-02-01T09:00:00.000Z' }, '2027-02-01T09:00:00Z');
    phone.saveDose({ id: 'valid' });

    await phone.requestSync();

    expect(listUnsyncedChanges(phone.database)).toMatchObject([
      {
        change: { id: 'future' },
        isPending: false,
        rejectionReason: 'This can’t be in the future.',
      },
    ]);
    expect(await phone.remote.listRecords('doseLog')).toMatchObject([{ id: 'valid' }]);
  });

  it.each([401, 408, 409, 429, 500, 503])(
    'keeps a record pending after status %i',
    async (status) => {
      const phone = await createPhone();
      phone.network.stubRoute('POST /sync', () => ({ status }));
      phone.saveDose();

      await phone.requestSync();

      expect(listUnsyncedChanges(phone.database)).toMatchObject([
        { isPending: true, rejectionReason: null },
      ]);
    },
  );

  it('syncs a record that a 404 marked as rejected once it is retried', async () => {
    const phone = await createPhone();
    const removeStub = phone.network.stubRoute('POST /sync', () => ({ status: 404 }));
    phone.saveDose();
    await phone.requestSync();
    expect(listUnsyncedChanges(phone.database)).toMatchObject([{ isPending: false }]);

    removeStub();
    await phone.retryRejectedChanges();

    expect(listUnsyncedChanges(phone.database)).toEqual([]);
  });

  it('retries by itself after the backoff delay', async () => {
    const phone = await createPhone();
    jest.useFakeTimers();
    phone.network.stubRoute('POST /sync', () => ({ status: 503 }));
    await phone.requestSync();

    await jest.advanceTimersByTimeAsync(2000);

    expect(phone.network.requests).toHaveLength(2);
  });

  it('stores only keys and attempt counts in the queue', async () => {
    const phone = await createPhone();
    phone.network.goOffline();
    phone.saveDose();

    await phone.requestSync();

    expect([...phone.keyValueStore.entries]).toEqual([
      ['syncQueue/account-1', '{"doseLog/dose-1":1}'],
    ]);
  });
});
