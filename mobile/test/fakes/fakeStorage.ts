import type { Credentials } from '../../src/services/credentialStore/CredentialStore.ts';

export function createFakeCredentialStore() {
  let storedCredentials: Credentials | null = null;
  return {
    readCredentials: async () => storedCredentials,
    async saveCredentials(credentials: Credentials) {
      storedCredentials = credentials;
    },
    async deleteCredentials() {
      storedCredentials = null;
    },
  };
}

export function createFakeKeyValueStore() {
  const entries = new Map<string, string>();
  return {
    entries,
    getItem: async (key: string) => entries.get(key) ?? null,
    setItem: async (key: string, value: string) => void entries.set(key, value),
    removeItem: async (key: string) => void entries.delete(key),
  };
}
