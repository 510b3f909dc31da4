import { join } from 'node:path';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';
import { ConfigError } from '../config.ts';
import { CONNECTION_TIMEOUT_MS, createDatabase } from './database.ts';

export const MIGRATIONS_DIRECTORY = join(import.meta.dirname, 'migrations');

// SQL_ASCII stores UTF-8 unconverted. In another encoding, one emoji would fail a whole push.
const SUPPORTED_ENCODINGS = ['UTF8', 'SQL_ASCII'];

async function connectClient(databaseUrl: string): Promise<Client> {
  try {
    const client = new Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    await client.connect();
    return client;
  } catch (cause) {
    // The error for a host with several addresses has a code and an empty message.
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new ConfigError(`Cannot connect to DATABASE_URL: ${message || code}`, { cause });
  }
}

async function checkDatabase(client: Client): Promise<void> {
  const { rows } = await client.query(`select
    current_setting('server_encoding') as encoding,
    has_database_privilege(current_database(), 'create') as "canCreateSchema"`);
  const [{ encoding, canCreateSchema }] = rows;
  if (!SUPPORTED_ENCODINGS.includes(encoding)) {
    throw new ConfigError(`The database of DATABASE_URL has encoding ${encoding}; expected UTF8`);
  }
  if (!canCreateSchema) {
    throw new ConfigError('The role of DATABASE_URL lacks CREATE; expected the database owner');
  }
}

/** Applies the pending migrations in one transaction. Concurrent callers run in sequence. */
export async function migrateDatabase(
  databaseUrl: string,
  migrationsDirectory = MIGRATIONS_DIRECTORY,
): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    await checkDatabase(client);
    await client.query(`select pg_advisory_lock(hashtext('evenstep.migrations'))`);
    await migrate(createDatabase(client), { migrationsFolder: migrationsDirectory });
  } finally {
    // Closing the connection releases the advisory lock.
    await client.end();
  }
}
