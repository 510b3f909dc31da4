import { describe, expect, it, vi } from 'vitest';
import { startPostgresCluster } from '../../test/postgresCluster.ts';
import { createDeployment, WAIT_OPTIONS } from '../../test/productionServer.ts';
import { createTestStore, waitForLockWaiter } from '../../test/testStore.ts';
import { createPastDoseLog, pullRecordIds, startWriteLoad } from '../../test/writeLoad.ts';
import { hashToken } from '../auth/secrets.ts';

const { store, databaseUrl } = await createTestStore();

describe('the production server under load', () => {
  it('loses no acknowledged write when it is killed', async () => {
    const { startInstance, fetchToken } = await createDeployment(databaseUrl);
    let instance = await startInstance();
    const token = await fetchToken(instance);
    const load = startWriteLoad(() => instance, token);
    await load.waitForWrites(30);

    await instance.sendSignal('SIGKILL');
    instance = await startInstance();
    await load.waitForWrites(30);
    await load.stopLoad();

    expect(load.failures).not.toHaveLength(0);
    expect(await pullRecordIds(instance, token)).toEqual(
      expect.arrayContaining(load.acknowledgedIds),
    );
  });

  it('recovers from a crash and a restart of PostgreSQL and loses no acknowledged write', async () => {
    const { url, startCluster, stopCluster } = await startPostgresCluster();
    const { startInstance, fetchToken } = await createDeployment(url);
    const instance = await startInstance();
    const token = await fetchToken(instance);
    const load = startWriteLoad(() => instance, token);

    for (const mode of ['immediate', 'fast'] as const) {
      await load.waitForWrites(30);
      await stopCluster(mode);
      expect(await instance.fetchHealthStatus()).toBe(503);
      await startCluster();
    }
    await load.waitForWrites(30);
    await load.stopLoad();

    expect(await instance.fetchHealthStatus()).toBe(200);
    expect(await pullRecordIds(instance, token)).toEqual(
      expect.arrayContaining(load.acknowledgedIds),
    );
    // A leaked connection would keep the pool from closing.
    expect(await instance.sendSignal('SIGTERM')).toBe(0);
  });

  it('loses no write when two instances share the database', async () => {
    const { startInstance, fetchToken } = await createDeployment(databaseUrl);
    const instances = await Promise.all([startInstance(), startInstance()]);
    const token = await fetchToken(instances[0], instances[1]);
    let requestCount = 0;

    const load = startWriteLoad(() => instances[requestCount++ % 2], token);
    await load.waitForWrites(60);
    await load.stopLoad();

    expect(load.failures).toEqual([]);
    expect((await pullRecordIds(instances[0], token)).sort()).toEqual(load.acknowledgedIds.sort());
  });

  it('completes a request in progress at SIGTERM, then exits with 0', async () => {
    const { startInstance, fetchToken } = await createDeployment(databaseUrl);
    const instance = await startInstance();
    const token = await fetchToken(instance);
    const user = await store.credentials.findTokenOwner(hashToken(token));
    let response;

    await store.runTransaction(async ({ users }) => {
      await users.incrementVersion(user.id, 1);
      response = instance.postJson('/doses', createPastDoseLog(), token);
      await waitForLockWaiter(databaseUrl);
      instance.sendSignal('SIGTERM');
      await vi.waitFor(() => expect(instance.fetchHealthStatus()).rejects.toThrow(), WAIT_OPTIONS);
    });

    expect((await response).status).toBe(201);
    expect(await instance.exitCode).toBe(0);
  });
});
