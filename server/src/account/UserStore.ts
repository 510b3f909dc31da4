import type { userTable } from './userTable.ts';

export type User = typeof userTable.$inferSelect;

export const UNIQUE_USER_FIELDS = [
  'id',
  'email',
  'appleSubject',
  'referralCode',
  'billingId',
] as const;

type UserUpdate = Partial<
  Pick<User, 'appleSubject' | 'encryptedAppleRefreshToken' | 'hasAiConsent'>
>;

export interface UserStore {
  /** Returns false, and inserts nothing, when a unique field is taken. */
  insertUser(user: User): Promise<boolean>;
  findUser(field: (typeof UNIQUE_USER_FIELDS)[number], value: string): Promise<User | null>;
  updateUser(userId: string, update: UserUpdate): Promise<void>;
  /**
   * Adds `count` to `latestVersion` and returns the sum, or null for an unknown user. The user's
   * row stays locked until the transaction ends.
   */
  incrementVersion(userId: string, count: number): Promise<number | null>;
  /** Deletes the user and every row that the user owns. */
  deleteUser(userId: string): Promise<void>;
}
