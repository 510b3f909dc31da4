import { toRecordChange } from '@evenstep/core';
import { createDoseLog, createProfile } from '@evenstep/core/test';
import { describe, expect, it } from 'vitest';
import { formatStatus } from '../../../test/responses.ts';
import { sendSync } from '../../../test/syncRequests.ts';
import { createTestUser, TEST_NOW } from '../../../test/testApp.ts';
import { createTestStore } from '../../../test/testStore.ts';

const { store } = await createTestStore();

describe('POST /doses', () => {
  it('stores one dose for a repeated request, and sync pulls it', async () => {
    const user = await createTestUser(store);
    const dose = createDoseLog({ note: 'тошнота, 吐き気, "<b>"\n\'); --' });
    await user.sendRequest('POST', '/doses', dose);

    const response = await user.sendRequest('POST', '/doses', dose);

    expect([response.statusCode, response.json()]).toEqual([201, dose]);
    expect((await sendSync(user)).changes).toEqual([toRecordChange('doseLog', dose)]);
  });

  it.each([
    [{ amountMg: 2500 }, 'Enter a dose of at most 20 mg.'],
    [{ amountMg: 25 }, 'Enter a dose of at most 20 mg.'],
    [{ amountMg: 0 }, 'Enter a dose above 0 mg.'],
    [{ takenAt: '2099-01-01T09:00:00Z' }, 'This can’t be in the future.'],
  ])('refuses %o with a message', async (overrides, message) => {
    const user = await createTestUser(store);

    const response = await user.sendRequest('POST', '/doses', createDoseLog(overrides));

    expect(formatStatus(response)).toBe('400 invalid_record');
    expect(response.json().message).toBe(message);
  });

  it.each(['updatedAt', 'takenAt'])('names a missing %s', async (field) => {
    const user = await createTestUser(store);

    const response = await user.sendRequest('POST', '/doses', {
      ...createDoseLog(),
      [field]: undefined,
    });

    expect(response.json().field).toBe(field);
  });
});

describe('/profile', () => {
  it('answers 404 before onboarding', async () => {
    const user = await createTestUser(store);

    expect(formatStatus(await user.sendRequest('GET', '/profile'))).toBe('404 profile_not_found');
  });

  it('returns the saved profile with its date, decimals and empty list unchanged', async () => {
    const user = await createTestUser(store);
    const profile = createProfile({
      startWeightKg: 79.832,
      startWeightDate: '2026-06-01',
      equipment: [],
    });

    await user.sendRequest('PUT', '/profile', profile);

    expect((await user.sendRequest('GET', '/profile')).json()).toEqual(profile);
  });

  it('answers 409 to an earlier edit', async () => {
    const user = await createTestUser(store);
    await user.sendRequest('PUT', '/profile', createProfile({ updatedAt: TEST_NOW }));

    const response = await user.sendRequest('PUT', '/profile', createProfile());

    expect(formatStatus(response)).toBe('409 superseded');
  });
});
