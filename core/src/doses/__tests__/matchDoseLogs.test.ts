import { expect, test } from 'vitest';
import { createDoseLog, createWeeklySchedule } from '../../../test/factories.ts';
import { matchDoseLogs } from '../index.ts';
import { createLogs, DAILY, MONDAYS } from './fixtures.ts';

function listMatches(schedules, doseLogs, today) {
  return matchDoseLogs({ schedules, doseLogs, today }).scheduledDoses.map(
    ({ date, status, doseLogId }) => [date, status, doseLogId],
  );
}

test.each([
  ['01-04', 'on_time'],
  ['01-06', 'on_time'],
  ['01-07', 'late'],
])('a log on %s for Monday 01-04 is %s', (date, status) => {
  expect(listMatches(MONDAYS, createLogs(date), '2027-01-07')).toEqual([
    ['2027-01-04', status, date],
  ]);
});

test.each([
  ['2027-01-06', 'pending'],
  ['2027-01-07', 'missed'],
])('on %s an unlogged Monday is %s', (today, status) => {
  expect(listMatches(MONDAYS, [], today)).toEqual([['2027-01-04', status, null]]);
});

test('lists a future date that an early log matches', () => {
  expect(listMatches(MONDAYS, createLogs('01-04', '01-09'), '2027-01-09')).toEqual([
    ['2027-01-04', 'on_time', '01-04'],
    ['2027-01-11', 'on_time', '01-09'],
  ]);
});

test('gives a date to its own log and makes the early log late for the previous date', () => {
  expect(listMatches(MONDAYS, createLogs('01-09', '01-11'), '2027-01-11')).toEqual([
    ['2027-01-04', 'late', '01-09'],
    ['2027-01-11', 'on_time', '01-11'],
  ]);
});

test('leaves the later of two logs on one date unscheduled', () => {
  const doseLogs = createLogs('01-04 10:00', '01-04 09:00');
  expect(matchDoseLogs({ schedules: MONDAYS, doseLogs, today: '2027-01-05' })).toEqual({
    scheduledDoses: [{ date: '2027-01-04', status: 'on_time', doseLogId: '01-04 09:00' }],
    unscheduledLogIds: ['01-04 10:00'],
  });
});

test('does not count a second tablet for the next day', () => {
  const doseLogs = createLogs('01-04 09:00', '01-04 21:00');
  const result = matchDoseLogs({ schedules: DAILY, doseLogs, today: '2027-01-04' });
  expect(result.unscheduledLogIds).toEqual(['01-04 21:00']);
});

test('leaves a log before the first window unscheduled', () => {
  expect(
    matchDoseLogs({ schedules: MONDAYS, doseLogs: createLogs('01-01'), today: '2027-01-01' }),
  ).toEqual({
    scheduledDoses: [],
    unscheduledLogIds: ['01-01'],
  });
});

test.each(['01-05 03:00', '01-05 09:00'])('a daily log at %s takes its own date', (time) => {
  expect(listMatches(DAILY, createLogs(time), '2027-01-05')).toEqual([
    ['2027-01-04', 'pending', null],
    ['2027-01-05', 'on_time', time],
  ]);
});

test.each(['01-05 00:20', '01-05 02:59'])('a daily log at %s takes the previous date', (time) => {
  expect(listMatches(DAILY, createLogs(time), '2027-01-05')).toEqual([
    ['2027-01-04', 'on_time', time],
    ['2027-01-05', 'pending', null],
  ]);
});

test('prefers the earlier date when two windows overlap', () => {
  const schedules = [createWeeklySchedule({ doseWeekdays: [1, 4] })];
  expect(listMatches(schedules, createLogs('01-06', '01-09'), '2027-01-10')).toEqual([
    ['2027-01-04', 'on_time', '01-06'],
    ['2027-01-07', 'on_time', '01-09'],
  ]);
});

test('dates a log by its stored offset', () => {
  const log = createDoseLog({ id: 'a', takenAt: '2027-01-07T06:30:00Z', utcOffsetMinutes: -480 });
  expect(listMatches(MONDAYS, [log], '2027-01-08')).toEqual([['2027-01-04', 'on_time', 'a']]);
});

test('schedules nothing between two schedules', () => {
  const schedules = [
    createWeeklySchedule({ endDate: '2027-01-08' }),
    createWeeklySchedule({ startDate: '2027-01-25' }),
  ];
  expect(listMatches(schedules, createLogs('01-04', '01-25'), '2027-01-26')).toEqual([
    ['2027-01-04', 'on_time', '01-04'],
    ['2027-01-25', 'on_time', '01-25'],
  ]);
});
