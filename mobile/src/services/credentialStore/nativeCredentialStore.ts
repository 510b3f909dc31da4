import * as SecureStore from 'expo-secure-store';
import type { Credentials, CredentialStore } from './CredentialStore.ts';

const STORAGE_KEY = 'credentials';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createNativeCredentialStore(): CredentialStore {
  return {
    async readCredentials() {
      const json = await SecureStore.getItemAsync(STORAGE_KEY, OPTIONS);
      return json === null ? null : (JSON.parse(json) as Credentials);
    },
    saveCredentials: (credentials) =>
      SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(credentials), OPTIONS),
    deleteCredentials: () => SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
  };
}
