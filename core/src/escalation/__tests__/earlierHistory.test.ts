import { expect, test } from 'vitest';
import { createDoseLevel, createProfile, createWeightEntry } from '../../../test/factories.ts';
import {
  createEarlierHistorySchema,
  findUntrackedLevels,
  getEarlierLevelWrites,
  getEarlierWeightWrites,
  toEarlierHistoryText,
} from '../index.ts';
import { applyWrites, createHistory, listStatuses } from './editFixtures.ts';

const HISTORY = createHistory({
  levels: [
    createDoseLevel({ amountMg: 1 }),
    createDoseLevel({ amountMg: 1.7, startDate: '2027-01-18' }),
  ],
});
const untracked = findUntrackedLevels(HISTORY);

function createLevelText(amountText, startDate) {
  return { amountText, startDate, changeReason: null, note: null };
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
  const history = applyWrites(HISTORY, getEarlierLevelWrites(untracked, data));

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
