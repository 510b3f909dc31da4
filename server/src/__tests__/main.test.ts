import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createAppStoreSigner } from '../../test/appStoreSigner.ts';
import { createDeployment, spawnServerProcess } from '../../test/productionServer.ts';
import { writeTemporaryFile } from '../../test/temporaryFiles.ts';
import { createTestStore } from '../../test/testStore.ts';

const { store, databaseUrl } = await createTestStore();

describe('the production entry point', () => {
  it('exits with 1 and names the missing variables', async () => {
    const { exitCode, getOutput } = spawnServerProcess({});

    expect(await exitCode).toBe(1);
    expect(getOutput()).toContain('Missing environment variable DATABASE_URL');
    expect(getOutput()).toContain('Missing environment variable SMTP_URL');
  });

  it('has no test login and prints no sign-in code', async () => {
    const { smtp, startInstance } = await createDeployment(databaseUrl);
    const instance = await startInstance();
    const email = 'pro@example.com';

    await instance.postJson('/auth/email/request', { email });
    await instance.sendSignal('SIGTERM');

    expect(await store.users.findUser('email', email)).toBeNull();
    expect(smtp.messages).toHaveLength(1);
    expect(instance.getOutput()).not.toMatch(new RegExp(`${email}|\\b${smtp.findCode(email)}\\b`));
  });

  it('refuses the proof of the billing stand-in', async () => {
    const { rootCertificate } = await createAppStoreSigner();
    const { startInstance, fetchToken } = await createDeployment(databaseUrl, {
      APP_STORE_BUNDLE_ID: 'com.example.evenstep',
      APP_STORE_APP_ID: '1234567890',
      APP_STORE_ROOT_CERTIFICATE_FILE: await writeTemporaryFile(rootCertificate),
    });
    const instance = await startInstance();
    const token = await fetchToken(instance);
    const proof = JSON.stringify({
      purchaseId: '1',
      productId: 'evenstep.pro.annual',
      billingId: randomUUID(),
      isTrial: true,
      expiresAt: '2099-01-01T00:00:00.000Z',
    });

    const apple = await instance.postJson('/billing/purchases', { store: 'apple', proof }, token);
    const google = await instance.postJson('/billing/purchases', { store: 'google', proof }, token);

    expect((await apple.json()).code).toBe('invalid_purchase');
    expect((await google.json()).code).toBe('store_not_configured');
  });
});
