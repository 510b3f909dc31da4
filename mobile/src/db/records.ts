import {
  RECORD_TYPES,
  type AccountRecords,
  type RecordOfType,
  type RecordType,
} from '@evenstep/core';
import { eq } from 'drizzle-orm';
import type { Database } from '../services/databaseFiles/DatabaseFiles.ts';
import { cacheStatement } from './cacheStatement.ts';
import { getRecordColumns, RECORD_TABLES, type RecordTable } from './recordTables.ts';

type ListStatementGetters = Record<RecordType, (database: Database) => { all(): unknown[] }>;

const LIST_STATEMENT_GETTERS = Object.fromEntries<ListStatementGetters[RecordType]>(
  Object.entries(RECORD_TABLES).map(([type, table]) => [
    type,
    cacheStatement((database) => database.select(getRecordColumns(table)).from(table).prepare()),
  ]),
) as ListStatementGetters;

export function findRecord<Type extends RecordType>(
  database: Database,
  type: Type,
  id: string,
): RecordOfType<Type> | null {
  const table: RecordTable = RECORD_TABLES[type];
  const record = database.select(getRecordColumns(table)).from(table).where(eq(table.id, id)).get();
  return (record as RecordOfType<Type> | undefined) ?? null;
}

/** Reads a whole table, in no particular order. */
export function listRecords<Type extends RecordType>(
  database: Database,
  type: Type,
): RecordOfType<Type>[] {
  return LIST_STATEMENT_GETTERS[type](database).all() as RecordOfType<Type>[];
}

export function readAccountRecords(database: Database): AccountRecords {
  return Object.fromEntries(
    RECORD_TYPES.map((type) => [type, listRecords(database, type)]),
  ) as AccountRecords;
}
