import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import {
  addDays,
  countDaysInRange,
  formatDate,
  formatDayLabel,
  formatRelativeDays,
  formatTime,
  getDeviceDate,
  getDeviceTime,
  getDeviceUtcOffsetMinutes,
  getInstantBounds,
  getLocalDate,
  getLocalTime,
  getWeekStart,
} from '../index.ts';

// 2026-06-03 at 22:00 in Los Angeles.
const INSTANT = '2026-06-04T05:00:00.000Z';

afterEach(() => vi.unstubAllEnvs());

describe.each([
  ['America/Los_Angeles', ['2026-06-03', '22:00', -420]],
  ['Europe/London', ['2026-06-04', '06:00', 60]],
  ['Pacific/Auckland', ['2026-06-04', '17:00', 720]],
  ['UTC', ['2026-06-04', '05:00', 0]],
])('in %s', (timeZone, expectedDeviceClock) => {
  beforeEach(() => {
    vi.stubEnv('TZ', timeZone);
  });

  test('the device date, time and offset follow the time zone', () => {
    const time = new Date(INSTANT);
    expect([getDeviceDate(time), getDeviceTime(time), getDeviceUtcOffsetMinutes(time)]).toEqual(
      expectedDeviceClock,
    );
  });

  test('a record keeps the date and time of its stored offset', () => {
    expect([getLocalDate(INSTANT, -420), getLocalTime(INSTANT, -420)]).toEqual([
      '2026-06-03',
      '22:00',
    ]);
  });

  test('a local date is displayed as the same day', () => {
    expect(formatDate('2026-06-01', 'longWeekday')).toBe('Monday, June 1');
  });

  test('date arithmetic ignores daylight saving time', () => {
    expect(addDays('2026-03-01', 45)).toBe('2026-04-15');
    expect(countDaysInRange({ startDate: '2026-03-01', endDate: '2026-04-15' })).toBe(46);
  });

  test.each(['2026-06-01', '2026-06-07'])('the week of %s starts on Monday', (date) => {
    expect(getWeekStart(date)).toBe('2026-06-01');
  });
});

test('instant bounds cover a date at every offset', () => {
  expect(getInstantBounds({ startDate: '2026-06-01', endDate: '2026-06-01' })).toEqual({
    earliest: '2026-05-31T10:00:00.000Z',
    latest: '2026-06-02T14:00:00.000Z',
  });
});

test.each([
  ['2027-01-04', 'Today', 'today'],
  ['2027-01-03', 'Yesterday', 'yesterday'],
  ['2027-01-05', 'Tomorrow', 'tomorrow'],
  ['2027-01-07', 'Jan 7', 'in 3 days'],
  ['2026-12-28', 'Dec 28, 2026', '7 days ago'],
])('on 2027-01-04, %s reads "%s" or "%s"', (date, label, relativeLabel) => {
  expect(formatDayLabel(date, '2027-01-04')).toBe(label);
  expect(formatRelativeDays(date, '2027-01-04')).toBe(relativeLabel);
});

test.each([
  ['00:05', false, '12:05 AM'],
  ['20:04', false, '8:04 PM'],
  ['20:04', true, '20:04'],
])('formatTime(%s, %s) is "%s"', (time, uses24HourClock, expected) => {
  expect(formatTime(time, uses24HourClock)).toBe(expected);
});
