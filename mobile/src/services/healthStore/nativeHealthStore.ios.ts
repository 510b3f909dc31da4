import type { HealthSample } from '@evenstep/core';
import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryCategorySamples,
  queryQuantitySamples,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import {
  createEmptyReading,
  hasMetrics,
  runSampleReaders,
  type SampleReader,
  type TimeBounds,
} from './healthReading.ts';
import type { HealthStore } from './HealthStore.ts';

const STEPS = 'HKQuantityTypeIdentifierStepCount';
const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const HRV = 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN';
const RESTING_HEART_RATE = 'HKQuantityTypeIdentifierRestingHeartRate';
const WEIGHT = 'HKQuantityTypeIdentifierBodyMass';

const READ_AUTHORIZATION = { toRead: [STEPS, SLEEP, HRV, RESTING_HEART_RATE, WEIGHT] } as const;

// Without a unit, HealthKit answers in the user's preferred one, such as pounds.
const UNITS = { [HRV]: 'ms', [RESTING_HEART_RATE]: 'count/min', [WEIGHT]: 'kg' } as const;

const NO_LIMIT = 0;

const ASLEEP_VALUES = [
  CategoryValueSleepAnalysis.asleepUnspecified,
  CategoryValueSleepAnalysis.asleepCore,
  CategoryValueSleepAnalysis.asleepDeep,
  CategoryValueSleepAnalysis.asleepREM,
];

async function readQuantity(type: keyof typeof UNITS, date: TimeBounds): Promise<HealthSample[]> {
  const samples = await queryQuantitySamples(type, {
    filter: { date },
    limit: NO_LIMIT,
    unit: UNITS[type],
  });
  return samples.map(({ startDate, quantity }) => ({ time: startDate, value: quantity }));
}

const readSteps: SampleReader = async (date) => {
  const buckets = await queryStatisticsCollectionForQuantity(
    STEPS,
    ['cumulativeSum'],
    date.startDate,
    { day: 1 },
    { filter: { date }, unit: 'count' },
  );
  return {
    steps: buckets.flatMap(({ startDate, sumQuantity }) =>
      startDate && sumQuantity ? { time: startDate, value: sumQuantity.quantity } : [],
    ),
  };
};

const readSleep: SampleReader = async (date) => {
  const samples = await queryCategorySamples(SLEEP, { filter: { date }, limit: NO_LIMIT });
  return {
    sleep: samples
      .filter(({ value }) => ASLEEP_VALUES.includes(value))
      .map(({ startDate, endDate }) => ({ startTime: startDate, endTime: endDate })),
  };
};

const SAMPLE_READERS: SampleReader[] = [
  readSteps,
  readSleep,
  async (bounds) => ({ hrvMs: await readQuantity(HRV, bounds) }),
  async (bounds) => ({ restingHr: await readQuantity(RESTING_HEART_RATE, bounds) }),
  async (bounds) => ({ weightKg: await readQuantity(WEIGHT, bounds) }),
];

export function createNativeHealthStore(): HealthStore {
  return {
    name: 'Apple Health',
    hrvMethod: 'sdnn',
    accessInstructions:
      'Apple Health shared no data. In the Health app, tap your picture, then Apps, then Evenstep, and turn on what you want to share.',
    async requestAccess() {
      if (isHealthDataAvailable()) await requestAuthorization(READ_AUTHORIZATION);
    },
    async readDailyMetrics(range) {
      if (!isHealthDataAvailable()) return createEmptyReading('unavailable');
      // A query for a type that was never requested crashes the app.
      const status = await getRequestStatusForAuthorization(READ_AUTHORIZATION);
      if (status !== AuthorizationRequestStatus.unnecessary) return createEmptyReading('denied');

      // HealthKit hides a denial: a denied type returns no samples.
      const reading = await runSampleReaders(SAMPLE_READERS, range);
      return hasMetrics(reading) ? reading : createEmptyReading('denied');
    },
    openSettings: () => Linking.openURL('x-apple-health://'),
  };
}
