import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createWeeklySchedule } from '../../../test/factories.ts';
import { addDays } from '../../dates/index.ts';
import { matchDoseLogs } from '../../doses/index.ts';
import {
  getNewScheduleWrites,
  getPauseWrites,
  getSwitchWrites,
  listMedicationCourses,
} from '../index.ts';
import {
  applyWrites,
  createHistory,
  createLogs,
  DAILY,
  EVERY_10_DAYS,
  MONDAYS,
} from './editFixtures.ts';

const OZEMPIC = { name: 'Ozempic', productId: 'ozempic', form: 'injection', amountMg: 1 };

const dateArbitrary = fc
  .integer({ min: 1, max: 40 })
  .map((offset) => addDays('2027-01-04', offset));

const scheduleArbitrary = fc.oneof(
  fc.constant(DAILY),
  fc
    .subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1, maxLength: 3 })
    .map((doseWeekdays) => ({ ...MONDAYS, doseWeekdays })),
  fc.integer({ min: 2, max: 14 }).map((intervalDays) => ({ ...EVERY_10_DAYS, intervalDays })),
);

const historyArbitrary = fc
  .tuple(scheduleArbitrary, fc.uniqueArray(dateArbitrary, { maxLength: 25, size: 'max' }))
  .map(([schedule, logDates]) =>
    createHistory({
      schedules: [createWeeklySchedule(schedule)],
      doseLogs: createLogs(logDates),
      today: '2027-02-13',
    }),
  );

function savePause(history, startDate, resumeDate) {
  const ids = { editedPause: null, resumeScheduleId: 'resumed' };
  return applyWrites(
    history,
    getPauseWrites(history, { reason: 'cost', startDate, resumeDate }, ids),
  );
}

function saveSchedule(history, change) {
  return applyWrites(history, getNewScheduleWrites(history, change, 'new'));
}

function saveSwitch(history, change) {
  const writes = getSwitchWrites(
    history,
    { ...change, medication: OZEMPIC },
    { previousCourse: listMedicationCourses(history)[0], editedCourse: null },
    { medicationId: 'ozempic', scheduleId: 'new' },
  );
  return applyWrites(history, writes);
}

// Each returns the history before and after the edit.
const EDITS = {
  'a schedule change': (history, change) => [history, saveSchedule(history, change)],
  'a switch': (history, change) => [history, saveSwitch(history, change)],
  'a pause': (history, { startDate }, pauseDayCount) => [
    history,
    savePause(history, startDate, addDays(startDate, pauseDayCount)),
  ],
  'a resumption': (history, { schedule, startDate }, pauseDayCount) => {
    const paused = savePause(history, startDate, null);
    return [
      paused,
      saveSchedule(paused, { schedule, startDate: addDays(startDate, pauseDayCount) }),
    ];
  },
};

test.each(Object.entries(EDITS))(
  '%s keeps each earlier date, and each on-time dose on time',
  { timeout: 60_000 },
  async (_name, applyEdit) => {
    await fc.assert(
      fc.property(
        historyArbitrary,
        fc.record({ schedule: scheduleArbitrary, startDate: dateArbitrary }),
        fc.integer({ min: 1, max: 4 }),
        (history, change, pauseDayCount) => {
          const [dosesBefore, dosesAfter] = applyEdit(history, change, pauseDayCount).map((input) =>
            matchDoseLogs(input).scheduledDoses.filter(({ date }) => date < change.startDate),
          );
          const expectedDoses = dosesBefore.map(({ date, status }) =>
            status === 'on_time' ? { date, status } : { date },
          );

          expect(dosesAfter).toMatchObject(expectedDoses);
        },
      ),
      { seed: 20270104, numRuns: 500 },
    );
  },
);
