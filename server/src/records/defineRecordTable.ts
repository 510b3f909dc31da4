import type { BuildColumns } from 'drizzle-orm';
import {
  bigint,
  index,
  pgTable,
  primaryKey,
  text,
  type PgColumnBuilderBase,
  type PgTableWithColumns,
} from 'drizzle-orm/pg-core';
import { ownerColumns } from '../account/userTable.ts';
import { instant } from '../db/columns.ts';

export const syncColumns = {
  ...ownerColumns,
  id: text().notNull(),
  updatedAt: instant().notNull(),
  version: bigint({ mode: 'number' }).notNull(),
};

type ColumnBuilders = Record<string, PgColumnBuilderBase>;

export type RecordTable<Columns extends ColumnBuilders = typeof syncColumns> = PgTableWithColumns<{
  name: string;
  schema: undefined;
  dialect: 'pg';
  columns: BuildColumns<string, typeof syncColumns & Columns, 'pg'>;
}>;

export function defineRecordTable<Columns extends ColumnBuilders>(
  name: string,
  fieldColumns: Columns,
): RecordTable<Columns> {
  return pgTable(name, { ...syncColumns, ...fieldColumns }, (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.version),
  ]);
}
