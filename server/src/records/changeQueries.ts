import { RECORD_TYPES, type RecordChange, type RecordType } from '@evenstep/core';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { userTable } from '../account/userTable.ts';
import type { RecordKey } from './RecordStore.ts';
import { tombstoneTable } from './recordTables.ts';
import { RECORD_TABLES } from './tableRegistry.ts';

/** A row of any record table, as JSON, so that one statement can read all the tables. */
export type ChangeRow = {
  type: RecordType;
  is_deleted: boolean;
  data: Record<string, unknown>;
};

/** PostgreSQL's `bigint` arrives as a string. */
export type PageRow = { latest_version: string; changes: ChangeRow[] | null };

const COLUMNS_BY_TYPE = new Map(
  RECORD_TYPES.map((type) => [
    type,
    Object.entries(getTableColumns(RECORD_TABLES[type])).map(([property, column]) => ({
      property,
      column,
      columnName: toSnakeCase(property),
    })),
  ]),
);

export function decodeChangeRow({ type, is_deleted: isDeleted, data }: ChangeRow): RecordChange {
  const record: Record<string, unknown> = {};
  for (const { property, column, columnName } of COLUMNS_BY_TYPE.get(type) ?? []) {
    const value = data[columnName] ?? null;
    record[property] = value === null ? null : column.mapFromDriverValue(value);
  }
  const { userId, version, id, updatedAt, ...fields } = record;
  return { type, id, updatedAt, fields: isDeleted ? null : fields } as RecordChange;
}

function selectRecords(type: RecordType, condition: SQL): SQL {
  return sql`
    select ${type}::text as type, false as is_deleted, version, to_json(stored) as data
    from ${RECORD_TABLES[type]} as stored where ${condition}`;
}

function selectTombstones(condition: SQL): SQL {
  return sql`
    select record_type as type, true as is_deleted, version, to_json(stored) as data
    from ${tombstoneTable} as stored where ${condition}`;
}

export function buildKeyQuery(userId: string, keys: RecordKey[]): SQL {
  const selects = [...Map.groupBy(keys, ({ type }) => type)].flatMap(([type, keysOfType]) => {
    const ids = keysOfType.map(({ id }) => id);
    const condition = sql`user_id = ${userId} and id = any(${sql.param(ids)})`;
    return [
      selectRecords(type, condition),
      selectTombstones(sql`${condition} and record_type = ${type}`),
    ];
  });
  return sql.join(selects, sql` union all `);
}

export function buildPageQuery(userId: string, afterVersion: number, throughVersion: number): SQL {
  const condition = sql`user_id = ${userId} and version > ${afterVersion} and version <= ${throughVersion}`;
  const selects = [
    ...RECORD_TYPES.map((type) => selectRecords(type, condition)),
    selectTombstones(condition),
  ];
  return sql`
    select latest_version, (
      select json_agg(page order by version) from (${sql.join(selects, sql` union all `)}) as page
    ) as changes
    from ${userTable} where id = ${userId}`;
}
