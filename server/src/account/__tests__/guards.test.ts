import { describe, expect, it } from 'vitest';
import { formatStatus } from '../../../test/responses.ts';
import { createTestApp } from '../../../test/testApp.ts';
import { createTestStore } from '../../../test/testStore.ts';
import { requireAiConsent, requirePro } from '../guards.ts';

const { store } = await createTestStore();

async function createFixture(guard, userOptions = {}) {
  const { app, signIn, setNow } = await createTestApp({ store });
  app.get('/guarded', { onRequest: guard }, () => ({}));
  const user = await signIn(userOptions);
  const fetchStatus = async () => formatStatus(await user.sendRequest('GET', '/guarded'));
  return { user, setNow, fetchStatus };
}

describe('requirePro', () => {
  it('refuses a free account', async () => {
    const { fetchStatus } = await createFixture(requirePro);

    expect(await fetchStatus()).toBe('403 pro_required');
  });

  it('admits a Pro account until its entitlement expires', async () => {
    const { fetchStatus, setNow } = await createFixture(requirePro, { isPro: true });
    expect(await fetchStatus()).toBe('200');

    setNow('2028-01-07T12:00:00Z');

    expect(await fetchStatus()).toBe('403 pro_required');
  });
});

describe('requireAiConsent', () => {
  it('refuses an account until it consents', async () => {
    const { user, fetchStatus } = await createFixture(requireAiConsent);
    expect(await fetchStatus()).toBe('403 ai_consent_required');

    const response = await user.sendRequest('PUT', '/account/ai-consent', { hasAiConsent: true });

    expect(response.json().hasAiConsent).toBe(true);
    expect(await fetchStatus()).toBe('200');
  });

  it('refuses an account that withdrew its consent', async () => {
    const { user, fetchStatus } = await createFixture(requireAiConsent, { hasAiConsent: true });

    await user.sendRequest('PUT', '/account/ai-consent', { hasAiConsent: false });

    expect(await fetchStatus()).toBe('403 ai_consent_required');
  });
});
