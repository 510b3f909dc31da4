import { toDeviceDateTime, type HealthSample, type SleepInterval } from '@evenstep/core';
import { Linking } from 'react-native';
import {
  aggregateGroupByPeriod,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
  type AggregateResult,
  type ReadRecordsOptions,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';
import {
  createEmptyReading,
  runSampleReaders,
  type SampleReader,
  type TimeBounds,
} from './healthReading.ts';
import type { HealthStore } from './HealthStore.ts';

const PLAY_STORE_URL = 'market://details?id=com.google.android.apps.healthdata';

const { SLEEPING, LIGHT, DEEP, REM, UNKNOWN } = SleepStageType;
const ASLEEP_STAGES: number[] = [SLEEPING, LIGHT, DEEP, REM];

function toTimeRangeFilter(bounds: TimeBounds): ReadRecordsOptions['timeRangeFilter'] {
  return {
    operator: 'between',
    startTime: bounds.startDate.toISOString(),
    endTime: bounds.endDate.toISOString(),
  };
}

/** Aggregation removes the records that two apps both wrote. */
async function readDailyAggregates<Type extends 'Steps' | 'RestingHeartRate'>(
  recordType: Type,
  bounds: TimeBounds,
  getValue: (result: AggregateResult<Type>) => number,
): Promise<HealthSample[]> {
  const buckets = await aggregateGroupByPeriod({
    recordType,
    timeRangeFilter: toTimeRangeFilter(bounds),
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  // `startTime` is a local date-time without a zone.
  return buckets.map(({ startTime, result }) => ({
    time: toDeviceDateTime(startTime.slice(0, 10), '12:00'),
    value: getValue(result),
  }));
}

async function readAllPages<Type extends RecordType, Sample>(
  recordType: Type,
  bounds: TimeBounds,
  toSamples: (record: RecordResult<Type>) => Sample | Sample[],
): Promise<Sample[]> {
  const samples: Sample[] = [];
  let options: ReadRecordsOptions = { timeRangeFilter: toTimeRangeFilter(bounds) };
  do {
    const { records, pageToken } = await readRecords(recordType, options);
    samples.push(...records.flatMap(toSamples));
    options = { ...options, pageToken };
  } while (options.pageToken);
  return samples;
}

function toSleepIntervals(session: RecordResult<'SleepSession'>): SleepInterval[] {
  const knownStages = session.stages?.filter(({ stage }) => stage !== UNKNOWN) ?? [];
  const periods =
    knownStages.length > 0
      ? knownStages.filter(({ stage }) => ASLEEP_STAGES.includes(stage))
      : [session];
  return periods.map(({ startTime, endTime }) => ({
    startTime: new Date(startTime),
    endTime: new Date(endTime),
  }));
}

const SAMPLE_READERS = {
  Steps: async (bounds) => ({
    steps: await readDailyAggregates('Steps', bounds, (result) => result.COUNT_TOTAL),
  }),
  RestingHeartRate: async (bounds) => ({
    restingHr: await readDailyAggregates('RestingHeartRate', bounds, (result) => result.BPM_AVG),
  }),
  SleepSession: async (bounds) => ({
    sleep: await readAllPages('SleepSession', bounds, toSleepIntervals),
  }),
  HeartRateVariabilityRmssd: async (bounds) => ({
    hrvMs: await readAllPages('HeartRateVariabilityRmssd', bounds, (record) => ({
      time: new Date(record.time),
      value: record.heartRateVariabilityMillis,
    })),
  }),
  Weight: async (bounds) => ({
    weightKg: await readAllPages('Weight', bounds, (record) => ({
      time: new Date(record.time),
      value: record.weight.inKilograms,
    })),
  }),
} satisfies Partial<Record<RecordType, SampleReader>>;

const READ_TYPES = Object.keys(SAMPLE_READERS) as (keyof typeof SAMPLE_READERS)[];

/** Health Connect is a separate app before Android 14, and can be missing or outdated. */
async function initializeClient(): Promise<'ready' | 'updateRequired' | 'unavailable'> {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED) {
    return 'updateRequired';
  }
  const isReady = status === SdkAvailabilityStatus.SDK_AVAILABLE && (await initialize());
  return isReady ? 'ready' : 'unavailable';
}

export function createNativeHealthStore(): HealthStore {
  return {
    name: 'Health Connect',
    hrvMethod: 'rmssd',
    accessInstructions:
      'In Health Connect, open App permissions, then Evenstep, and allow what you want to share.',
    async requestAccess() {
      if ((await initializeClient()) !== 'ready') return;
      await requestPermission(READ_TYPES.map((recordType) => ({ accessType: 'read', recordType })));
    },
    async readDailyMetrics(range) {
      const clientStatus = await initializeClient();
      if (clientStatus !== 'ready') return createEmptyReading(clientStatus);

      const permissions = await getGrantedPermissions();
      const readers = READ_TYPES.filter((type) =>
        permissions.some(
          ({ accessType, recordType }) => accessType === 'read' && recordType === type,
        ),
      ).map((type) => SAMPLE_READERS[type]);
      return readers.length > 0 ? runSampleReaders(readers, range) : createEmptyReading('denied');
    },
    async openSettings() {
      if ((await initializeClient()) === 'ready') openHealthConnectSettings();
      else await Linking.openURL(PLAY_STORE_URL);
    },
  };
}
