import type { RecordType } from '@evenstep/core';
import { and, eq, inArray } from 'drizzle-orm';
import { createReplacementSet, type Database } from '../db/database.ts';
import {
  buildKeyQuery,
  buildPageQuery,
  decodeChangeRow,
  type ChangeRow,
  type PageRow,
} from './changeQueries.ts';
import type { RecordTable } from './defineRecordTable.ts';
import type { RecordStore, VersionedChange } from './RecordStore.ts';
import { tombstoneTable as tombstones } from './recordTables.ts';
import { RECORD_TABLES } from './tableRegistry.ts';

interface Batch {
  userId: string;
  type: RecordType;
  changes: VersionedChange[];
}

function toRows({ userId, changes }: Batch): RecordTable['$inferInsert'][] {
  return changes.map(({ change: { id, updatedAt, fields }, version }) => ({
    ...fields,
    userId,
    id,
    updatedAt,
    version,
  }));
}

async function saveRecords(database: Database, batch: Batch): Promise<void> {
  const table = RECORD_TABLES[batch.type];
  const ids = batch.changes.map(({ change }) => change.id);
  const isReplaced = and(
    eq(tombstones.userId, batch.userId),
    eq(tombstones.recordType, batch.type),
    inArray(tombstones.id, ids),
  );
  await database
    .with(database.$with('replaced').as(database.delete(tombstones).where(isReplaced)))
    .insert(table)
    .values(toRows(batch))
    .onConflictDoUpdate({ target: [table.userId, table.id], set: createReplacementSet(table) });
}

async function saveTombstones(database: Database, batch: Batch): Promise<void> {
  const table = RECORD_TABLES[batch.type];
  const ids = batch.changes.map(({ change }) => change.id);
  const isReplaced = and(eq(table.userId, batch.userId), inArray(table.id, ids));
  await database
    .with(database.$with('replaced').as(database.delete(table).where(isReplaced)))
    .insert(tombstones)
    .values(toRows(batch).map((row) => ({ ...row, recordType: batch.type })))
    .onConflictDoUpdate({
      target: [tombstones.userId, tombstones.recordType, tombstones.id],
      set: createReplacementSet(tombstones),
    });
}

export function createPostgresRecordStore(database: Database): RecordStore {
  return {
    async findChanges(userId, keys) {
      if (keys.length === 0) return [];
      const { rows } = await database.execute<ChangeRow>(buildKeyQuery(userId, keys));
      return rows.map(decodeChangeRow);
    },

    async saveChanges(userId, allChanges) {
      for (const [type, changes] of Map.groupBy(allChanges, ({ change }) => change.type)) {
        const { saves, deletions } = Object.groupBy(changes, ({ change }) =>
          change.fields ? 'saves' : 'deletions',
        );
        if (saves) await saveRecords(database, { userId, type, changes: saves });
        if (deletions) await saveTombstones(database, { userId, type, changes: deletions });
      }
    },

    async readPage(userId, afterVersion, throughVersion) {
      const query = buildPageQuery(userId, afterVersion, throughVersion);
      const [page] = (await database.execute<PageRow>(query)).rows;
      if (!page) return null;
      return {
        changes: (page.changes ?? []).map(decodeChangeRow),
        latestVersion: Number(page.latest_version),
      };
    },
  };
}
