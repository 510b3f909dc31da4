export interface Credentials {
  accountId: string;
  token: string;
}

export interface CredentialStore {
  /** Resolves to null when nobody is signed in, and rejects while the keychain is locked. */
  readCredentials(): Promise<Credentials | null>;
  saveCredentials(credentials: Credentials): Promise<void>;
  deleteCredentials(): Promise<void>;
}
