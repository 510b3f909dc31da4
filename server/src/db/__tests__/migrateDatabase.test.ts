import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startPostgresCluster } from '../../../test/postgresCluster.ts';
import { createTemporaryDirectory } from '../../../test/temporaryFiles.ts';
import { createTestDatabase, readAllTables, runQuery } from '../../../test/testDatabase.ts';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../migrateDatabase.ts';

async function createDatabaseUrl() {
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);
  return url;
}

function listAppliedMigrations(databaseUrl) {
  return runQuery(databaseUrl, 'select hash from drizzle.__drizzle_migrations');
}

async function readJournal() {
  return JSON.parse(await readFile(join(MIGRATIONS_DIRECTORY, 'meta/_journal.json'), 'utf8'));
}

async function writeMigrations(directory, additionalStatements) {
  const { entries } = await readJournal();
  entries.push({ ...entries.at(-1), tag: 'additional', when: entries.at(-1).when + 1 });
  await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  await writeFile(join(directory, 'meta/_journal.json'), JSON.stringify({ entries }));
  await writeFile(
    join(directory, 'additional.sql'),
    additionalStatements.join('--> statement-breakpoint'),
  );
}

describe('migrateDatabase', () => {
  it('applies each migration once when three instances start together', async () => {
    const url = await createDatabaseUrl();

    await Promise.all([migrateDatabase(url), migrateDatabase(url), migrateDatabase(url)]);

    expect(await listAppliedMigrations(url)).toHaveLength((await readJournal()).entries.length);
  });

  it('names DATABASE_URL and the cause when it cannot connect', async () => {
    const { url, drop } = await createTestDatabase();
    await drop();

    await expect(migrateDatabase(url)).rejects.toThrow(
      /^Cannot connect to DATABASE_URL: .*evenstep_test_/,
    );
  });

  it('refuses a database whose encoding cannot store every character', async () => {
    const { url } = await startPostgresCluster();
    await runQuery(url, `create database latin template template0 encoding 'LATIN1'`);

    await expect(migrateDatabase(new URL('latin', url).href)).rejects.toThrow(
      'The database of DATABASE_URL has encoding LATIN1; expected UTF8',
    );
  });

  it('refuses a role that cannot create tables', async () => {
    const { url } = await startPostgresCluster();
    await runQuery(url, 'create role reader login');

    await expect(migrateDatabase(`${url}?user=reader`)).rejects.toThrow('lacks CREATE');
  });

  it('leaves the database untouched when a migration fails', async () => {
    const url = await createDatabaseUrl();
    await migrateDatabase(url);
    await runQuery(url, `insert into nonces values ('hash', now())`);
    const readState = async () => [await readAllTables(url), await listAppliedMigrations(url)];
    const expectedState = await readState();
    const directory = await createTemporaryDirectory();
    await writeMigrations(directory, [
      'delete from nonces',
      'drop table dose_logs',
      'select 1 / 0',
    ]);

    await expect(migrateDatabase(url, directory)).rejects.toThrow('select 1 / 0');

    expect(await readState()).toEqual(expectedState);
  });
});
