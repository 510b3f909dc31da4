import {
  RECORD_TYPES,
  toRecordChange,
  type Instant,
  type RecordChange,
  type RecordOfType,
  type RecordType,
} from '@evenstep/core';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from '../services/databaseFiles/DatabaseFiles.ts';
import { cacheStatement } from './cacheStatement.ts';
import { RECORD_TABLES } from './recordTables.ts';
import { tombstones } from './schema/local.ts';
import { IS_UNSYNCED } from './schema/recordTable.ts';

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

function groupByType<Item extends RecordReference>(
  items: Item[],
): { type: RecordType; group: Item[]; ids: string[] }[] {
  return RECORD_TYPES.flatMap((type) => {
    const group = items.filter((item) => item.type === type);
    return group.length > 0 ? { type, group, ids: group.map(({ id }) => id) } : [];
  });
}

/** Binds `ids` as one value, so that the connection reuses the statement for any number of them. */
function matchIds(column: SQLiteColumn, ids: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(ids)}))`;
}

function matchTombstones(type: RecordType, ids: string[]): SQL | undefined {
  return and(eq(tombstones.recordType, type), matchIds(tombstones.id, ids));
}

function insertRows(database: Database, table: SQLiteTable, rows: Record<string, unknown>[]): void {
  if (rows.length === 0) return;
  const columnNames = Object.keys(getTableColumns(table));
  const placeholders = Object.fromEntries(columnNames.map((name) => [name, sql.placeholder(name)]));
  const nullRow = Object.fromEntries(columnNames.map((name) => [name, null]));
  const statement = database.insert(table).values(placeholders).prepare();
  for (const row of rows) statement.run({ ...nullRow, ...row });
}

/** Returns the state of each stored record or tombstone among `references`, by record key. */
export function readSyncStates(
  database: Database,
  references: RecordReference[],
): Map<string, SyncState> {
  const states = new Map<string, SyncState>();
  for (const { type, ids } of groupByType(references)) {
    const table = RECORD_TABLES[type];
    const rows = [
      ...database.select().from(table).where(matchIds(table.id, ids)).all(),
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
  for (const { type, group, ids } of groupByType([...lastChangeByKey.values()])) {
    const table = RECORD_TABLES[type];
    database.delete(table).where(matchIds(table.id, ids)).run();
    database.delete(tombstones).where(matchTombstones(type, ids)).run();

    const recordRows = group.flatMap(({ id, updatedAt, fields }) =>
      fields ? { ...fields, id, updatedAt, isPending } : [],
    );
    const tombstoneRows = group.flatMap(({ id, updatedAt, fields }) =>
      fields ? [] : { recordType: type, id, updatedAt, isPending },
    );
    insertRows(database, table, recordRows);
    insertRows(database, tombstones, tombstoneRows);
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
