import { toDeleteWrite, toSaveWrite } from '@evenstep/core';
import { createDoseLog, createSymptom } from '@evenstep/core/test';
import { createTestDatabase } from '../../../test/database.ts';
import { listRecords } from '../records.ts';
import { listUnsyncedChanges } from '../syncState.ts';
import { writeRecords } from '../writeRecords.ts';

const NOW = new Date('2027-01-04T12:00:00Z');
const saveDoseWrite = toSaveWrite('doseLog', createDoseLog({ id: 'dose-1' }));

it('replaces a deleted record with a pending tombstone', async () => {
  const database = await createTestDatabase();
  writeRecords(database, [saveDoseWrite], NOW);

  writeRecords(database, [toDeleteWrite('doseLog', 'dose-1')], NOW);

  expect(listUnsyncedChanges(database)).toMatchObject([
    {
      isPending: true,
      change: { id: 'dose-1', fields: null, updatedAt: '2027-01-04T12:00:00.001Z' },
    },
  ]);
});

it('names the field and not the value of an invalid write', async () => {
  const database = await createTestDatabase();

  expect(() =>
    writeRecords(database, [toSaveWrite('doseLog', createDoseLog({ amountMg: 2500 }))], NOW),
  ).toThrow('A doseLog write failed validation at field "amountMg"');
});

it('stores no write when a later statement fails', async () => {
  const database = await createTestDatabase();
  database.$client.exec(
    "create trigger fail_insert before insert on symptoms begin select raise(abort, 'disk full'); end",
  );

  expect(() =>
    writeRecords(database, [saveDoseWrite, toSaveWrite('symptom', createSymptom())], NOW),
  ).toThrow();

  expect(listRecords(database, 'doseLog')).toEqual([]);
});
