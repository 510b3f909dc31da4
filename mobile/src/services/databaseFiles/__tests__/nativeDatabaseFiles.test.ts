import { toRecordChanges, toSaveWrite } from '@evenstep/core';
import { createDoseLog, createRecordsOfEveryType } from '@evenstep/core/test';
import Sqlite from 'better-sqlite3';
import { openDatabaseAsync, SQLiteStatement } from 'expo-sqlite';
import { migrateDatabase } from '../../../db/migrateDatabase.ts';
import { readAccountRecords } from '../../../db/records.ts';
import { storeChanges } from '../../../db/syncState.ts';
import { writeRecords } from '../../../db/writeRecords.ts';
import { createNativeDatabaseFiles } from '../nativeDatabaseFiles.ts';

jest.mock('expo-sqlite', () => ({
  ...jest.requireActual('expo-sqlite'),
  openDatabaseAsync: jest.fn(),
}));

/** Implements the native half of an expo-sqlite statement. */
function createNativeStatement(statement) {
  let rows = [];
  return {
    runSync(_database, parametersByIndex) {
      const parameters = Object.values(parametersByIndex);
      if (!statement.reader) return { ...statement.run(parameters), firstRowValues: [] };
      rows = statement.raw().all(parameters);
      return { firstRowValues: rows.shift() ?? [] };
    },
    getAllSync: () => rows,
    getColumnNamesSync: () => statement.columns().map(({ name }) => name),
  };
}

async function openMigratedDatabase() {
  const sqlite = new Sqlite(':memory:');
  const prepareSync = jest.fn(
    (source) => new SQLiteStatement(null, createNativeStatement(sqlite.prepare(source))),
  );
  jest.mocked(openDatabaseAsync).mockResolvedValue({ prepareSync });
  const database = await createNativeDatabaseFiles().openDatabase('account-1');
  await migrateDatabase(database);
  return { database, prepareSync };
}

function saveDoseLogs(database, ids) {
  const writes = ids.map((id) => toSaveWrite('doseLog', createDoseLog({ id })));
  writeRecords(database, writes, new Date('2027-01-04T12:00:00Z'));
}

it('stores every record type unchanged through the expo-sqlite driver', async () => {
  const { database } = await openMigratedDatabase();
  const records = createRecordsOfEveryType();

  storeChanges(database, toRecordChanges(records), { isPending: false });

  expect(readAccountRecords(database)).toEqual(records);
});

it('prepares no new statement for a later write of any size', async () => {
  const { database, prepareSync } = await openMigratedDatabase();
  saveDoseLogs(database, ['log-1']);
  prepareSync.mockClear();

  saveDoseLogs(database, ['log-2', 'log-3']);

  expect(prepareSync).not.toHaveBeenCalled();
});
