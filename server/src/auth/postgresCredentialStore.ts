import { and, eq, getTableColumns, lt, lte, sql } from 'drizzle-orm';
import { userTable } from '../account/userTable.ts';
import type { Database } from '../db/database.ts';
import type { CredentialStore } from './CredentialStore.ts';
import { bearerTokenTable, nonceTable, signInCodeTable } from './credentialTables.ts';

export function createPostgresCredentialStore(database: Database): CredentialStore {
  return {
    async insertToken(token) {
      await database.insert(bearerTokenTable).values(token);
    },

    async findTokenOwner(tokenHash) {
      const [user] = await database
        .select(getTableColumns(userTable))
        .from(bearerTokenTable)
        .innerJoin(userTable, eq(userTable.id, bearerTokenTable.userId))
        .where(eq(bearerTokenTable.tokenHash, tokenHash));
      return user ?? null;
    },

    async advancePushNumber(tokenHash, pushNumber) {
      const updatedTokens = await database
        .update(bearerTokenTable)
        .set({ lastPushNumber: pushNumber })
        .where(
          and(
            eq(bearerTokenTable.tokenHash, tokenHash),
            lt(bearerTokenTable.lastPushNumber, pushNumber),
          ),
        )
        .returning({ tokenHash: bearerTokenTable.tokenHash });
      return updatedTokens.length > 0;
    },

    async deleteToken(tokenHash) {
      await database.delete(bearerTokenTable).where(eq(bearerTokenTable.tokenHash, tokenHash));
    },

    async saveCode(code) {
      await database
        .insert(signInCodeTable)
        .values(code)
        .onConflictDoUpdate({ target: signInCodeTable.emailHash, set: code });
    },

    async incrementAttemptCount(emailHash) {
      const [code] = await database
        .update(signInCodeTable)
        .set({ attemptCount: sql`${signInCodeTable.attemptCount} + 1` })
        .where(eq(signInCodeTable.emailHash, emailHash))
        .returning();
      return code ?? null;
    },

    async deleteCode(emailHash, codeHash) {
      const hasCodeHash = codeHash ? eq(signInCodeTable.codeHash, codeHash) : undefined;
      const { rowCount } = await database
        .delete(signInCodeTable)
        .where(and(eq(signInCodeTable.emailHash, emailHash), hasCodeHash));
      return rowCount === 1;
    },

    async insertNonce(nonce) {
      await database.insert(nonceTable).values(nonce);
    },

    async deleteNonce(nonceHash) {
      const [nonce] = await database
        .delete(nonceTable)
        .where(eq(nonceTable.nonceHash, nonceHash))
        .returning();
      return nonce ?? null;
    },

    async deleteExpiredCredentials(now) {
      await database.delete(signInCodeTable).where(lte(signInCodeTable.expiresAt, now));
      await database.delete(nonceTable).where(lte(nonceTable.expiresAt, now));
    },
  };
}
