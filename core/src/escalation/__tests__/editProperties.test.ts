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

const EDITS = {
  'a schedule change': (history, change) => getNewScheduleWrites(history, change, 'new'),
  'a two-day pause': (history, { startDate }) =>
    getPauseWrites(
      history,
      { reason: 'cost', startDate, resumeDate: addDays(startDate, 2) },
      { editedPause: null, resumeScheduleId: 'new' },
    ),
  'a switch': (history, change) =>
    getSwitchWrites(
      history,
      { ...change, medication: OZEMPIC },
      { previousCourse: listMedicationCourses(history)[0], editedCourse: null },
      { medicationId: 'ozempic', scheduleId: 'new' },
    ),
};

test.each(Object.entries(EDITS))(
  '%s keeps each earlier date, and each on-time dose on time',
  async (_name, getWrites) => {
    await fc.assert(
      fc.property(
        historyArbitrary,
        scheduleArbitrary,
        dateArbitrary,
        (history, schedule, startDate) => {
          const listEarlierDoses = (input) =>
            matchDoseLogs(input).scheduledDoses.filter(({ date }) => date < startDate);
          const expectedDoses = listEarlierDoses(history).map(({ date, status }) =>
            status === 'on_time' ? { date, status } : { date },
          );
          const edited = applyWrites(history, getWrites(history, { schedule, startDate }));

          expect(listEarlierDoses(edited)).toMatchObject(expectedDoses);
        },
      ),
      { seed: 20270104, numRuns: 500 },
    );
  },
);
