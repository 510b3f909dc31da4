import { MAX_PUSH_CHANGE_COUNT, toRecordChanges, type AccountRecords } from '@evenstep/core';
import axios, { type AxiosInstance } from 'axios';
import { startDevServer } from '../../server/dev/startDevServer.ts';
import { createTestDatabase } from '../../server/test/testDatabase.ts';

export interface ApiServer {
  url: string;
  databaseUrl: string;
  httpClient: AxiosInstance;
  fetchToken(email: string): Promise<string>;
  /** Resolves to the account's cursor after the last batch. */
  pushRecords(token: string, records: Partial<AccountRecords>): Promise<number>;
  close(): Promise<void>;
}

/** Starts the real routes on a free loopback port and a new PostgreSQL database. */
export async function startApiServer(getNow?: () => Date): Promise<ApiServer> {
  const database = await createTestDatabase();
  const codesByEmail = new Map<string, string>();
  const server = await startDevServer({
    host: '127.0.0.1',
    port: 0,
    databaseUrl: database.url,
    hasSampleAccounts: false,
    aiClient: null,
    getNow,
    onSignInCode: (email, code) => codesByEmail.set(email, code),
  });
  const httpClient = axios.create({ baseURL: server.url, proxy: false });

  return {
    url: server.url,
    databaseUrl: database.url,
    httpClient,
    async fetchToken(email) {
      await httpClient.post('/auth/email/request', { email });
      return (await httpClient.post('/auth/email/verify', { email, code: codesByEmail.get(email) }))
        .data.token;
    },
    async pushRecords(token, records) {
      const remainingChanges = toRecordChanges(records);
      let cursor = 0;
      while (remainingChanges.length > 0) {
        const changes = remainingChanges.splice(0, MAX_PUSH_CHANGE_COUNT);
        ({ cursor } = (
          await httpClient.post(
            '/sync',
            { cursor, changes },
            { headers: { Authorization: `Bearer ${token}` } },
          )
        ).data);
      }
      return cursor;
    },
    async close() {
      await server.close();
      await database.drop();
    },
  };
}
