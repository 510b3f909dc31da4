import { eq, sql } from 'drizzle-orm';
import type { Database } from '../services/databaseFiles/DatabaseFiles.ts';
import { cacheStatement } from './cacheStatement.ts';
import { defineQuery, type Query } from './query.ts';
import { settings } from './schema/local.ts';

/** A JSON value that stays on this phone, in the account's database. */
export interface Setting<Value> extends Query<[], Value> {
  saveValue: (database: Database, value: Value) => void;
}

const getSelectStatement = cacheStatement((database) =>
  database
    .select({ value: settings.value })
    .from(settings)
    .where(eq(settings.key, sql.placeholder('key')))
    .prepare(),
);

export function defineSetting<Value>(key: string, defaultValue: Value): Setting<Value> {
  return {
    ...defineQuery(
      [`setting:${key}`],
      (database) => (getSelectStatement(database).get({ key })?.value ?? defaultValue) as Value,
    ),
    saveValue(database, value) {
      database
        .insert(settings)
        .values({ key, value })
        .onConflictDoUpdate({ target: settings.key, set: { value } })
        .run();
    },
  };
}
