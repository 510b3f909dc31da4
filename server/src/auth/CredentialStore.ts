import type { Instant } from '@evenstep/core';
import type { User } from '../account/UserStore.ts';
import type { bearerTokenTable, nonceTable, signInCodeTable } from './credentialTables.ts';

export type BearerToken = typeof bearerTokenTable.$inferSelect;
export type SignInCode = typeof signInCodeTable.$inferSelect;
export type Nonce = typeof nonceTable.$inferSelect;

export interface CredentialStore {
  insertToken(token: BearerToken): Promise<void>;
  findTokenOwner(tokenHash: string): Promise<User | null>;
  /** Atomically stores `pushNumber` if it exceeds the token's last one, and returns whether it did. */
  advancePushNumber(tokenHash: string, pushNumber: number): Promise<boolean>;
  deleteToken(tokenHash: string): Promise<void>;

  /** Replaces the code with the same `emailHash`. */
  saveCode(code: SignInCode): Promise<void>;
  /** Atomically increments `attemptCount` and returns the updated code. */
  incrementAttemptCount(emailHash: string): Promise<SignInCode | null>;
  /** Returns whether a code was deleted. With `codeHash`, deletes only a code that has it. */
  deleteCode(emailHash: string, codeHash?: string): Promise<boolean>;

  insertNonce(nonce: Nonce): Promise<void>;
  /** Returns the deleted nonce. */
  deleteNonce(nonceHash: string): Promise<Nonce | null>;

  /** Deletes the codes and nonces whose `expiresAt` is not after `now`. */
  deleteExpiredCredentials(now: Instant): Promise<void>;
}
