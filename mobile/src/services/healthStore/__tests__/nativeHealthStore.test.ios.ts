import * as HealthKit from '@kingstinct/react-native-healthkit';
import { createNativeHealthStore } from '../nativeHealthStore';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  CategoryValueSleepAnalysis: { asleepUnspecified: 1, asleepCore: 3, asleepDeep: 4, asleepREM: 5 },
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryCategorySamples: jest.fn(),
  queryQuantitySamples: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const library = jest.mocked(HealthKit);

const STEP_BUCKET = {
  startDate: new Date('2026-01-20T00:00Z'),
  sumQuantity: { unit: 'count', quantity: 4200 },
};

function readJanuary() {
  return createNativeHealthStore().readDailyMetrics({
    startDate: '2026-01-01',
    endDate: '2026-01-30',
  });
}

function createSleepSample(value, start, end) {
  return { value, startDate: new Date(`2026-01-${start}Z`), endDate: new Date(`2026-01-${end}Z`) };
}

/** `quantities` is keyed by type and unit, such as `BodyMass kg`. */
function stubQuantitySamples(quantities) {
  library.queryQuantitySamples.mockImplementation(async (type, { unit }) =>
    (quantities[`${type.replace('HKQuantityTypeIdentifier', '')} ${unit}`] ?? []).map(
      (quantity) => ({
        startDate: new Date('2026-01-20T07:00Z'),
        quantity,
      }),
    ),
  );
}

beforeEach(() => {
  jest.resetAllMocks();
  library.isHealthDataAvailable.mockReturnValue(true);
  library.getRequestStatusForAuthorization.mockResolvedValue(2);
  library.queryCategorySamples.mockResolvedValue([]);
  library.queryQuantitySamples.mockResolvedValue([]);
  library.queryStatisticsCollectionForQuantity.mockResolvedValue([]);
});

it('requests read access to five types, and no write access', async () => {
  await createNativeHealthStore().requestAccess();

  expect(library.requestAuthorization).toHaveBeenCalledWith({
    toRead: [
      'HKQuantityTypeIdentifierStepCount',
      'HKCategoryTypeIdentifierSleepAnalysis',
      'HKQuantityTypeIdentifierHeartRateVariabilitySDNN',
      'HKQuantityTypeIdentifierRestingHeartRate',
      'HKQuantityTypeIdentifierBodyMass',
    ],
  });
});

it('reports a denial when every type is empty', async () => {
  expect((await readJanuary()).access).toBe('denied');
});

it('runs no query before access was requested', async () => {
  library.getRequestStatusForAuthorization.mockResolvedValue(1);

  expect((await readJanuary()).access).toBe('denied');
  expect(library.queryQuantitySamples).not.toHaveBeenCalled();
});

it('reports a device without HealthKit', async () => {
  library.isHealthDataAvailable.mockReturnValue(false);

  expect((await readJanuary()).access).toBe('unavailable');
});

it('takes steps from the merged statistics, not from the phone’s and the watch’s samples', async () => {
  stubQuantitySamples({ 'StepCount count': [4000, 4200] });
  library.queryStatisticsCollectionForQuantity.mockResolvedValue([
    { startDate: new Date('2026-01-05T00:00Z') },
    STEP_BUCKET,
  ]);

  expect((await readJanuary()).dailyMetrics).toEqual({ '2026-01-20': { steps: 4200 } });
});

it('counts the time asleep once, and not the time in bed or awake', async () => {
  library.queryCategorySamples.mockResolvedValue([
    createSleepSample(0, '20T22:30', '21T07:00'),
    createSleepSample(1, '20T23:00', '21T06:30'),
    createSleepSample(4, '21T01:00', '21T02:00'),
    createSleepSample(2, '21T06:30', '21T07:00'),
  ]);

  expect((await readJanuary()).dailyMetrics).toEqual({ '2026-01-21': { sleepMinutes: 450 } });
});

it('reads each quantity in a fixed unit', async () => {
  stubQuantitySamples({
    'BodyMass kg': [86.7],
    'HeartRateVariabilitySDNN ms': [40, 44],
    'RestingHeartRate count/min': [64],
  });

  expect((await readJanuary()).dailyMetrics).toEqual({
    '2026-01-20': { weightKg: 86.7, hrvMs: 42, restingHr: 64 },
  });
});

it('returns the other types when one query fails', async () => {
  const error = new Error('Query failed');
  library.queryCategorySamples.mockRejectedValue(error);
  library.queryStatisticsCollectionForQuantity.mockResolvedValue([STEP_BUCKET]);

  expect(await readJanuary()).toEqual({
    access: 'granted',
    dailyMetrics: { '2026-01-20': { steps: 4200 } },
    errors: [error],
  });
});

it('rejects, and reports no denial, while the device is locked', async () => {
  library.queryQuantitySamples.mockRejectedValue(
    new Error('Protected health data is inaccessible'),
  );

  await expect(readJanuary()).rejects.toThrow('Protected health data is inaccessible');
});
