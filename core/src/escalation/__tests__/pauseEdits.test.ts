import { expect, test } from 'vitest';
import { createIntervalSchedule } from '../../../test/factories.ts';
import { calculateStreak, listPauses } from '../../doses/index.ts';
import {
  createPauseTextSchema,
  getNewScheduleWrites,
  getPauseRemovalWrites,
  getPauseWrites,
} from '../index.ts';
import {
  applyWrites,
  createHistory,
  createLogs,
  listLaterDates,
  listStatuses,
  MONDAYS,
} from './editFixtures.ts';

function savePause(history, startDate, resumeDate = null, editedPause = null) {
  const change = { reason: 'supply', startDate, resumeDate };
  return applyWrites(
    history,
    getPauseWrites(history, change, { editedPause, resumeScheduleId: 'resumed' }),
  );
}

function removePause(history) {
  return applyWrites(history, getPauseRemovalWrites(history, listPauses(history.schedules)[0]));
}

test('keeps the streak through a pause', () => {
  expect(
    calculateStreak({ ...savePause(createHistory(), '2027-01-20'), today: '2027-03-01' }),
  ).toBe(3);
});

test('resumes the paused schedule on the given date', () => {
  expect(listLaterDates(savePause(createHistory(), '2027-01-20', '2027-02-02'))).toEqual(['02-08']);
});

test('pauses on the first date of a schedule', () => {
  expect(listPauses(savePause(createHistory(), '2027-01-04').schedules)).toMatchObject([
    { startDate: '2027-01-04', endDate: null },
  ]);
});

test('moves the start of an edited pause and keeps its end', () => {
  const paused = savePause(createHistory(), '2027-01-20', '2027-02-02');

  expect(
    listLaterDates(savePause(paused, '2027-01-26', null, listPauses(paused.schedules)[0])),
  ).toEqual(['01-25', '02-08']);
});

test('restores one schedule when a pause is removed', () => {
  const history = removePause(savePause(createHistory(), '2027-01-20', '2027-02-02'));

  expect(history.schedules).toMatchObject([{ id: 'first', endDate: null, pauseReason: null }]);
});

test('keeps the interval anchor of the resumption when a pause is removed', () => {
  const paused = savePause(
    createHistory({ schedules: [createIntervalSchedule()] }),
    '2027-01-20',
    '2027-01-26',
  );

  expect(listLaterDates(removePause(paused))).toEqual(['01-26', '02-09']);
});

test('cancels a pause that is resumed on its first date', () => {
  const paused = savePause(createHistory(), '2027-01-20');
  const writes = getNewScheduleWrites(
    paused,
    { schedule: MONDAYS, startDate: '2027-01-20' },
    'new',
  );

  expect(applyWrites(paused, writes).schedules).toMatchObject([{ id: 'first', endDate: null }]);
});

test('resumes after the date of a dose that is on time for a date before the pause', () => {
  const doseLogs = createLogs(['2027-01-04', '2027-01-11', '2027-01-20']);
  const paused = savePause(createHistory({ doseLogs }), '2027-01-19');
  const change = { schedule: { ...MONDAYS, doseWeekdays: [3] }, startDate: '2027-01-20' };
  const history = applyWrites(paused, getNewScheduleWrites(paused, change, 'new'));

  expect(listStatuses(history).at(-1)).toBe('2027-01-18 on_time');
  expect(listLaterDates(history)).toEqual(['01-27', '02-03']);
});

test('resumes on the date of a dose that is outside the window of every earlier date', () => {
  const doseLogs = createLogs(['2027-01-04', '2027-02-01']);
  const paused = savePause(createHistory({ doseLogs, today: '2027-02-01' }), '2027-01-12');
  const writes = getNewScheduleWrites(
    paused,
    { schedule: MONDAYS, startDate: '2027-02-01' },
    'new',
  );

  expect(listPauses(applyWrites(paused, writes).schedules)).toMatchObject([
    { endDate: '2027-01-31' },
  ]);
});

test.each([
  [{ reason: null }, 'Choose a reason.'],
  [{ startDate: '2027-01-03' }, 'Choose Jan 4, 2027 or later.'],
  [{ startDate: '2027-02-03' }, 'You already have a pause on that day.'],
  [{ resumeDate: '2027-01-20' }, 'Choose Jan 21, 2027 or later.'],
  [{ resumeDate: '2027-02-03' }, 'Choose Jan 31, 2027 or earlier.'],
])('refuses %j next to a pause from 2027-02-01', (overrides, expectedMessage) => {
  const schema = createPauseTextSchema(
    savePause(createHistory(), '2027-02-01', '2027-02-08'),
    null,
  );
  const text = {
    reason: 'cost',
    startDate: '2027-01-20',
    hasResumeDate: true,
    resumeDate: '2027-01-27',
  };

  expect(schema.safeParse({ ...text, ...overrides }).error.issues).toMatchObject([
    { message: expectedMessage },
  ]);
});
