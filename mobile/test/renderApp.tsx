import path from 'node:path';
import {
  toRecordChanges,
  type Account,
  type AccountRecords,
  type RecordType,
} from '@evenstep/core';
import { act, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { listRecords } from '../src/db/records.ts';
import { storeChanges } from '../src/db/syncState.ts';
import { accountSetting } from '../src/features/session/accountSession.ts';
import type { DeviceLocale } from '../src/services/locale/DeviceLocale.ts';
import { ServicesContext } from '../src/services/ServicesContext.ts';
import { firstPullSetting } from '../src/sync/syncSettings.ts';
import { createAccount, createOnboardedRecords, createTestEmail } from './factories.ts';
import { createFakeServices, type FakeServices } from './fakes/fakeServices.tsx';
import type { TestServer } from './testServer.ts';

const MONDAY_MORNING = '2027-01-04T09:00:00Z';
const ROUTES_DIRECTORY = path.dirname(require.resolve('../src/app/_layout.tsx'));

interface AppOptions {
  now?: string;
  /** The route that opens first. */
  route?: string;
  locale?: Partial<DeviceLocale>;
  /** Without a server, only stubbed routes answer. */
  server?: TestServer;
  /** Configures the fakes before the launch. */
  prepareServices?: (services: FakeServices) => unknown;
}

interface SignedInOptions extends AppOptions {
  /** Each given type replaces that of `createOnboardedRecords`. */
  records?: Partial<AccountRecords>;
  account?: Partial<Account>;
}

async function createTestApp({
  now = MONDAY_MORNING,
  route = '/',
  locale,
  server,
  prepareServices,
}: AppOptions) {
  await server?.setNow(now);
  const services = createFakeServices({ now, locale, serverUrl: server?.getUrl() });
  await prepareServices?.(services);

  const appStateListeners = new Set<(state: string) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  async function launchApp(location = route) {
    await render(
      <ServicesContext value={services}>
        <ExpoRoot context={getMockContext(ROUTES_DIRECTORY)} location={location} />
      </ServicesContext>,
    );
    await act(() => new Promise((resolve) => setTimeout(resolve)));
  }

  return {
    services,
    dialogs: services.dialogs,
    network: services.network,
    launchApp,
    /** Closes the app and opens it again with the same storage. */
    async restartApp(location = '/') {
      await screen.unmount();
      await launchApp(location);
    },
    /** Brings the app to the foreground, optionally at a later instant. */
    async resumeApp(instant?: string) {
      if (instant) {
        services.setNow(instant);
        await server?.setNow(instant);
      }
      await act(async () => [...appStateListeners].forEach((listener) => listener('active')));
    },
    /** Reads the local database of the account that signed in last. */
    listRecords<Type extends RecordType>(type: Type) {
      return listRecords([...services.databaseFiles.databases.values()].at(-1), type);
    },
  };
}

export async function renderSignedOutApp(options: AppOptions = {}) {
  const app = await createTestApp(options);
  await app.launchApp();
  return app;
}

/** Launches the real routes, signed in. With `server`, `otherPhone` is a client of the same account. */
export async function renderApp(options: SignedInOptions = {}) {
  const app = await createTestApp(options);
  const records = { ...createOnboardedRecords(), ...options.records };
  const otherPhone = await options.server?.signInByEmail(createTestEmail());
  await otherPhone?.pushRecords(records);

  const account = createAccount({ ...otherPhone?.account, ...options.account });
  const token = (await options.server?.signInByEmail(account.email))?.token ?? 'test-token';
  const database = await app.services.databaseFiles.openDatabase(account.id);
  storeChanges(database, toRecordChanges(records), { isPending: false });
  accountSetting.saveValue(database, account);
  firstPullSetting.saveValue(database, true);
  await app.services.credentialStore.saveCredentials({ accountId: account.id, token });

  await app.launchApp();
  return { ...app, account, database, otherPhone };
}
