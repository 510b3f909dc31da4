import { randomBytes } from 'node:crypto';
import { Client, type QueryResultRow } from 'pg';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

const ADMIN_URL = process.env.TEST_DATABASE_URL || 'postgres://localhost/postgres';

/** Runs one statement on a new connection and returns its rows. */
export async function runQuery(databaseUrl: string, statement: string): Promise<QueryResultRow[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

/** Returns the rows of every application table, by table name in alphabetical order. */
export async function readAllTables(
  databaseUrl: string,
): Promise<Record<string, QueryResultRow[]>> {
  const tables = await runQuery(
    databaseUrl,
    `select tablename as name from pg_tables where schemaname = 'public' order by name`,
  );
  const columns = tables.map(
    ({ name }) => `array(select to_json(${name}) from ${name}) as ${name}`,
  );
  const [rowsByTable = {}] = await runQuery(databaseUrl, `select ${columns.join(', ')}`);
  return rowsByTable;
}

/** Creates an empty database with a random name on the server at TEST_DATABASE_URL. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `evenstep_test_${randomBytes(8).toString('hex')}`;
  const url = new URL(ADMIN_URL);
  url.pathname = name;

  try {
    await runQuery(ADMIN_URL, `create database ${name}`);
  } catch (cause) {
    throw new Error(
      `Cannot create a test database on PostgreSQL at ${url.host}. Start PostgreSQL and set ` +
        'TEST_DATABASE_URL to a role with CREATEDB, such as ' +
        'postgres://user:password@localhost/postgres.',
      { cause },
    );
  }

  return {
    url: url.href,
    async drop() {
      await runQuery(ADMIN_URL, `drop database if exists ${name} with (force)`);
    },
  };
}
