import {
  RECORD_TYPES,
  toRecordChange,
  type Instant,
  type RecordChange,
  type RecordOfType,
  type RecordType,
} from '@evenstep/core';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Database } from '../services/databaseFiles/DatabaseFiles.ts';
import { cacheStatement } from './cacheStatement.ts';
import { RECORD_TABLES } from './recordTables.ts';
import { tombstones } from './schema/local.ts';
import { IS_UNSYNCED } from './schema/recordTable.ts';

// Keeps a statement below SQLite's limit of 32,766 parameters.
const MAX_ROWS_PER_STATEMENT = 500;

export interface SyncState {
  updatedAt: Instant;
  isPending: boolean;
  rejectionReason: string | null;
}

/** A local change that is pending, or that the server rejected. */
export interface UnsyncedChange extends Omit<SyncState, 'updatedAt'> {
  change: RecordChange;
}

type RecordReference = Pick<RecordChange, 'type' | 'id'>;

export function getRecordKey({ type, id }: RecordReference): string {
  return `${type}/${id}`;
}

function splitIntoBatches<Item extends RecordReference>(
  items: Item[],
): { type: RecordType; batch: Item[]; ids: string[] }[] {
  return RECORD_TYPES.flatMap((type) => {
    const remainingItems = items.filter((item) => item.type === type);
    const batches = [];
    while (remainingItems.length > 0) {
      const batch = remainingItems.splice(0, MAX_ROWS_PER_STATEMENT);
      batches.push({ type, batch, ids: batch.map(({ id }) => id) });
    }
    return batches;
  });
}

function matchTombstones(type: RecordType, ids: string[]): SQL | undefined {
  return and(eq(tombstones.recordType, type), inArray(tombstones.id, ids));
}

/** Returns the state of each stored record or tombstone among `references`, by record key. */
export function readSyncStates(
  database: Database,
  references: RecordReference[],
): Map<string, SyncState> {
  const states = new Map<string, SyncState>();
  for (const { type, ids } of splitIntoBatches(references)) {
    const table = RECORD_TABLES[type];
    const rows = [
      ...database.select().from(table).where(inArray(table.id, ids)).all(),
      ...database.select().from(tombstones).where(matchTombstones(type, ids)).all(),
    ];
    for (const row of rows) states.set(getRecordKey({ type, id: row.id }), row);
  }
  return states;
}

/** Replaces each record or tombstone. Call it inside a transaction. */
export function storeChanges(
  database: Database,
  changes: RecordChange[],
  { isPending }: { isPending: boolean },
): void {
  const lastChangeByKey = new Map(changes.map((change) => [getRecordKey(change), change]));
  for (const { type, batch, ids } of splitIntoBatches([...lastChangeByKey.values()])) {
    const table = RECORD_TABLES[type];
    database.delete(table).where(inArray(table.id, ids)).run();
    database.delete(tombstones).where(matchTombstones(type, ids)).run();

    const recordRows = batch.flatMap(({ id, updatedAt, fields }) =>
      fields ? { ...fields, id, updatedAt, isPending } : [],
    );
    const tombstoneRows = batch.flatMap(({ id, updatedAt, fields }) =>
      fields ? [] : { recordType: type, id, updatedAt, isPending },
    );
    if (recordRows.length > 0) database.insert(table).values(recordRows).run();
    if (tombstoneRows.length > 0) database.insert(tombstones).values(tombstoneRows).run();
  }
}

export function updateSyncState(
  database: Database,
  { type, id, fields }: RecordChange,
  state: Partial<Omit<SyncState, 'updatedAt'>>,
): void {
  const table = RECORD_TABLES[type];
  if (fields) database.update(table).set(state).where(eq(table.id, id)).run();
  else
    database
      .update(tombstones)
      .set(state)
      .where(matchTombstones(type, [id]))
      .run();
}

export function markEveryRecordPending(database: Database): void {
  for (const table of [...Object.values(RECORD_TABLES), tombstones])
    database.update(table).set({ isPending: true }).run();
}

const getUnsyncedStatements = cacheStatement((database) => ({
  records: RECORD_TYPES.map((type) => ({
    type,
    statement: database.select().from(RECORD_TABLES[type]).where(IS_UNSYNCED).prepare(),
  })),
  tombstones: database.select().from(tombstones).where(IS_UNSYNCED).prepare(),
}));

/** Returns saves in registry order, so that a parent precedes its children, and then deletions. */
export function listUnsyncedChanges(database: Database): UnsyncedChange[] {
  const statements = getUnsyncedStatements(database);
  const saves = statements.records.flatMap(({ type, statement }) =>
    statement.all().map(({ isPending, rejectionReason, ...record }) => ({
      change: toRecordChange(type, record as RecordOfType<RecordType>),
      isPending,
      rejectionReason,
    })),
  );
  const deletions = statements.tombstones.all().map(({ recordType, id, updatedAt, ...state }) => ({
    change: { type: recordType, id, updatedAt, fields: null },
    ...state,
  }));
  return [...saves, ...deletions];
}
