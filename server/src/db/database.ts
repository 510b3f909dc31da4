import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Client, Pool, PoolClient } from 'pg';

export type Database = NodePgDatabase;

export const CONNECTION_TIMEOUT_MS = 10_000;

export function createDatabase(client: Pool | PoolClient | Client): Database {
  return drizzle({ client, casing: 'snake_case' });
}

/** Returns the `set` clause of an upsert that replaces every column of `table`. */
export function createReplacementSet(table: PgTable): Record<string, SQL> {
  return Object.fromEntries(
    Object.keys(getTableColumns(table)).map((property) => [
      property,
      sql`excluded.${sql.identifier(toSnakeCase(property))}`,
    ]),
  );
}
