import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  createDailySchedule,
  createDoseLevel,
  createDoseLog,
  createIntervalSchedule,
  createMedication,
  createWeeklySchedule,
} from '../../../test/factories.ts';
import { createReminderTimeWrites, listObsoleteReminderIds, planReminders } from '../index.ts';

/** Defaults to Mondays at 09:00, planned on Monday 2027-01-04 at 08:00. */
function createInput({ now = '2027-01-04T08:00:00Z', timeZone = 'UTC', ...overrides } = {}) {
  vi.stubEnv('TZ', timeZone);
  return {
    accountId: 'account-1',
    medications: [createMedication()],
    schedules: [createWeeklySchedule()],
    levels: [createDoseLevel()],
    doseLogs: [],
    now: new Date(now),
    ...overrides,
  };
}

function createPlan(overrides = {}) {
  return planReminders(createInput(overrides));
}

function listFirstReminders(count, overrides = {}) {
  return createPlan(overrides)
    .slice(0, count)
    .map(({ kind, fireAt }) => `${kind} ${fireAt.slice(5, 16)}`);
}

afterEach(() => vi.unstubAllEnvs());

describe('planReminders', () => {
  test('plans a reminder on each dose day and a follow-up on the next day', () => {
    expect(listFirstReminders(3)).toEqual([
      'dose 01-04T09:00',
      'followUp 01-05T09:00',
      'dose 01-11T09:00',
    ]);
  });

  test('keeps the follow-up of yesterday’s unlogged dose', () => {
    expect(listFirstReminders(1, { now: '2027-01-05T08:00:00Z' })).toEqual([
      'followUp 01-05T09:00',
    ]);
  });

  test('omits both reminders of a logged dose', () => {
    const doseLogs = [createDoseLog({ takenAt: '2027-01-04T07:00:00Z' })];
    expect(listFirstReminders(1, { doseLogs })).toEqual(['dose 01-11T09:00']);
  });

  test('omits the reminders of a dose that was logged two days early', () => {
    const doseLogs = [createDoseLog(), createDoseLog({ takenAt: '2027-01-09T09:00:00Z' })];
    expect(listFirstReminders(1, { doseLogs, now: '2027-01-09T10:00:00Z' })).toEqual([
      'dose 01-18T09:00',
    ]);
  });

  test('omits a reminder less than 5 seconds ahead', () => {
    expect(listFirstReminders(1, { now: '2027-01-04T08:59:56Z' })).toEqual([
      'followUp 01-05T09:00',
    ]);
  });

  test('keeps 20:00 in Berlin across the change to summer time', () => {
    expect(
      listFirstReminders(3, {
        timeZone: 'Europe/Berlin',
        now: '2026-03-22T12:00:00Z',
        medications: [createMedication({ reminderTime: '20:00' })],
        schedules: [createWeeklySchedule({ startDate: '2026-03-22' })],
      }),
    ).toEqual(['dose 03-23T19:00', 'followUp 03-24T19:00', 'dose 03-30T18:00']);
  });

  test('moves a time that summer time skips to one hour later', () => {
    expect(
      listFirstReminders(1, {
        timeZone: 'Europe/Berlin',
        now: '2026-03-28T12:00:00Z',
        medications: [createMedication({ reminderTime: '02:30' })],
        schedules: [createDailySchedule({ startDate: '2026-03-29' })],
      }),
    ).toEqual(['dose 03-29T01:30']);
  });

  test.each([
    ['weekly', createWeeklySchedule()],
    ['Monday and Tuesday', createWeeklySchedule({ doseWeekdays: [1, 2] })],
    ['daily', createDailySchedule()],
    ['90-day', createIntervalSchedule({ intervalDays: 90 })],
  ])('plans 60 distinct instants for a %s schedule', (_name, schedule) => {
    const instants = createPlan({ schedules: [schedule] }).map(({ fireAt }) => fireAt);
    expect([instants.length, new Set(instants).size]).toEqual([60, 60]);
  });

  test('plans no follow-up for yesterday’s tablet once today’s is logged', () => {
    expect(
      listFirstReminders(1, {
        schedules: [createDailySchedule()],
        doseLogs: [createDoseLog({ takenAt: '2027-01-05T07:00:00Z' })],
        now: '2027-01-05T08:00:00Z',
      }),
    ).toEqual(['dose 01-06T09:00']);
  });

  test('plans nothing during a pause, including the follow-up of the last dose', () => {
    const schedules = [createWeeklySchedule({ endDate: '2027-01-04', pauseReason: 'surgery' })];
    expect(listFirstReminders(60, { schedules })).toEqual(['dose 01-04T09:00']);
  });

  test('resumes after a pause', () => {
    const schedules = [
      createWeeklySchedule({ endDate: '2027-01-04', pauseReason: 'surgery' }),
      createWeeklySchedule({ startDate: '2027-03-01' }),
    ];
    expect(listFirstReminders(2, { schedules })).toEqual(['dose 01-04T09:00', 'dose 03-01T09:00']);
  });

  test('uses the time of the medication that a planned switch starts', () => {
    expect(
      listFirstReminders(3, {
        medications: [createMedication(), createMedication({ id: 'next', reminderTime: '18:30' })],
        levels: [
          createDoseLevel(),
          createDoseLevel({ medicationId: 'next', startDate: '2027-01-11' }),
        ],
      }),
    ).toEqual(['dose 01-04T09:00', 'followUp 01-05T09:00', 'dose 01-11T18:30']);
  });

  test('asks to open the app in the last reminder only', () => {
    const bodies = createPlan().map(({ body }) => body);
    expect(bodies.indexOf('Open Evenstep to keep your reminders coming.')).toBe(59);
  });

  test('changes the id of a reminder that is no longer the last', () => {
    const laterIds = createPlan({ now: '2027-01-04T10:00:00Z' }).map(({ id }) => id);
    expect(laterIds).not.toContain(createPlan()[59].id);
  });

  test('names no drug and no amount', () => {
    expect(JSON.stringify(createPlan())).not.toMatch(/wegovy|mg|0\.25/i);
  });
});

