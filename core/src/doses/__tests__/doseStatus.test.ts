import { describe, expect, test } from 'vitest';
import { createIntervalSchedule, createWeeklySchedule } from '../../../test/factories.ts';
import { calculateStreak, getDoseOverview, getNextDoseDate, summarizeAdherence } from '../index.ts';
import { createLogs, DAILY, MONDAYS } from './fixtures.ts';

const SUNDAYS = [createWeeklySchedule({ doseWeekdays: [0], startDate: '2027-01-10' })];
const FORTNIGHTLY = [createIntervalSchedule()];
const DAY_CHANGE = [
  createWeeklySchedule({ endDate: '2027-01-13' }),
  createWeeklySchedule({ doseWeekdays: [5], startDate: '2027-01-22' }),
];
const FROM_THURSDAY = [createWeeklySchedule({ startDate: '2027-01-07' })];
const PAUSED = [createWeeklySchedule({ endDate: '2027-01-05' })];
const RESUMING = [...PAUSED, createWeeklySchedule({ startDate: '2027-09-01' })];

function createHistory(schedules, logDates, today) {
  return { schedules, doseLogs: createLogs(...logDates), today: `2027-${today}` };
}

describe('calculateStreak', () => {
  test.each([
    ['includes a complete current week', MONDAYS, ['01-04'], '01-04', 1],
    ['skips a current week with no log', MONDAYS, ['01-04'], '01-11', 1],
    ['ignores a miss in the current week', MONDAYS, ['01-04', '01-11'], '01-24', 2],
    ['resets after the week of a miss', MONDAYS, ['01-04', '01-11'], '01-25', 0],
    ['counts from after a late week', MONDAYS, ['01-04', '01-14', '01-18'], '01-19', 1],
    ['skips a past week that is pending', SUNDAYS, ['01-10'], '01-19', 1],
    ['credits the scheduled week', SUNDAYS, ['01-10', '01-19'], '01-20', 2],
    ['continues across a day change', DAY_CHANGE, ['01-04', '01-11', '01-22'], '01-23', 3],
    ['skips weeks with nothing due', FORTNIGHTLY, ['01-04', '01-18', '02-01'], '02-10', 3],
    ['excludes a daily week with dates left', DAILY, ['01-04', '01-05'], '01-05', 0],
    ['excludes an early log for next week', MONDAYS, ['01-04', '01-10'], '01-10', 1],
  ])('%s', (_title, schedules, logDates, today, expected) => {
    expect(calculateStreak(createHistory(schedules, logDates, today))).toBe(expected);
  });
});

describe('getNextDoseDate', () => {
  test.each([
    ['starts at the first scheduled date', FROM_THURSDAY, [], '01-07', '2027-01-11'],
    ['keeps an overdue date', MONDAYS, [], '01-08', '2027-01-04'],
    ['advances when the next window opens', MONDAYS, [], '01-09', '2027-01-11'],
    ['passes a date logged early', MONDAYS, ['01-04', '01-10'], '01-10', '2027-01-18'],
    ['ignores an earlier unlogged tablet', DAILY, ['01-05'], '01-05', '2027-01-06'],
    ['is null while paused', PAUSED, [], '01-06', null],
    ['finds a resume date months ahead', RESUMING, [], '01-06', '2027-09-06'],
    ['ignores a date of the previous schedule', RESUMING, [], '09-01', '2027-09-06'],
    ['is null with no schedule', [], [], '01-06', null],
  ])('%s', (_title, schedules, logDates, today, expected) => {
    expect(getNextDoseDate(createHistory(schedules, logDates, today))).toBe(expected);
  });
});

test('getDoseOverview returns the streak and the next date', () => {
  expect(getDoseOverview(createHistory(MONDAYS, ['01-04'], '01-05'))).toEqual({
    streak: 1,
    nextDoseDate: '2027-01-11',
  });
});

describe('summarizeAdherence', () => {
  const history = createHistory(MONDAYS, ['01-04', '01-05', '01-14', '01-26'], '02-01');

  test('counts each status and excludes the pending date', () => {
    const range = { startDate: '2027-01-04', endDate: '2027-02-01' };
    expect(summarizeAdherence({ ...history, range })).toEqual({
      dueCount: 4,
      loggedCount: 3,
      onTimeCount: 2,
      lateCount: 1,
      notLoggedDates: ['2027-01-18'],
      unscheduledCount: 1,
      longestIntervalDays: 12,
    });
  });

  test('counts a date in the range whose log is after the range', () => {
    const range = { startDate: '2027-01-19', endDate: '2027-01-25' };
    expect(summarizeAdherence({ ...history, range })).toMatchObject({
      dueCount: 1,
      loggedCount: 1,
      unscheduledCount: 0,
      longestIntervalDays: null,
    });
  });
});
