import {
  createDoseLevel,
  createDoseLog,
  createMedication,
  createWeeklySchedule,
} from '../../../test/factories.ts';
import { listScheduledDates, matchDoseLogs } from '../../doses/index.ts';
import { validateWrite } from '../../records/index.ts';

export const MONDAYS = { scheduleType: 'weekly', doseWeekdays: [1], intervalDays: null };
export const THURSDAYS = { ...MONDAYS, doseWeekdays: [4] };
export const DAILY = { scheduleType: 'daily', doseWeekdays: [], intervalDays: null };
export const EVERY_10_DAYS = { scheduleType: 'interval', doseWeekdays: [], intervalDays: 10 };

const HISTORY_KEYS = {
  medication: 'medications',
  doseSchedule: 'schedules',
  doseLevel: 'levels',
  doseLog: 'doseLogs',
};

export function createLogs(dates, overrides = {}) {
  return dates.map((date) =>
    createDoseLog({ id: date, takenAt: `${date}T09:00:00.000Z`, ...overrides }),
  );
}

/** Wegovy 0.25 mg on Mondays from 2027-01-04, with three doses logged, on Wednesday 2027-01-20. */
export function createHistory(overrides = {}) {
  return {
    medications: [createMedication()],
    levels: [createDoseLevel()],
    schedules: [createWeeklySchedule({ id: 'first' })],
    doseLogs: createLogs(['2027-01-04', '2027-01-11', '2027-01-18']),
    today: '2027-01-20',
    ...overrides,
  };
}

/** Validates and applies `writes`, as the phone's database does. */
export function applyWrites(history, writes) {
  return writes.reduce((result, write) => {
    const validation = validateWrite(write, history.today);
    if (!validation.isValid) throw new Error(`Invalid ${write.type} write: ${validation.reason}`);
    const { type, id, fields } = write;
    const others = result[HISTORY_KEYS[type]].filter((record) => record.id !== id);
    const saved = fields ? [{ ...fields, id, updatedAt: '2027-01-20T09:00:00.000Z' }] : [];
    return { ...result, [HISTORY_KEYS[type]]: [...others, ...saved] };
  }, history);
}

/** Returns `MM-DD` for each scheduled date from 2027-01-19 through `endDate`. */
export function listLaterDates({ schedules }, endDate = '2027-02-09') {
  return listScheduledDates({ schedules, range: { startDate: '2027-01-19', endDate } }).map(
    (date) => date.slice(5),
  );
}

export function listStatuses(history) {
  return matchDoseLogs(history).scheduledDoses.map(({ date, status }) => `${date} ${status}`);
}
