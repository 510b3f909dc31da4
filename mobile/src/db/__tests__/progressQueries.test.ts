import { toRecordChanges } from '@evenstep/core';
import { createDoseLog, createSymptom, createWeightEntry } from '@evenstep/core/test';
import { createTestDatabase } from '../../../test/database.ts';
import { listDoseTimesFrom } from '../doseLogs.ts';
import { listSymptomsInRange } from '../symptoms.ts';
import { storeChanges } from '../syncState.ts';
import { listWeightEntriesInRange } from '../weightEntries.ts';

const RANGE = { startDate: '2027-01-02', endDate: '2027-01-03' };

async function createDatabase(records) {
  const database = await createTestDatabase();
  storeChanges(database, toRecordChanges(records), { isPending: false });
  return database;
}

it('listWeightEntriesInRange includes both ends, oldest first', async () => {
  const dates = ['2027-01-04', '2027-01-03', '2027-01-02', '2027-01-01'];
  const database = await createDatabase({
    weightEntry: dates.map((date) => createWeightEntry({ date })),
  });

  expect(listWeightEntriesInRange(database, RANGE)).toMatchObject([
    { date: '2027-01-02' },
    { date: '2027-01-03' },
  ]);
});

it('listSymptomsInRange selects by the local date of each record', async () => {
  const database = await createDatabase({
    symptom: [
      createSymptom({ id: 'first', occurredAt: '2027-01-01T11:00:00.000Z', utcOffsetMinutes: 780 }),
      createSymptom({
        id: 'before',
        occurredAt: '2027-01-02T07:59:00.000Z',
        utcOffsetMinutes: -480,
      }),
      createSymptom({ id: 'after', occurredAt: '2027-01-03T11:00:00.000Z', utcOffsetMinutes: 780 }),
      createSymptom({ id: 'last', occurredAt: '2027-01-04T07:59:00.000Z', utcOffsetMinutes: -480 }),
    ],
  });

  expect(listSymptomsInRange(database, RANGE)).toMatchObject([{ id: 'first' }, { id: 'last' }]);
});

it('listDoseTimesFrom starts at the last dose before the instant', async () => {
  const dates = ['2026-01-05', '2026-01-12', '2027-01-04'];
  const database = await createDatabase({
    doseLog: dates.map((date) => createDoseLog({ takenAt: `${date}T09:00:00.000Z` })),
  });

  expect(listDoseTimesFrom(database, '2027-01-01T00:00:00.000Z')).toEqual([
    { takenAt: '2026-01-12T09:00:00.000Z', utcOffsetMinutes: 0 },
    { takenAt: '2027-01-04T09:00:00.000Z', utcOffsetMinutes: 0 },
  ]);
});