describe('listObsoleteReminderIds', () => {
  const MONDAY_ID = 'account-1_2027-01-04_dose_1799053200000';

  function listObsoleteIds(overrides) {
    const input = createInput({ now: '2027-01-04T09:30:00Z', ...overrides });
    return listObsoleteReminderIds({
      pendingIds: [],
      deliveredIds: [],
      plan: planReminders(input),
      ...input,
    });
  }

  describe.each(['pendingIds', 'deliveredIds'])('with a past reminder in %s', (listName) => {
    test('excludes it while its dose is due', () => {
      expect(listObsoleteIds({ [listName]: [MONDAY_ID] })).toEqual([]);
    });

    test.each([
      ['its dose is logged', { doseLogs: [createDoseLog()] }],
      ['the next dose is due', { now: '2027-01-11T08:00:00Z' }],
      ['it belongs to another account', { accountId: 'account-2' }],
    ])('includes it when %s', (_name, overrides) => {
      expect(listObsoleteIds({ [listName]: [MONDAY_ID], ...overrides })).toEqual([MONDAY_ID]);
    });
  });

  test('excludes a pending reminder that is 4 seconds ahead', () => {
    expect(listObsoleteIds({ pendingIds: [MONDAY_ID], now: '2027-01-04T08:59:56Z' })).toEqual([]);
  });

  test('includes a pending reminder whose time has changed', () => {
    expect(
      listObsoleteIds({
        pendingIds: [MONDAY_ID],
        now: '2027-01-04T08:00:00Z',
        medications: [createMedication({ reminderTime: '18:30' })],
      }),
    ).toEqual([MONDAY_ID]);
  });
});

test('a new reminder time applies to the current and the planned medication only', () => {
  const startDates = { past: '2026-06-01', current: '2027-01-04', planned: '2027-03-01' };
  const treatment = {
    medications: Object.keys(startDates).map((id) => createMedication({ id })),
    levels: Object.entries(startDates).map(([medicationId, startDate]) =>
      createDoseLevel({ medicationId, startDate }),
    ),
    schedules: [],
  };
  expect(
    createReminderTimeWrites({ treatment, reminderTime: '18:30', today: '2027-01-05' }),
  ).toMatchObject([
    { id: 'current', fields: { reminderTime: '18:30' } },
    { id: 'planned', fields: { reminderTime: '18:30' } },
  ]);
});
