import { randomBytes } from 'node:crypto';
import { Client, type QueryResultRow } from 'pg';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

const DEFAULT_ADMIN_URL = 'postgres://localhost/postgres';
const ADMIN_URL = process.env.TEST_DATABASE_URL || DEFAULT_ADMIN_URL;

const SETUP_MESSAGE = `Cannot create a test database at TEST_DATABASE_URL (default ${DEFAULT_ADMIN_URL}).
Start PostgreSQL and use a role with CREATEDB. On Debian or Ubuntu:

  sudo -u postgres createuser --createdb --pwprompt evenstep
  export TEST_DATABASE_URL=postgres://evenstep:PASSWORD@localhost/postgres
`;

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

async function dropDatabase(name: string): Promise<void> {
  // WITH (FORCE) fails for a role that may not terminate an autovacuum worker.
  await runQuery(
    ADMIN_URL,
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}' and usename = current_user`,
  );
  await runQuery(ADMIN_URL, `drop database if exists ${name}`);
}

/** Creates an empty database with a random name on the server at TEST_DATABASE_URL. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `evenstep_test_${randomBytes(8).toString('hex')}`;
  try {
    const url = new URL(ADMIN_URL);
    url.pathname = name;
    await runQuery(
      ADMIN_URL,
      `create database ${name} template template0 encoding 'UTF8' locale 'C'`,
    );
    return { url: url.href, drop: () => dropDatabase(name) };
  } catch (cause) {
    throw new Error(SETUP_MESSAGE, { cause });
  }
}
