import { TextInput, View } from 'react-native';
import type { DeviceLocale } from '../../src/services/locale/DeviceLocale.ts';
import { createFakeAppleSignIn } from './fakeAppleSignIn.tsx';
import { createFakeBarcodeScanner } from './fakeBarcodeScanner.tsx';
import { createFakeBilling } from './fakeBilling.ts';
import { createFakeDatabaseFiles } from './fakeDatabaseFiles.ts';
import { createFakeDialogs } from './fakeDialogs.ts';
import { createFakeHealthStore } from './fakeHealthStore.ts';
import { createFakeMealPhotos } from './fakeMealPhotos.ts';
import { createFakeNetwork } from './fakeNetwork.ts';
import { createFakePdfPrinter } from './fakePdfPrinter.tsx';
import { createFakeReminders } from './fakeReminders.ts';
import { createFakeSharedFiles } from './fakeSharedFiles.ts';
import { createFakeCredentialStore, createFakeKeyValueStore } from './fakeStorage.ts';

function FakeDateTimePicker({ label, onChange }) {
  return <View testID={`${label} picker`} onChange={onChange} />;
}

export function createFakeServices(options: {
  now: string;
  serverUrl?: string;
  locale?: Partial<DeviceLocale>;
}) {
  let now = options.now;
  const getNow = () => new Date(now);
  const recordedErrors: unknown[] = [];

  return {
    appleSignIn: createFakeAppleSignIn(),
    barcodeScanner: createFakeBarcodeScanner(),
    billing: createFakeBilling(getNow),
    crashReporter: {
      recordedErrors,
      recordError: (error: unknown) => void recordedErrors.push(error),
    },
    credentialStore: createFakeCredentialStore(),
    databaseFiles: createFakeDatabaseFiles(),
    dialogs: createFakeDialogs(),
    healthStore: createFakeHealthStore(),
    keyValueStore: createFakeKeyValueStore(),
    locale: {
      decimalSeparator: '.',
      measurementSystem: 'metric',
      regionCode: 'CA',
      uses24HourClock: false,
      ...options.locale,
    },
    mealPhotos: createFakeMealPhotos(),
    network: createFakeNetwork(options.serverUrl),
    pdfPrinter: createFakePdfPrinter(),
    reminders: createFakeReminders(),
    sharedFiles: createFakeSharedFiles(),
    DateTimePicker: FakeDateTimePicker,
    SheetTextInput: TextInput,
    getNow,
    setNow(instant: string) {
      now = instant;
    },
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
