import { isDeepStrictEqual } from 'node:util';
import type { ChangeResult, RecordChange } from '@evenstep/core';
import type { Dependencies } from '../Dependencies.ts';
import { ApiError, createUnauthorizedError } from '../http/ApiError.ts';
import { formatRecordKey, type ChangePage, type VersionedChange } from './RecordStore.ts';
import { getRequiredKeys, resolveChange, type Resolution } from './resolveChange.ts';
import { validateChange } from './validateChange.ts';

/** Every change of the account after `previousVersion`, at the time of the commit. */
type Commit = ChangePage & { previousVersion: number };

interface PushOutcome {
  /** One result for each input, at the same index. */
  results: ChangeResult[];
  /** Null when no input was valid. */
  commit: Commit | null;
}

interface IndexedChange {
  change: RecordChange;
  index: number;
}

// A dose is checked against its medication, which can come later in the same batch.
function sortMedicationsFirst(changes: IndexedChange[]): IndexedChange[] {
  const getRank = ({ change }: IndexedChange): number => (change.type === 'medication' ? 0 : 1);
  return changes.toSorted((first, second) => getRank(first) - getRank(second));
}

function toChangeResult(resolution: Resolution, input: unknown): ChangeResult {
  if (resolution.status === 'rejected') return resolution;

  const { status, storedChange } = resolution;
  if (status === 'superseded') return { status, storedChange };
  return {
    status: 'applied',
    storedChange: isDeepStrictEqual(storedChange, input) ? null : storedChange,
  };
}

/** The only write path for records. Validates `inputs` and stores them in one transaction. */
export async function pushChanges(
  { store, getNow }: Dependencies,
  userId: string,
  inputs: unknown[],
  order?: { tokenHash: string; pushNumber: number },
): Promise<PushOutcome> {
  const now = getNow().toISOString();
  const results: ChangeResult[] = [];
  const validChanges: IndexedChange[] = [];
  for (const [index, input] of inputs.entries()) {
    const validation = validateChange(input, now);
    if ('status' in validation) results[index] = validation;
    else validChanges.push({ change: validation, index });
  }
  if (validChanges.length === 0) return { results, commit: null };

  return store.runTransaction(async ({ users, credentials, records }) => {
    // The increment locks the account first, so versions become visible in increasing order.
    const latestVersion = await users.incrementVersion(userId, validChanges.length);
    if (latestVersion === null) throw createUnauthorizedError();
    const previousVersion = latestVersion - validChanges.length;

    // A stored `updatedAt` is clamped, so a delayed push from a fast clock would beat a later edit.
    if (order && !(await credentials.advancePushNumber(order.tokenHash, order.pushNumber))) {
      throw new ApiError(409, 'push_out_of_order', 'A newer sync has already finished.');
    }

    const keys = validChanges.flatMap(({ change }) => getRequiredKeys(change));
    const storedChanges = new Map(
      (await records.findChanges(userId, keys)).map((change) => [formatRecordKey(change), change]),
    );

    const writesByKey = new Map<string, VersionedChange>();
    for (const { change, index } of sortMedicationsFirst(validChanges)) {
      const resolution = resolveChange(change, storedChanges, now);
      results[index] = toChangeResult(resolution, inputs[index]);
      if (resolution.status !== 'accepted') continue;

      const key = formatRecordKey(change);
      const version = writesByKey.get(key)?.version ?? previousVersion + writesByKey.size + 1;
      storedChanges.set(key, resolution.storedChange);
      writesByKey.set(key, { change: resolution.storedChange, version });
    }

    const writes = [...writesByKey.values()];
    await records.saveChanges(userId, writes);
    const changes = writes.map(({ change }) => change);
    return { results, commit: { changes, previousVersion, latestVersion } };
  });
}
