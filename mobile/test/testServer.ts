import { fork } from 'node:child_process';
import { once } from 'node:events';
import {
  signInResponseSchema,
  syncResponseSchema,
  toRecordChanges,
  type AccountRecords,
  type RecordChange,
  type RecordType,
} from '@evenstep/core';
import { createApiClient } from '../src/services/network/apiClient.ts';
import { createFakeNetwork } from './fakes/fakeNetwork.ts';

/** Runs the real server in a child process for the tests of the enclosing file. */
export function setUpTestServer() {
  let child;
  let url: string;

  beforeAll(async () => {
    child = fork(require.resolve('./serverProcess.ts'), { execArgv: [] });
    [{ url }] = await once(child, 'message');
  });
  afterAll(() => void child.kill());

  async function sendMessage(message) {
    child.send(message);
    const [reply] = await once(child, 'message');
    return reply;
  }

  async function getSignInCode(email: string): Promise<string> {
    return (await sendMessage({ email })).code;
  }

  /** Signs in over HTTP, as another phone would. */
  async function signInByEmail(email: string) {
    const { httpClient } = createFakeNetwork(url);
    const publicApi = createApiClient(httpClient);
    await publicApi.sendRequest({ method: 'POST', path: '/auth/email/request', body: { email } });
    const body = { email, code: await getSignInCode(email) };
    const { token, account } = await publicApi.sendRequest({
      method: 'POST',
      path: '/auth/email/verify',
      body,
      responseSchema: signInResponseSchema,
    });

    const api = createApiClient(httpClient, { token, onUnauthorized: jest.fn() });
    const pushChanges = (changes: RecordChange[]) =>
      api.sendRequest({
        method: 'POST',
        path: '/sync',
        body: { cursor: 0, changes },
        responseSchema: syncResponseSchema,
      });
    return {
      token,
      account,
      api,
      pushChanges,
      pushRecords: (records: Partial<AccountRecords>) => pushChanges(toRecordChanges(records)),
      async listRecords(type: RecordType) {
        const { changes } = await pushChanges([]);
        return changes
          .filter((change) => change.type === type && change.fields)
          .map(({ id, updatedAt, fields }) => ({ id, updatedAt, ...fields }));
      },
    };
  }

  return {
    getUrl: () => url,
    setNow: (now: string) => sendMessage({ now }),
    getSignInCode,
    signInByEmail,
  };
}

export type TestServer = ReturnType<typeof setUpTestServer>;
