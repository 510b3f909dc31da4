import { cp, mkdtempDisposable, readFile, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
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

  it('leaves the database untouched when a migration fails', async () => {
    const url = await createDatabaseUrl();
    await migrateDatabase(url);
    await runQuery(url, `insert into nonces values ('hash', now())`);
    const readState = async () => [await readAllTables(url), await listAppliedMigrations(url)];
    const expectedState = await readState();
    await using directory = await mkdtempDisposable(join(tmpdir(), 'evenstep-'));
    await writeMigrations(directory.path, [
      'delete from nonces',
      'drop table dose_logs',
      'select 1 / 0',
    ]);

    await expect(migrateDatabase(url, directory.path)).rejects.toThrow('select 1 / 0');

    expect(await readState()).toEqual(expectedState);
  });
});
