import type { CredentialStore } from '../../src/services/credentialStore/CredentialStore.ts';

const STORAGE_KEY = 'credentials';

export function createBrowserCredentialStore(): CredentialStore {
  return {
    readCredentials: async () => JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null'),
    saveCredentials: async (credentials) =>
      localStorage.setItem(STORAGE_KEY, JSON.stringify(credentials)),
    deleteCredentials: async () => localStorage.removeItem(STORAGE_KEY),
  };
}
