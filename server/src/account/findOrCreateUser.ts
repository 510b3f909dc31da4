import { randomInt, randomUUID } from 'node:crypto';
import { REFERRAL_CODE_ALPHABET, REFERRAL_CODE_LENGTH } from '@evenstep/core';
import type { Dependencies } from '../Dependencies.ts';
import type { User } from './UserStore.ts';

const MAX_ATTEMPT_COUNT = 5;

function generateReferralCode(): string {
  return Array.from({ length: REFERRAL_CODE_LENGTH }, () =>
    REFERRAL_CODE_ALPHABET.charAt(randomInt(REFERRAL_CODE_ALPHABET.length)),
  ).join('');
}

export async function findOrCreateUser(
  { store, getNow }: Dependencies,
  field: 'email' | 'appleSubject',
  value: string,
): Promise<User> {
  // An insert fails after a concurrent first sign-in, or when the referral code is taken.
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const existingUser = await store.users.findUser(field, value);
    if (existingUser) return existingUser;

    const user: User = {
      id: randomUUID(),
      email: null,
      appleSubject: null,
      encryptedAppleRefreshToken: null,
      referralCode: generateReferralCode(),
      billingId: randomUUID(),
      hasAiConsent: false,
      latestVersion: 0,
      createdAt: getNow().toISOString(),
      [field]: value,
    };
    if (await store.users.insertUser(user)) return user;
  }
  throw new Error(`insertUser conflicted ${MAX_ATTEMPT_COUNT} times`);
}
