import { describe, expect, test } from 'vitest';
import {
  createDoseLevel,
  createMedication,
  createWeeklySchedule,
} from '../../../test/factories.ts';
import { getPrescription } from '../../doseLogging/index.ts';
import { calculateStreak, listPauses } from '../../doses/index.ts';
import {
  canRemoveMedication,
  getMedicationCorrectionWrites,
  getMedicationRemovalWrites,
  getSwitchWrites,
  listMedicationCourses,
  listTreatmentChanges,
} from '../index.ts';
import {
  applyWrites,
  createHistory,
  createLogs,
  DAILY,
  listLaterDates,
  listStatuses,
} from './editFixtures.ts';

const TABLETS = { name: 'Wegovy tablets', productId: 'wegovy_tablets', form: 'oral', amountMg: 9 };
const NEW_IDS = { medicationId: 'tablets', scheduleId: 'daily' };
const PAUSED = createHistory({
  schedules: [createWeeklySchedule({ endDate: '2027-01-18', pauseReason: 'supply' })],
});

/** Records the switch, or corrects it when `history` already has one. */
function saveSwitch(history, startDate) {
  const [previousCourse, editedCourse = null] = listMedicationCourses(history);
  const change = { medication: TABLETS, schedule: DAILY, startDate };
  return applyWrites(
    history,
    getSwitchWrites(history, change, { previousCourse, editedCourse }, NEW_IDS),
  );
}

function removeSwitch(history, logHandling = 'keep') {
  return applyWrites(
    history,
    getMedicationRemovalWrites(history, listMedicationCourses(history)[1], logHandling),
  );
}

describe('a switch', () => {
  test('changes the product and the schedule from its date, and keeps the streak', () => {
    const history = saveSwitch(createHistory(), '2027-01-25');

    expect(getPrescription(history, '2027-01-24').medication.name).toBe('Wegovy');
    expect(getPrescription(history, '2027-01-25').medication).toMatchObject({
      form: 'oral',
      reminderTime: '09:00',
    });
    expect(listLaterDates(history, '2027-01-26')).toEqual(['01-25', '01-26']);
    expect(calculateStreak(history)).toBe(3);
  });

  test('deletes the later levels and schedules of the previous product', () => {
    const planned = createHistory({
      levels: [createDoseLevel(), createDoseLevel({ amountMg: 0.5, startDate: '2027-02-01' })],
      schedules: [
        createWeeklySchedule({ id: 'first' }),
        createWeeklySchedule({ startDate: '2027-02-01', doseWeekdays: [4] }),
      ],
    });

    expect(saveSwitch(planned, '2027-01-25')).toMatchObject({
      levels: [{ amountMg: 0.25 }, { amountMg: 9 }],
      schedules: [{ id: 'first' }, { id: 'daily' }],
    });
  });

  test('makes nothing due in untracked time', () => {
    const untracked = createHistory({ levels: [createDoseLevel({ startDate: '2026-10-05' })] });

    expect(listStatuses(saveSwitch(untracked, '2026-12-01'))[0]).toBe('2027-01-04 on_time');
  });

  test('moves its level and its schedule together', () => {
    const history = saveSwitch(saveSwitch(createHistory(), '2027-01-20'), '2027-01-28');

    expect(history.levels.map(({ id }) => id)).toEqual([
      'medication-1:2027-01-04',
      'tablets:2027-01-28',
    ]);
    expect(listLaterDates(history, '2027-01-29')).toEqual(['01-25', '01-28', '01-29']);
  });

  test('is listed after the pause that it ends', () => {
    expect(
      listTreatmentChanges(saveSwitch(PAUSED, '2027-01-25')).map(
        ({ title, detail }) => `${title}: ${detail}`,
      ),
    ).toEqual([
      'Switching to Wegovy tablets: 9 mg · Every day',
      'Paused: Supply',
      'First schedule: Mondays',
      'Started Wegovy: 0.25 mg',
    ]);
  });
});

describe('removing a medication', () => {
  const withLog = {
    ...saveSwitch(createHistory(), '2027-01-20'),
    doseLogs: [
      ...createLogs(['2027-01-18']),
      ...createLogs(['2027-01-20'], { medicationId: 'tablets' }),
    ],
  };

  test('lets the previous one continue', () => {
    expect(removeSwitch(saveSwitch(createHistory(), '2027-01-20'))).toEqual(createHistory());
  });

  test('returns to the pause that the switch ended', () => {
    expect(listPauses(removeSwitch(saveSwitch(PAUSED, '2027-01-25')).schedules)).toMatchObject([
      { endDate: null },
    ]);
  });

  test('keeps a schedule when the switch replaced the only one', () => {
    const untracked = createHistory({ levels: [createDoseLevel({ startDate: '2026-10-05' })] });

    expect(removeSwitch(saveSwitch(untracked, '2026-12-01')).schedules).toMatchObject([
      { medicationId: 'medication-1', startDate: '2027-01-04' },
    ]);
  });

  test('does not continue the schedule of a medication before the previous one', () => {
    const start = { medicationId: 'third', startDate: '2027-01-20' };
    const history = createHistory({
      medications: ['medication-1', 'second', 'third'].map((id) => createMedication({ id })),
      levels: [
        createDoseLevel(),
        createDoseLevel({ medicationId: 'second', startDate: '2027-01-19' }),
        createDoseLevel(start),
      ],
      schedules: [createWeeklySchedule({ endDate: '2027-01-18' }), createWeeklySchedule(start)],
    });
    const writes = getMedicationRemovalWrites(history, listMedicationCourses(history)[2], 'keep');

    expect(applyWrites(history, writes).schedules).toMatchObject([
      { medicationId: 'medication-1' },
      { medicationId: 'second' },
    ]);
  });

  test('keeps the medication record for logs that are kept', () => {
    expect(removeSwitch(withLog, 'keep')).toMatchObject({
      medications: [{ id: 'medication-1' }, { id: 'tablets' }],
      levels: [{ amountMg: 0.25 }],
      doseLogs: [{ id: '2027-01-18' }, { medicationId: 'tablets' }],
    });
  });

  test('deletes only its own logs on request', () => {
    expect(removeSwitch(withLog, 'delete')).toMatchObject({
      medications: [{ id: 'medication-1' }],
      doseLogs: [{ id: '2027-01-18' }],
    });
  });

  test('is refused while the next medication is only planned', () => {
    const history = saveSwitch(createHistory(), '2027-01-21');

    expect(canRemoveMedication(history, listMedicationCourses(history)[0])).toBe(false);
  });
});

test('correcting an injection to a tablet clears the sites and keeps the logged amounts', () => {
  const history = createHistory({ doseLogs: createLogs(['2027-01-04']) });
  const writes = getMedicationCorrectionWrites(history, TABLETS, listMedicationCourses(history)[0]);

  expect(applyWrites(history, writes)).toMatchObject({
    medications: [{ id: 'medication-1', name: 'Wegovy tablets' }],
    schedules: history.schedules,
    doseLogs: [{ amountMg: 0.25, site: null }],
  });
});
