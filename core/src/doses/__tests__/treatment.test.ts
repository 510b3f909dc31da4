import { describe, expect, test } from 'vitest';
import {
  createDailySchedule,
  createDoseLevel,
  createIntervalSchedule,
  createWeeklySchedule,
} from '../../../test/factories.ts';
import {
  findLevelInForce,
  findPauseOnDate,
  findScheduleInForce,
  formatSchedule,
  listPauses,
  listScheduledDates,
} from '../index.ts';

describe('schedules and pauses', () => {
  const paused = createWeeklySchedule({
    id: 'first',
    endDate: '2027-01-17',
    pauseReason: 'surgery',
  });
  const schedules = [createDailySchedule({ id: 'second', startDate: '2027-02-01' }), paused];

  test('a schedule stops when the next one starts, and an interval counts from its start', () => {
    const interval = createIntervalSchedule({ startDate: '2027-01-13', intervalDays: 10 });
    const range = { startDate: '2027-01-05', endDate: '2027-01-31' };
    expect(listScheduledDates({ schedules: [createWeeklySchedule(), interval], range })).toEqual([
      '2027-01-11',
      '2027-01-13',
      '2027-01-23',
    ]);
  });

  test.each([
    ['2027-01-03', undefined],
    ['2027-01-17', 'first'],
    ['2027-01-18', undefined],
    ['2027-02-01', 'second'],
  ])('the schedule in force on %s is %s', (date, expectedId) => {
    expect(findScheduleInForce({ schedules, date })?.id).toBe(expectedId);
  });

  test('a pause spans the gap between two schedules', () => {
    expect(listPauses(schedules)).toEqual([
      { scheduleId: 'first', reason: 'surgery', startDate: '2027-01-18', endDate: '2027-01-31' },
    ]);
  });

  test('a pause has no end until a later schedule exists', () => {
    expect(findPauseOnDate({ schedules: [paused], date: '2028-01-01' })?.endDate).toBeNull();
  });

  test('the resume date is not paused', () => {
    expect(findPauseOnDate({ schedules, date: '2027-02-01' })).toBeNull();
  });

  test('resuming on the first paused date leaves no pause', () => {
    expect(listPauses([paused, createWeeklySchedule({ startDate: '2027-01-18' })])).toEqual([]);
  });

  test.each([
    ['Mondays', createWeeklySchedule()],
    ['Mondays and Thursdays', createWeeklySchedule({ doseWeekdays: [4, 1] })],
    ['Mondays, Fridays and Sundays', createWeeklySchedule({ doseWeekdays: [0, 1, 5] })],
    ['Every day', createDailySchedule()],
    ['Every 10 days', createIntervalSchedule({ intervalDays: 10 })],
  ])('formatSchedule returns "%s"', (expected, schedule) => {
    expect(formatSchedule(schedule)).toBe(expected);
  });
});

describe('levels', () => {
  const levels = [
    createDoseLevel({ amountMg: 0.5, startDate: '2026-06-29' }),
    createDoseLevel({ amountMg: 0.25, startDate: '2026-06-01' }),
  ];

  test.each([
    ['2026-05-01', 0.25],
    ['2026-06-24', 0.25],
    ['2026-06-29', 0.5],
  ])('the level in force on %s is %d mg', (date, expectedMg) => {
    expect(findLevelInForce({ levels, date })?.amountMg).toBe(expectedMg);
  });

  test('of two levels on one date, the later edit decides the active medication', () => {
    const laterEdit = createDoseLevel({
      medicationId: 'a-tablet',
      startDate: '2026-06-29',
      updatedAt: '2026-06-28T00:00:00.000Z',
    });
    const input = { levels: [laterEdit, ...levels], date: '2026-06-29' };
    expect(findLevelInForce(input)?.medicationId).toBe('a-tablet');
  });
});
