import { randomUUID } from 'node:crypto';
import type { User } from '../src/account/UserStore.ts';
import type { StoredPeriod } from '../src/billing/BillingRecordStore.ts';

export const NOW = '2027-01-07T12:00:00.120Z';
export const LATER = '2027-02-07T12:00:00.000Z';

export function createUser(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    email: `${randomUUID()}@example.com`,
    appleSubject: randomUUID(),
    encryptedAppleRefreshToken: null,
    referralCode: randomUUID(),
    billingId: randomUUID(),
    hasAiConsent: false,
    latestVersion: 0,
    createdAt: NOW,
    ...overrides,
  };
}

export function createStoredPeriod({ userId }: Pick<StoredPeriod, 'userId'>): StoredPeriod {
  return {
    userId,
    billingStore: 'apple',
    purchaseId: randomUUID(),
    periodId: '1',
    productId: 'evenstep.pro.monthly',
    isTrial: false,
    isSandbox: false,
    startsAt: NOW,
    expiresAt: LATER,
    revokedAt: null,
    reportedAt: NOW,
  };
}
