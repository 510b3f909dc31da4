import { describe, expect, test } from 'vitest';
import {
  createDoseLevel,
  createMedication,
  createProfile,
  createWeightEntry,
} from '../../../test/factories.ts';
import {
  createEarlierHistorySchema,
  findUntrackedLevels,
  getEarlierLevelWrites,
  getEarlierWeightWrites,
  listTreatmentChanges,
  toEarlierHistoryText,
} from '../index.ts';
import { applyWrites, createHistory, createLogs, listStatuses } from './editFixtures.ts';

const HISTORY = createHistory({
  levels: [
    createDoseLevel({ amountMg: 1 }),
    createDoseLevel({ amountMg: 1.7, startDate: '2027-01-18' }),
  ],
});
const untracked = findUntrackedLevels(HISTORY);

const OZEMPIC = { id: 'ozempic', name: 'Ozempic', productId: 'ozempic', form: 'injection' };

function createLevelText(amountText, startDate, medication = createMedication()) {
  return { medication, amountText, startDate, changeReason: null, note: null };
}

function parseAnswers(text, profile = createProfile()) {
  const options = { untracked, profile, decimalSeparator: '.', today: HISTORY.today };
  return createEarlierHistorySchema(options).safeParse({
    ...toEarlierHistoryText(options),
    ...text,
  });
}

function getWeightWrites(storedDate, text) {
  const profile = createProfile({ startWeightKg: 95, startWeightDate: storedDate });
  const weightEntries = [createWeightEntry({ date: storedDate })];
  return getEarlierWeightWrites(
    { untracked, profile, weightEntries },
    parseAnswers(text, profile).data,
  );
}

test('backdates the first tracked level and adds earlier ones without making a dose due', () => {
  const { data } = parseAnswers({
    lastLevelDate: '2026-12-07',
    earlierLevels: [createLevelText('0.5', '2026-11-09')],
  });
  const history = applyWrites(HISTORY, getEarlierLevelWrites(HISTORY, untracked, data));

  expect(
    history.levels.map(({ startDate, amountMg }) => `${startDate} ${amountMg}`).sort(),
  ).toEqual(['2026-11-09 0.5', '2026-12-07 1', '2027-01-18 1.7']);
  expect(listStatuses(history)).toEqual(listStatuses(HISTORY));
});

test.each([
  [['2027-01-04'], 'Choose a date before you started 1 mg.'],
  [['2026-11-09', '2026-11-09'], 'Another dose already starts on this date.'],
])('refuses earlier levels from %j', (dates, expectedMessage) => {
  const { error } = parseAnswers({
    earlierLevels: dates.map((date) => createLevelText('0.5', date)),
  });

  expect(error.issues).toMatchObject([{ message: expectedMessage }]);
});

describe('an earlier medication', () => {
  function saveLevels(history, earlierLevels) {
    const { data } = parseAnswers({ lastLevelDate: '2026-12-07', earlierLevels });
    return applyWrites(history, getEarlierLevelWrites(history, findUntrackedLevels(history), data));
  }
  const switched = saveLevels(HISTORY, [
    createLevelText('1', '2026-09-07', OZEMPIC),
    createLevelText('0.5', '2026-08-03', OZEMPIC),
  ]);

  test('is one course before the first schedule', () => {
    expect(listTreatmentChanges(switched)).toMatchObject([
      { date: '2027-01-04', title: 'First schedule' },
      { date: '2026-12-07', title: 'Switched to Wegovy', detail: '1 mg' },
      { date: '2026-08-03', title: 'Started Ozempic', detail: '0.5 mg' },
    ]);
  });

  test('is deleted with its last level', () => {
    expect(saveLevels(switched, []).medications).toMatchObject([{ name: 'Wegovy' }]);
  });

  test('remains for a log that refers to it', () => {
    const doseLogs = createLogs(['2026-09-07'], { medicationId: 'ozempic' });

    expect(saveLevels({ ...switched, doseLogs }, []).medications).toHaveLength(2);
  });

  test('cannot overlap the medication after it', () => {
    const { error } = parseAnswers({
      earlierLevels: [
        createLevelText('0.5', '2026-11-09'),
        createLevelText('1', '2026-11-16', OZEMPIC),
      ],
    });

    expect(error.issues).toMatchObject([
      {
        path: ['earlierLevels', 1, 'startDate'],
        message: 'Choose a date before you started Wegovy.',
      },
    ]);
  });

  test('has the dose limit of its own product', () => {
    const tablets = { ...OZEMPIC, productId: 'wegovy_tablets', form: 'oral' };

    expect(
      parseAnswers({ earlierLevels: [createLevelText('25', '2026-11-09', tablets)] }).data
        .earlierLevels,
    ).toMatchObject([{ amountMg: 25 }]);
  });
});

test('refuses a start weight that would replace a weigh-in from tracked time', () => {
  expect(parseAnswers({ startWeight: '110' }).error.issues).toMatchObject([
    { path: ['startWeightDate'], message: 'Choose the day you weighed this, before Jan 4.' },
  ]);
});

test.each(['2026-11-09', '2027-01-04'])(
  'leaves an untouched start weight from %s',
  (storedDate) => {
    expect(getWeightWrites(storedDate, {})).toEqual([]);
  },
);

test('keeps the weigh-in that was the start weight until now', () => {
  expect(
    getWeightWrites('2027-01-04', {
      unitSystem: 'imperial',
      startWeight: '220',
      startWeightDate: '2026-11-09',
    }),
  ).toMatchObject([
    { type: 'profile', fields: { startWeightKg: 99.79, startWeightDate: '2026-11-09' } },
    { id: '2026-11-09:manual', fields: { weightKg: 99.79 } },
  ]);
});

test('moves the weigh-in with a corrected date', () => {
  expect(getWeightWrites('2026-11-09', { startWeightDate: '2026-11-02' })).toMatchObject([
    { id: '2026-11-09:manual', fields: null },
    { type: 'profile', fields: { startWeightDate: '2026-11-02' } },
    { id: '2026-11-02:manual', fields: { weightKg: 95 } },
  ]);
});
