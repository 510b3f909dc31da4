import * as fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { addDays } from '../../dates/index.ts';
import { getDoseOverview, matchDoseLogs, listScheduledDates } from '../index.ts';

const RUN_OPTIONS = { seed: 20270104, numRuns: 300 };
const FIRST_DATE = '2027-02-15';

// The 60 days include the start of daylight saving time in America and in Europe.
const dateArbitrary = fc.integer({ min: 0, max: 60 }).map((offset) => addDays(FIRST_DATE, offset));

const scheduleArbitrary = fc.record({
  scheduleType: fc.constantFrom('weekly', 'daily', 'interval'),
  doseWeekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  intervalDays: fc.integer({ min: 2, max: 14 }),
  startDate: fc.oneof(dateArbitrary, fc.constant(FIRST_DATE)),
  endDate: fc.option(dateArbitrary, { freq: 2 }),
});

const logArbitrary = fc.record({
  takenAt: fc
    .tuple(dateArbitrary, fc.constantFrom('00:30', '09:00', '23:30'))
    .map(([date, time]) => `${date}T${time}:00.000Z`),
  utcOffsetMinutes: fc.constantFrom(-720, -480, 0, 330, 840),
});

const historyArbitrary = fc.record({
  schedules: fc.array(scheduleArbitrary, { maxLength: 4 }),
  doseLogs: fc
    .array(logArbitrary, { maxLength: 40, size: 'max' })
    .map((logs) => logs.map((log, index) => ({ ...log, id: `log-${index}` }))),
  today: dateArbitrary,
});

function shuffleArbitrary(items) {
  return fc.shuffledSubarray(items, { minLength: items.length });
}

afterEach(() => vi.unstubAllEnvs());

function evaluateHistory(history) {
  return { ...matchDoseLogs(history), ...getDoseOverview(history) };
}

test('each log matches exactly one date or is unscheduled', () => {
  const property = fc.property(historyArbitrary, (history) => {
    const { scheduledDoses, unscheduledLogIds } = evaluateHistory(history);
    const ids = [...scheduledDoses.flatMap((dose) => dose.doseLogId ?? []), ...unscheduledLogIds];
    expect(ids.sort()).toEqual(history.doseLogs.map((log) => log.id).sort());
  });
  return fc.assert(property, RUN_OPTIONS);
});

test('each scheduled date through today is listed once', () => {
  const property = fc.property(historyArbitrary, (history) => {
    const dates = evaluateHistory(history).scheduledDoses.map((dose) => dose.date);
    const range = { startDate: FIRST_DATE, endDate: history.today };
    expect(dates.filter((date) => date <= history.today)).toEqual(
      listScheduledDates({ ...history, range }),
    );
  });
  return fc.assert(property, RUN_OPTIONS);
});

test('the order of schedules and logs does not change the result', () => {
  const pairArbitrary = historyArbitrary.chain((history) =>
    fc.record({
      history: fc.constant(history),
      schedules: shuffleArbitrary(history.schedules),
      doseLogs: shuffleArbitrary(history.doseLogs),
    }),
  );
  const property = fc.property(pairArbitrary, ({ history, schedules, doseLogs }) => {
    expect(evaluateHistory({ ...history, schedules, doseLogs })).toEqual(evaluateHistory(history));
  });
  return fc.assert(property, RUN_OPTIONS);
});

test('the time zone of the device does not change the result', () => {
  const timeZoneArbitrary = fc.constantFrom(
    'America/Los_Angeles',
    'Europe/Berlin',
    'Pacific/Auckland',
  );
  const property = fc.property(historyArbitrary, timeZoneArbitrary, (history, timeZone) => {
    vi.stubEnv('TZ', 'UTC');
    const expected = evaluateHistory(history);
    vi.stubEnv('TZ', timeZone);
    expect(new Date(FIRST_DATE).getTimezoneOffset()).not.toBe(0);
    expect(evaluateHistory(history)).toEqual(expected);
  });
  return fc.assert(property, RUN_OPTIONS);
});
