import {
  addDays,
  getDeviceDate,
  getNextUpdatedAt,
  validateWrite,
  type RecordWrite,
} from '@evenstep/core';
import type { Database } from '../services/databaseFiles/DatabaseFiles.ts';
import { getRecordKey, readSyncStates, storeChanges } from './syncState.ts';

export class InvalidWriteError extends Error {
  override readonly name = 'InvalidWriteError';
  /** The text for the user. */
  readonly reason: string;

  constructor(write: RecordWrite, { field, reason }: { field: string | null; reason: string }) {
    super(`A ${write.type} write failed validation at field "${field ?? '(record)'}"`);
    this.reason = reason;
  }
}

/** Validates `writes` and stores all or none of them, each with its pending flag. */
export function writeRecords(database: Database, writes: RecordWrite[], now: Date): void {
  // A record made before a westward flight can be dated one day after the phone's date.
  const latestLogDate = addDays(getDeviceDate(now), 1);
  const validWrites = writes.map((write) => {
    const validation = validateWrite(write, latestLogDate);
    if (!validation.isValid) throw new InvalidWriteError(write, validation);
    return validation.write;
  });

  database.transaction((transaction) => {
    const states = readSyncStates(transaction, validWrites);
    const changes = validWrites.map((write) => ({
      ...write,
      updatedAt: getNextUpdatedAt(now, states.get(getRecordKey(write))?.updatedAt ?? null),
    }));
    storeChanges(transaction, changes, { isPending: true });
  });
}
