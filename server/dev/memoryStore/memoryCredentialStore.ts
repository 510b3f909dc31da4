import type { CredentialStore } from '../../src/auth/CredentialStore.ts';
import type { MemoryTables } from './memoryTables.ts';

export function createMemoryCredentialStore(tables: MemoryTables): CredentialStore {
  const { users, tokens, codes, nonces } = tables;

  return {
    async insertToken(token) {
      tokens.saveRow(token.tokenHash, token);
    },

    async findTokenOwner(tokenHash) {
      const token = tokens.findRow(tokenHash);
      return token && users.findRow(token.userId);
    },

    async advancePushNumber(tokenHash, pushNumber) {
      const token = tokens.findRow(tokenHash);
      if (!token || token.lastPushNumber >= pushNumber) return false;
      tokens.saveRow(tokenHash, { ...token, lastPushNumber: pushNumber });
      return true;
    },

    async deleteToken(tokenHash) {
      tokens.deleteRow(tokenHash);
    },

    async saveCode(code) {
      codes.saveRow(code.emailHash, code);
    },

    async incrementAttemptCount(emailHash) {
      const code = codes.findRow(emailHash);
      return code && codes.saveRow(emailHash, { ...code, attemptCount: code.attemptCount + 1 });
    },

    async deleteCode(emailHash, codeHash) {
      const code = codes.findRow(emailHash);
      if (!code || (codeHash && code.codeHash !== codeHash)) return false;
      codes.deleteRow(emailHash);
      return true;
    },

    async insertNonce(nonce) {
      nonces.saveRow(nonce.nonceHash, nonce);
    },

    async deleteNonce(nonceHash) {
      const nonce = nonces.findRow(nonceHash);
      nonces.deleteRow(nonceHash);
      return nonce;
    },

    async deleteExpiredCredentials(now) {
      for (const table of [codes, nonces]) table.deleteRows(({ expiresAt }) => expiresAt <= now);
    },
  };
}
