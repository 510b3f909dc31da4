import { accountSchema, type Account } from '@evenstep/core';
import { useCallback } from 'react';
import { accountSetting } from './accountSession.ts';
import { useSession } from './SessionContext.ts';
import { useQuery } from './useQuery.ts';
import { useSaveSetting } from './useWriteRecords.ts';

/** Returns the cached server-owned account data. */
export function useAccount(): Account {
  const account = useQuery(accountSetting);
  if (!account) throw new Error('The account setting is missing from a signed-in database');
  return account;
}

interface AccountRequest {
  method: 'GET' | 'POST' | 'PUT';
  path: string;
  body?: unknown;
}

/** Returns a function that calls a route whose response is the `Account`, and caches it. */
export function useAccountRequest(): (request: AccountRequest) => Promise<Account> {
  const { api, signal, database } = useSession();
  const saveAccount = useSaveSetting(accountSetting);

  return useCallback(
    async (request) => {
      const readCachedJson = (): string => JSON.stringify(accountSetting.loadResult(database));
      const jsonBeforeRequest = readCachedJson();
      const account = await api.sendRequest({ ...request, responseSchema: accountSchema });
      if (signal.aborted) return account;

      // A slow refresh must not replace the result of a purchase that completed meanwhile.
      const cachedJson = readCachedJson();
      const isOutdated = request.method === 'GET' && cachedJson !== jsonBeforeRequest;
      if (!isOutdated && cachedJson !== JSON.stringify(account)) saveAccount(account);
      return account;
    },
    [api, signal, database, saveAccount],
  );
}
