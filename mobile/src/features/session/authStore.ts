import type { SignInResponse } from '@evenstep/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { migrateDatabase } from '../../db/migrateDatabase.ts';
import type { Credentials } from '../../services/credentialStore/CredentialStore.ts';
import type { Database } from '../../services/databaseFiles/DatabaseFiles.ts';
import type { Services } from '../../services/Services.ts';
import { accountSetting, createAccountSession, type AccountSession } from './accountSession.ts';
import { deletionRequestSetting, watchDeletionRequest } from './deletionRequest.ts';
import { eraseLocalData } from './eraseLocalData.ts';

export interface AuthState {
  /** `expired` is signed out by a 401, with the account's database kept. */
  status: 'restoring' | 'restoreFailed' | 'signedOut' | 'expired' | 'signedIn';
  session: AccountSession | null;
  /** Opens the stored sign-in. It needs no connection. */
  restoreSession(): Promise<void>;
  startSession(response: SignInResponse): Promise<void>;
  /**
   * Signs out on this phone and erases the account's local data. After an `await`, pass
   * `accountId`, because a 401 may have ended the session meanwhile.
   */
  eraseSession(accountId?: string): Promise<void>;
}

export function createAuthStore(services: Services): StoreApi<AuthState> {
  const { credentialStore, crashReporter } = services;

  return createStore<AuthState>((setState, getState) => {
    async function openDatabase(accountId: string): Promise<Database> {
      const database = await services.databaseFiles.openDatabase(accountId);
      await migrateDatabase(database);
      return database;
    }

    async function endSession(status: 'signedOut' | 'expired'): Promise<void> {
      getState().session?.closeSession();
      setState({ status, session: null });
      await credentialStore.deleteCredentials().catch(crashReporter.recordError);
      await services.reminders.cancelReminders().catch(crashReporter.recordError);
    }

    function activateSession(credentials: Credentials, database: Database): void {
      const session = createAccountSession({
        services,
        credentials,
        database,
        onUnauthorized() {
          // A 401 for an earlier sign-in must not end the current one.
          if (getState().session !== session) return;
          if (deletionRequestSetting.loadResult(database)) void getState().eraseSession();
          else void endSession('expired');
        },
      });
      watchDeletionRequest(session);
      setState({ status: 'signedIn', session });
    }

    async function openStoredSession(): Promise<void> {
      const credentials = await credentialStore.readCredentials();
      if (!credentials) return setState({ status: 'signedOut' });

      const database = await openDatabase(credentials.accountId);
      // The iOS keychain outlives an uninstall; a database without an account means a new install.
      if (!accountSetting.loadResult(database)) return endSession('signedOut');
      activateSession(credentials, database);
    }

    return {
      status: 'restoring',
      session: null,
      async restoreSession() {
        setState({ status: 'restoring' });
        try {
          await openStoredSession();
        } catch (error) {
          crashReporter.recordError(error);
          setState({ status: 'restoreFailed' });
        }
      },
      async startSession({ token, account }) {
        const credentials = { accountId: account.id, token };
        const database = await openDatabase(account.id);
        accountSetting.saveValue(database, account);
        await credentialStore.saveCredentials(credentials);
        activateSession(credentials, database);
      },
      async eraseSession(accountId = getState().session?.accountId) {
        const { session } = getState();
        if (!session || session.accountId === accountId) await endSession('signedOut');
        if (accountId) await eraseLocalData(services, accountId);
      },
    };
  });
}
