import type { RecordChange, RecordType } from '@evenstep/core';

export interface RecordKey {
  type: RecordType;
  id: string;
}

export interface VersionedChange {
  change: RecordChange;
  version: number;
}

export interface ChangePage {
  /** In version order. */
  changes: RecordChange[];
  latestVersion: number;
}

/** Holds the latest change of each record. A change with null `fields` is a tombstone. */
export interface RecordStore {
  findChanges(userId: string, keys: RecordKey[]): Promise<RecordChange[]>;
  /** Replaces each record or its tombstone. The keys of `changes` must be distinct. */
  saveChanges(userId: string, changes: VersionedChange[]): Promise<void>;
  /**
   * Returns the changes with `afterVersion < version <= throughVersion` and the account's version
   * counter, both from one snapshot, or null for an unknown user.
   */
  readPage(
    userId: string,
    afterVersion: number,
    throughVersion: number,
  ): Promise<ChangePage | null>;
}

export function formatRecordKey({ type, id }: RecordKey): string {
  return `${type}/${id}`;
}
