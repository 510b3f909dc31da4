import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@evenstep/core';
import { addMinutes } from 'date-fns/addMinutes';
import type { Dependencies } from '../Dependencies.ts';
import { ApiError } from '../http/ApiError.ts';
import { hashWithSecret } from './secrets.ts';

export const CODE_LIFETIME_MINUTES = 10;

const MAX_ATTEMPT_COUNT = 5;

function hashCode(secret: string, email: string, code: string): string {
  return hashWithSecret(secret, `${email} ${code}`);
}

export async function sendSignInCode(
  { store, mailer, secret, getNow }: Dependencies,
  email: string,
): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await store.credentials.saveCode({
    emailHash: hashWithSecret(secret, email),
    codeHash: hashCode(secret, email, code),
    attemptCount: 0,
    expiresAt: addMinutes(getNow(), CODE_LIFETIME_MINUTES).toISOString(),
  });

  try {
    await mailer.sendSignInCode(email, code);
  } catch (cause) {
    const message = 'We couldn’t send the email. Check the address and try again.';
    throw new ApiError(503, 'mail_unavailable', message, { cause });
  }
}

/** Deletes the code of `email` if it equals `code`, and throws otherwise. */
export async function consumeSignInCode(
  { store: { credentials }, secret, getNow }: Dependencies,
  email: string,
  code: string,
): Promise<void> {
  const emailHash = hashWithSecret(secret, email);

  // The attempt is counted before the comparison, so concurrent guesses share the limit.
  const storedCode = await credentials.incrementAttemptCount(emailHash);
  if (!storedCode || storedCode.expiresAt <= getNow().toISOString()) {
    throw new ApiError(400, 'code_expired', 'This code has expired. Request a new one.');
  }
  if (storedCode.attemptCount > MAX_ATTEMPT_COUNT) {
    throw new ApiError(400, 'too_many_attempts', 'Too many tries. Request a new code.');
  }
  if (!(await credentials.deleteCode(emailHash, hashCode(secret, email, code)))) {
    throw new ApiError(400, 'invalid_code', 'That code isn’t right. Check the latest email.');
  }
}
