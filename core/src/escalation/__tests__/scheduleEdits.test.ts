import { describe, expect, test } from 'vitest';
import { createWeeklySchedule } from '../../../test/factories.ts';
import { calculateStreak, listPauses } from '../../doses/index.ts';
import {
  canDeleteSchedule,
  getNewScheduleWrites,
  getScheduleCorrectionWrites,
  getScheduleDateBounds,
  getScheduleRemovalWrites,
} from '../index.ts';
import {
  applyWrites,
  createHistory,
  createLogs,
  EVERY_10_DAYS,
  listLaterDates,
  listStatuses,
  MONDAYS,
  THURSDAYS,
} from './editFixtures.ts';

const WITH_PLANNED_PAUSE = createHistory({
  schedules: [
    createWeeklySchedule({ id: 'first', endDate: '2027-01-24', pauseReason: 'surgery' }),
    createWeeklySchedule({ id: 'resumed', startDate: '2027-02-01' }),
  ],
});

function changeSchedule(history, schedule, startDate, id = 'new') {
  return applyWrites(history, getNewScheduleWrites(history, { schedule, startDate }, id));
}

function removeSchedule(history, id) {
  return applyWrites(history, getScheduleRemovalWrites(history, id));
}

test('applies a new weekday from its first date and keeps the streak', () => {
  const history = changeSchedule(createHistory(), THURSDAYS, '2027-01-25');

  expect(listLaterDates(history)).toEqual(['01-28', '02-04']);
  expect(calculateStreak(history)).toBe(3);
});

test('writes nothing for an unchanged schedule', () => {
  expect(
    getNewScheduleWrites(createHistory(), { schedule: MONDAYS, startDate: '2027-01-20' }, 'new'),
  ).toEqual([]);
});

test('replaces a later planned schedule', () => {
  const planned = changeSchedule(createHistory(), EVERY_10_DAYS, '2027-02-01', 'planned');

  expect(listLaterDates(changeSchedule(planned, THURSDAYS, '2027-01-25'))).toEqual([
    '01-28',
    '02-04',
  ]);
});

test('keeps a planned pause, which resumes on the new weekday', () => {
  const history = changeSchedule(WITH_PLANNED_PAUSE, THURSDAYS, '2027-01-20');

  expect(listPauses(history.schedules)).toMatchObject([
    { startDate: '2027-01-25', endDate: '2027-01-31' },
  ]);
  expect(listLaterDates(history)).toEqual(['01-21', '02-04']);
});

describe('a change on the date of a delayed dose', () => {
  const delayed = createHistory({
    doseLogs: createLogs(['2027-01-04', '2027-01-11', '2027-01-20']),
  });

  test('leaves the log with the earlier date', () => {
    const history = changeSchedule(delayed, { ...MONDAYS, doseWeekdays: [3] }, '2027-01-20');

    expect(listStatuses(history).at(-1)).toBe('2027-01-18 on_time');
    expect(listLaterDates(history)).toEqual(['01-27', '02-03']);
  });

  test('counts an interval from the chosen date', () => {
    expect(listLaterDates(changeSchedule(delayed, EVERY_10_DAYS, '2027-01-20'))).toEqual([
      '01-30',
      '02-09',
    ]);
  });

  test('restores the previous schedule when it is removed', () => {
    const history = changeSchedule(delayed, EVERY_10_DAYS, '2027-01-20');

    expect(listLaterDates(removeSchedule(history, 'new'))).toEqual(['01-25', '02-01', '02-08']);
  });
});

test('extends a pause when its resumption moves later', () => {
  const change = { schedule: MONDAYS, startDate: '2027-02-08' };
  const writes = getScheduleCorrectionWrites(
    WITH_PLANNED_PAUSE,
    change,
    WITH_PLANNED_PAUSE.schedules[1],
  );

  expect(listLaterDates(applyWrites(WITH_PLANNED_PAUSE, writes))).toEqual(['02-08']);
});

test('leaves a pause open when its resumption is removed', () => {
  expect(listPauses(removeSchedule(WITH_PLANNED_PAUSE, 'resumed').schedules)).toMatchObject([
    { startDate: '2027-01-25', endDate: null },
  ]);
});

test('keeps the pause that a removed schedule stored', () => {
  const history = removeSchedule(
    changeSchedule(WITH_PLANNED_PAUSE, THURSDAYS, '2027-01-20'),
    'new',
  );

  expect(listPauses(history.schedules)).toMatchObject([{ scheduleId: 'first', reason: 'surgery' }]);
});

test('does not start a new schedule in untracked time', () => {
  expect(getScheduleDateBounds(createHistory(), null).minimumDate).toBe('2027-01-04');
});

test('does not delete the first schedule of a medication', () => {
  expect(
    WITH_PLANNED_PAUSE.schedules.map((schedule) => canDeleteSchedule(WITH_PLANNED_PAUSE, schedule)),
  ).toEqual([false, true]);
});
