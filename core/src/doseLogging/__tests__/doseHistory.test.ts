import { expect, it } from 'vitest';
import { createDoseLog, createWeeklySchedule } from '../../../test/factories.ts';
import { listDoseHistory } from '../doseHistory.ts';

function listStatuses(logDates, today) {
  const doseLogs = logDates.map((date) => createDoseLog({ takenAt: `${date}T09:00:00.000Z` }));
  return listDoseHistory({ schedules: [createWeeklySchedule()], doseLogs, today }).map(
    ({ date, status }) => `${date} ${status}`,
  );
}

it('lists logs and unlogged dates together, newest first', () => {
  expect(listStatuses(['2027-01-04', '2027-01-21'], '2027-01-25')).toEqual([
    '2027-01-21 late',
    '2027-01-11 missed',
    '2027-01-04 on_time',
  ]);
});

it('marks a second log in one window as unscheduled', () => {
  expect(listStatuses(['2027-01-04', '2027-01-05'], '2027-01-05')).toEqual([
    '2027-01-05 unscheduled',
    '2027-01-04 on_time',
  ]);
});

it('marks a log before the first schedule as untracked', () => {
  expect(listStatuses(['2026-12-21'], '2027-01-04')).toEqual(['2026-12-21 untracked']);
});
