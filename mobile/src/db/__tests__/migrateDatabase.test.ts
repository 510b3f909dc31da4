import { toSaveWrite } from '@evenstep/core';
import { createDoseLog } from '@evenstep/core/test';
import { createTestDatabase } from '../../../test/database.ts';
import { migrateDatabase } from '../migrateDatabase.ts';
import bundle from '../migrations/migrations.js';
import { writeRecords } from '../writeRecords.ts';

it('leaves the database untouched when a migration fails', async () => {
  const database = await createTestDatabase();
  writeRecords(
    database,
    [toSaveWrite('doseLog', createDoseLog())],
    new Date('2027-01-04T12:00:00Z'),
  );
  const expectedBytes = database.$client.serialize();
  bundle.journal.entries.push({
    idx: 9999,
    when: Number.MAX_SAFE_INTEGER,
    tag: 'failing',
    breakpoints: true,
  });
  bundle.migrations.m9999 =
    'drop table dose_logs;--> statement-breakpoint\ndrop table missing_table;';

  await expect(migrateDatabase(database)).rejects.toThrow('missing_table');

  expect(database.$client.serialize().equals(expectedBytes)).toBe(true);
});
