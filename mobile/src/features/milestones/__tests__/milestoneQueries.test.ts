import { addDays, MILESTONE_KINDS, toRecordChanges } from '@evenstep/core';
import {
  createDoseLog,
  createMilestone,
  createProfile,
  createSetLog,
  createWeightEntry,
} from '@evenstep/core/test';
import { createTestDatabase } from '../../../../test/database.ts';
import { createOnboardedRecords } from '../../../../test/factories.ts';
import { storeChanges } from '../../../db/syncState.ts';
import { findMilestonesToCelebrate } from '../milestoneQueries.ts';

async function createDatabase(records) {
  const database = await createTestDatabase();
  storeChanges(database, toRecordChanges({ ...createOnboardedRecords(), ...records }), {
    isPending: false,
  });
  return database;
}

async function findMilestones(records, today = '2027-01-04') {
  return findMilestonesToCelebrate(await createDatabase(records), today, () => true);
}

async function findKinds(records, today?: string) {
  return (await findMilestones(records, today)).map(({ kind }) => kind);
}

function createWeightRecords(profile, ...entries) {
  return {
    profile: [createProfile({ startWeightKg: 100, startWeightDate: '2027-01-01', ...profile })],
    weightEntry: entries.map((entry) => createWeightEntry(entry)),
  };
}

it.each([
  [3, ['first_dose']],
  [4, ['first_dose', 'streak_4']],
  [11, ['first_dose', 'streak_4']],
  [12, ['first_dose', 'streak_4', 'streak_12']],
])('awards %d on-time weeks %j', async (weekCount, expectedKinds) => {
  const dates = Array.from({ length: weekCount }, (_, index) => addDays('2027-01-04', index * 7));
  const doseLog = dates.map((date) => createDoseLog({ takenAt: `${date}T09:00:00.000Z` }));

  expect(await findKinds({ doseLog }, dates.at(-1))).toEqual(expectedKinds);
});

it('dates the first dose by its recorded offset', async () => {
  const doseLog = [createDoseLog({ takenAt: '2027-01-04T06:00:00.000Z', utcOffsetMinutes: -480 })];

  expect(await findMilestones({ doseLog })).toEqual([
    { kind: 'first_dose', achievedAt: '2027-01-03T00:00:00.000Z', shown: true },
  ]);
});

it('awards first_workout for one set', async () => {
  expect(await findKinds({ setLog: [createSetLog()] })).toEqual(['first_workout']);
});

it.each([
  ['4.9% lost', {}, [{ weightKg: 95.1 }], []],
  ['10% lost', {}, [{ weightKg: 90 }], ['loss_5pct', 'loss_10pct']],
  ['a health-store weight', {}, [{ weightKg: 95, source: 'health' }], ['loss_5pct']],
  [
    'an overridden health-store weight',
    {},
    [{ weightKg: 80, source: 'health' }, { weightKg: 99 }],
    [],
  ],
  [
    'a weight before the baseline date',
    { goalWeightKg: 85 },
    [{ weightKg: 80, date: '2026-12-31' }],
    [],
  ],
  ['a weight at the goal', { goalWeightKg: 98 }, [{ weightKg: 98 }], ['goal_reached']],
  [
    'a weight displayed as the goal',
    { goalWeightKg: 97.976 },
    [{ weightKg: 98 }],
    ['goal_reached'],
  ],
  ['a goal equal to the start weight', { goalWeightKg: 100 }, [{ weightKg: 99 }], []],
  ['a goal above the start weight', { goalWeightKg: 105 }, [{ weightKg: 99 }], []],
  [
    'no baseline',
    { startWeightKg: null, goalWeightKg: 90 },
    [{ weightKg: 80, source: 'health' }],
    [],
  ],
])('evaluates %s', async (_title, profile, entries, expectedKinds) => {
  expect(await findKinds(createWeightRecords(profile, ...entries))).toEqual(expectedKinds);
});

it('returns a stored milestone that was never shown, with its time', async () => {
  expect(await findMilestones({ milestone: [createMilestone({ shown: false })] })).toEqual([
    { kind: 'first_dose', achievedAt: '2027-01-04T09:00:00.000Z', shown: true },
  ]);
});

it('reads no history table once every kind is awarded', async () => {
  const database = await createDatabase({
    milestone: MILESTONE_KINDS.map((kind) => createMilestone({ kind })),
  });
  database.$client.exec('drop table dose_logs; drop table weight_entries; drop table set_logs');

  expect(findMilestonesToCelebrate(database, '2027-01-04', () => true)).toEqual([]);
});
