import { afterEach, describe, expect, test, vi } from 'vitest';
import { createHealthDaily, createWeightEntry } from '../../../test/factories.ts';
import { planHealthImport } from '../index.ts';

/** Imports `values` for 2027-01-04. */
function planImport(values, overrides = {}) {
  return planHealthImport({
    dailyMetrics: { '2027-01-04': values },
    hrvMethod: 'sdnn',
    previousState: null,
    storedDays: [],
    storedWeights: [],
    importedWeightDates: [],
    now: new Date('2027-01-06T12:00:00Z'),
    ...overrides,
  });
}

function listSavedFields(values, overrides = {}) {
  return planImport(values, overrides).writes.map(({ fields }) => fields);
}

afterEach(() => vi.unstubAllEnvs());

describe('health days', () => {
  test('a new day is saved with its HRV method', () => {
    expect(listSavedFields({ steps: 4200, hrvMs: 42 })).toEqual([
      {
        date: '2027-01-04',
        steps: 4200,
        sleepMinutes: null,
        hrvMs: 42,
        hrvMethod: 'sdnn',
        restingHr: null,
      },
    ]);
  });

  test('an unchanged day is not saved again', () => {
    const storedDays = [createHealthDaily({ steps: 4200 })];
    expect(listSavedFields({ steps: 4200 }, { storedDays })).toEqual([]);
  });

  test('a metric that the reading lacks keeps its stored value', () => {
    const storedDays = [createHealthDaily({ sleepMinutes: 450 })];
    expect(listSavedFields({ steps: 4200 }, { storedDays })).toMatchObject([
      { steps: 4200, sleepMinutes: 450 },
    ]);
  });

  test('a phone corrects the values that it imported', () => {
    const previousState = planImport({ steps: 9000, restingHr: 70 }).nextState;
    const storedDays = [createHealthDaily({ steps: 9000, restingHr: 70 })];
    expect(
      listSavedFields({ steps: 4200, restingHr: 64 }, { previousState, storedDays }),
    ).toMatchObject([{ steps: 4200, restingHr: 64 }]);
  });

  test('two phones with different values stop writing after one import each', () => {
    const phones = [
      { values: { steps: 4000, hrvMs: 42 }, hrvMethod: 'sdnn', previousState: null },
      {
        values: { steps: 4200, hrvMs: 28, restingHr: 64 },
        hrvMethod: 'rmssd',
        previousState: null,
      },
    ];
    let storedDays = [];

    const writeCounts = [...phones, ...phones].map((phone) => {
      const { writes, nextState } = planImport(phone.values, { ...phone, storedDays });
      phone.previousState = nextState;
      if (writes.length > 0) storedDays = [createHealthDaily(writes[0].fields)];
      return writes.length;
    });

    expect(writeCounts).toEqual([1, 1, 0, 0]);
    expect(storedDays).toMatchObject([
      { steps: 4200, hrvMs: 42, hrvMethod: 'sdnn', restingHr: 64 },
    ]);
  });

  test('after a change of time zone, the dates before the last import stay final', () => {
    vi.stubEnv('TZ', 'America/New_York');
    const homeState = planImport({ steps: 4200 }).nextState;
    vi.stubEnv('TZ', 'Asia/Tokyo');

    const firstImport = planImport({ weightKg: 90 }, { previousState: homeState });
    const secondImport = planImport({ weightKg: 90 }, { previousState: firstImport.nextState });

    expect([firstImport.writes, secondImport.writes]).toEqual([[], []]);
  });
});

describe('weights', () => {
  test('a weight is saved without a health day', () => {
    expect(listSavedFields({ weightKg: 94 })).toEqual([
      { date: '2027-01-04', weightKg: 94, source: 'health' },
    ]);
  });

  test('a date with a manual weight is skipped', () => {
    expect(listSavedFields({ weightKg: 94 }, { storedWeights: [createWeightEntry()] })).toEqual([]);
  });

  test('a deleted weight is skipped', () => {
    expect(listSavedFields({ weightKg: 94 }, { importedWeightDates: ['2027-01-04'] })).toEqual([]);
  });

  test('a weight that another phone imported is kept', () => {
    const storedWeights = [createWeightEntry({ source: 'health' })];
    expect(listSavedFields({ weightKg: 94 }, { storedWeights })).toEqual([]);
  });

  test('a weight more than 10% from the nearest manual one is skipped', () => {
    const storedWeights = [createWeightEntry({ date: '2027-01-01', weightKg: 95 })];
    expect(listSavedFields({ weightKg: 59 }, { storedWeights })).toEqual([]);
  });

  test('without a manual weight, an outlier of the reading is skipped', () => {
    const dailyMetrics = {
      '2027-01-02': { weightKg: 95 },
      '2027-01-03': { weightKg: 32 },
      '2027-01-04': { weightKg: 94 },
    };
    expect(listSavedFields({}, { dailyMetrics })).toMatchObject([
      { weightKg: 95 },
      { weightKg: 94 },
    ]);
  });
});
