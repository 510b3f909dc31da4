import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createEmail, createTestApp } from '../../../test/testApp.ts';
import { readAllTables } from '../../../test/testDatabase.ts';
import { createTestStore } from '../../../test/testStore.ts';

const { store, databaseUrl } = await createTestStore();

describe('scheduleCleanup', () => {
  it('deletes expired codes and counters within 10 minutes', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    const { sendRequest, setNow } = await createTestApp({ store });
    await sendRequest('POST', '/auth/email/request', { email: createEmail() });
    expect((await readAllTables(databaseUrl)).sign_in_codes).toHaveLength(1);

    setNow('2027-01-07T13:00:00Z');
    vi.advanceTimersByTime(600_000);

    await expect
      .poll(() => readAllTables(databaseUrl), { timeout: 20_000 })
      .toMatchObject({ sign_in_codes: [], rate_limits: [] });
  });
});
