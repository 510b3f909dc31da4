import { PULL_PAGE_SIZE, type SyncRequest, type SyncResponse } from '@evenstep/core';
import type { User } from '../account/UserStore.ts';
import type { Dependencies } from '../Dependencies.ts';
import { createUnauthorizedError } from '../http/ApiError.ts';
import { pushChanges } from './pushChanges.ts';

export async function syncChanges(
  dependencies: Dependencies,
  user: User,
  tokenHash: string,
  request: SyncRequest,
): Promise<SyncResponse> {
  const wasDatabaseRestored = request.cursor > user.latestVersion;
  const cursor = wasDatabaseRestored ? 0 : request.cursor;
  const order = request.pushNumber ? { tokenHash, pushNumber: request.pushNumber } : undefined;
  const { results, commit } = await pushChanges(dependencies, user.id, request.changes, order);

  // An up-to-date client lacks only what it has just pushed, which needs no query.
  if (request.cursor === (commit?.previousVersion ?? user.latestVersion)) {
    const { latestVersion } = commit ?? user;
    return { results, changes: commit?.changes ?? [], cursor: latestVersion, latestVersion };
  }

  // A page is a range of versions, so its cost is independent of the size of the account.
  const throughVersion = cursor + PULL_PAGE_SIZE;
  const page = await dependencies.store.records.readPage(user.id, cursor, throughVersion);
  if (!page) throw createUnauthorizedError();

  // A client detects a restore by a `latestVersion` below its cursor, so its push must not count.
  const { latestVersion } = wasDatabaseRestored ? user : page;
  return {
    results,
    changes: page.changes,
    cursor: Math.min(throughVersion, latestVersion),
    latestVersion,
  };
}
