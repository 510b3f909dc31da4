import { Linking } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';
import { createNativeHealthStore } from '../nativeHealthStore';

jest.mock('react-native-health-connect');

const library = jest.mocked(HealthConnect);

const PERMISSIONS = [
  'Steps',
  'RestingHeartRate',
  'SleepSession',
  'HeartRateVariabilityRmssd',
  'Weight',
].map((recordType) => ({ accessType: 'read', recordType }));

function readJanuary() {
  return createNativeHealthStore().readDailyMetrics({
    startDate: '2026-01-01',
    endDate: '2026-01-30',
  });
}

function createPeriod(start, end, fields) {
  return { startTime: `2026-01-${start}:00Z`, endTime: `2026-01-${end}:00Z`, ...fields };
}

function stubRecordPages(recordType, ...pages) {
  library.readRecords.mockImplementation(async (type, { pageToken = '0' }) => {
    if (type !== recordType) return { records: [] };
    const nextIndex = Number(pageToken) + 1;
    return {
      records: pages[pageToken],
      pageToken: nextIndex < pages.length ? String(nextIndex) : null,
    };
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  library.getSdkStatus.mockResolvedValue(3);
  library.initialize.mockResolvedValue(true);
  library.getGrantedPermissions.mockResolvedValue(PERMISSIONS);
  library.aggregateGroupByPeriod.mockResolvedValue([]);
  library.readRecords.mockResolvedValue({ records: [] });
});

it('requests read access to five types, and no write access', async () => {
  await createNativeHealthStore().requestAccess();

  expect(library.requestPermission).toHaveBeenCalledWith(PERMISSIONS);
});

it.each([
  [1, 'unavailable'],
  [2, 'updateRequired'],
])('maps SDK status %i to %s, and shows no prompt', async (status, expectedAccess) => {
  library.getSdkStatus.mockResolvedValue(status);

  await createNativeHealthStore().requestAccess();

  expect((await readJanuary()).access).toBe(expectedAccess);
  expect(library.requestPermission).not.toHaveBeenCalled();
});

it('opens the Play Store when Health Connect needs an update', async () => {
  library.getSdkStatus.mockResolvedValue(2);

  await createNativeHealthStore().openSettings();

  expect(Linking.openURL).toHaveBeenCalledWith(
    'market://details?id=com.google.android.apps.healthdata',
  );
});

it('reports a denial when no type is granted', async () => {
  library.getGrantedPermissions.mockResolvedValue([]);

  expect((await readJanuary()).access).toBe('denied');
});

it('reports access when the granted types have no data', async () => {
  expect(await readJanuary()).toEqual({ access: 'granted', dailyMetrics: {}, errors: [] });
});

it('reads only the granted types, between local midnights', async () => {
  library.getGrantedPermissions.mockResolvedValue([{ accessType: 'read', recordType: 'Weight' }]);
  stubRecordPages('Weight', [{ time: '2026-01-20T07:00:00Z', weight: { inKilograms: 86.7 } }]);

  expect((await readJanuary()).dailyMetrics).toEqual({ '2026-01-20': { weightKg: 86.7 } });
  expect(library.aggregateGroupByPeriod).not.toHaveBeenCalled();
  expect(library.readRecords.mock.calls).toEqual([
    [
      'Weight',
      {
        timeRangeFilter: {
          operator: 'between',
          startTime: '2026-01-01T00:00:00.000Z',
          endTime: '2026-01-31T00:00:00.000Z',
        },
      },
    ],
  ]);
});

it('dates an aggregate by its local start, and treats 0 as no data', async () => {
  library.aggregateGroupByPeriod.mockImplementation(async ({ recordType }) => [
    {
      startTime: '2026-01-20T00:00',
      result: recordType === 'Steps' ? { COUNT_TOTAL: 4200 } : { BPM_AVG: 0 },
    },
    {
      startTime: '2026-01-22T00:00',
      result: recordType === 'Steps' ? { COUNT_TOTAL: 0 } : { BPM_AVG: 64 },
    },
  ]);

  expect((await readJanuary()).dailyMetrics).toEqual({
    '2026-01-20': { steps: 4200 },
    '2026-01-22': { restingHr: 64 },
  });
});

it('averages the HRV records of every page', async () => {
  stubRecordPages(
    'HeartRateVariabilityRmssd',
    [{ time: '2026-01-20T01:00:00Z', heartRateVariabilityMillis: 20 }],
    [{ time: '2026-01-20T02:00:00Z', heartRateVariabilityMillis: 30 }],
  );

  expect((await readJanuary()).dailyMetrics).toEqual({ '2026-01-20': { hrvMs: 25 } });
});

it('counts only the stages that are sleep', async () => {
  const stages = [
    createPeriod('20T22:30', '20T23:00', { stage: 7 }),
    createPeriod('20T23:00', '21T01:00', { stage: 2 }),
    createPeriod('21T01:00', '21T06:30', { stage: 5 }),
    createPeriod('21T06:30', '21T07:00', { stage: 1 }),
  ];
  stubRecordPages('SleepSession', [createPeriod('20T22:30', '21T07:00', { stages })]);

  expect((await readJanuary()).dailyMetrics).toEqual({ '2026-01-21': { sleepMinutes: 450 } });
});

it('counts a whole session that has no known stage', async () => {
  const stages = [createPeriod('20T23:00', '21T01:00', { stage: 0 })];
  stubRecordPages('SleepSession', [createPeriod('20T23:00', '21T06:00', { stages })]);

  expect((await readJanuary()).dailyMetrics).toEqual({ '2026-01-21': { sleepMinutes: 420 } });
});
