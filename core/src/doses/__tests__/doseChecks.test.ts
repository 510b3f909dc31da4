import { expect, test } from 'vitest';
import { findConflictingDoseLog, isAboveHighestStrength } from '../index.ts';
import { createLogs, MONDAYS } from './fixtures.ts';

test.each([
  ['names a log on the same date', ['01-04 09:00'], '01-04 08:00', '01-04 09:00'],
  ['names the last log before an unscheduled one', ['01-04', '01-11', '01-18'], '01-13', '01-11'],
  ['names an early log for the same scheduled date', ['01-04', '01-10'], '01-11', '01-10'],
  ['accepts a scheduled dose', ['01-04'], '01-11', undefined],
  ['accepts a late dose', ['01-04'], '01-14', undefined],
  ['accepts an unscheduled first dose', ['01-04'], '01-01', undefined],
  ['ignores the log that is being edited', ['01-04'], '01-04', undefined],
])('findConflictingDoseLog %s', (_title, storedTimes, newTime, expectedId) => {
  const [newLog, ...doseLogs] = createLogs(newTime, ...storedTimes);
  expect(findConflictingDoseLog({ schedules: MONDAYS, doseLogs, newLog })?.id).toBe(expectedId);
});

test.each([
  [2, 'ozempic', false],
  [2.5, 'ozempic', true],
  [20, null, false],
])('%d mg of %s is above the highest strength: %s', (amountMg, productId, expected) => {
  expect(isAboveHighestStrength({ amountMg, productId })).toBe(expected);
});
