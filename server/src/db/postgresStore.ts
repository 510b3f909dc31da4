import { sql } from 'drizzle-orm';
import { Pool } from 'pg';
import { createPostgresUserStore } from '../account/postgresUserStore.ts';
import { createPostgresCredentialStore } from '../auth/postgresCredentialStore.ts';
import { createPostgresBillingRecordStore } from '../billing/postgresBillingRecordStore.ts';
import { createPostgresProductStore } from '../products/postgresProductStore.ts';
import { createPostgresRateLimitStore } from '../rateLimits/postgresRateLimitStore.ts';
import { createPostgresRecordStore } from '../records/postgresRecordStore.ts';
import { CONNECTION_TIMEOUT_MS, createDatabase, type Database } from './database.ts';
import type { Store, SubStores, Transaction } from './Store.ts';

const STATEMENT_TIMEOUT_MS = 30_000;

// The `instant` column parses ISO dates, numbers need all their digits, and a transaction must see
// the commit that released its lock. A database or role can have other defaults.
const SESSION_SETTINGS = `
  set DateStyle = 'ISO';
  set extra_float_digits = 1;
  set default_transaction_isolation = 'read committed'`;

function createSubStores(database: Database): SubStores {
  return {
    users: createPostgresUserStore(database),
    credentials: createPostgresCredentialStore(database),
    rateLimits: createPostgresRateLimitStore(database),
    records: createPostgresRecordStore(database),
    billing: createPostgresBillingRecordStore(database),
  };
}

function createTransaction(database: Database): Transaction {
  return {
    ...createSubStores(database),
    async acquireLock(name) {
      await database.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
    },
  };
}

function createPool(databaseUrl: string, onConnectionError: (error: Error) => void): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
    keepAlive: true,
    onConnect: (client) => client.query(SESSION_SETTINGS),
  });
  // An 'error' event with no listener ends the process, and the pool covers only idle clients.
  pool.on('error', onConnectionError);
  pool.on('acquire', (client) => client.on('error', onConnectionError));
  pool.on('release', (_error, client) => client.off('error', onConnectionError));
  return pool;
}

/** Expects a migrated database. The pool replaces a lost connection on the next query. */
export function createPostgresStore(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
): Store {
  const pool = createPool(databaseUrl, onConnectionError);
  const database = createDatabase(pool);

  return {
    ...createSubStores(database),
    products: createPostgresProductStore(database),

    async runTransaction(callback) {
      // Given the pool itself, Drizzle never releases a client whose BEGIN fails.
      const client = await pool.connect();
      try {
        return await createDatabase(client).transaction((transaction) =>
          callback(createTransaction(transaction)),
        );
      } finally {
        client.release();
      }
    },

    async checkConnection() {
      await pool.query('select 1');
    },

    close: () => pool.end(),
  };
}
