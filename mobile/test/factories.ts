import { randomUUID } from 'node:crypto';
import type { Account, AccountRecords, Entitlement } from '@evenstep/core';
import {
  createDoseLevel,
  createMedication,
  createProfile,
  createWeeklySchedule,
} from '@evenstep/core/test';

export const PRO_ENTITLEMENT: Entitlement = {
  pro: true,
  source: 'subscription',
  expiresAt: '2099-01-01T00:00:00.000Z',
};

export function createTestEmail() {
  return `${randomUUID()}@example.com`;
}

export function createAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: randomUUID(),
    email: 'patient@example.com',
    createdAt: '2027-01-04T08:00:00.000Z',
    referralCode: 'ACDEFGHJ',
    hasRedeemedReferral: false,
    billingId: randomUUID(),
    hasAiConsent: false,
    entitlement: { pro: false, source: null, expiresAt: null },
    ...overrides,
  };
}

/** Returns an onboarded user on Wegovy 0.25 mg, Mondays from 2027-01-04, with nothing logged. */
export function createOnboardedRecords(): Partial<AccountRecords> {
  return {
    profile: [createProfile()],
    medication: [createMedication()],
    doseSchedule: [createWeeklySchedule()],
    doseLevel: [createDoseLevel()],
  };
}
