import AsyncStorage from '@react-native-async-storage/async-storage';
import { TextInput } from 'react-native';
import type { ExpoServices } from '../../src/services/createExpoServices.ts';
import { readNativeLocale } from '../../src/services/locale/nativeLocale.ts';
import { createNativeNetwork } from '../../src/services/network/nativeNetwork.ts';
import { createBrowserAppleSignIn } from './browserAppleSignIn.tsx';
import { createBrowserBarcodeScanner } from './browserBarcodeScanner.tsx';
import { createBrowserCredentialStore } from './browserCredentialStore.ts';
import { createBrowserDatabaseFiles } from './browserDatabaseFiles.ts';
import { BrowserDateTimePicker } from './BrowserDateTimePicker.tsx';
import { createBrowserDialogs } from './browserDialogs.ts';
import { createBrowserMealPhotos } from './browserMealPhotos.ts';
import { createBrowserPdfPrinter } from './browserPdfPrinter.tsx';
import { createBrowserReminders } from './browserReminders.ts';
import { createBrowserSharedFiles } from './browserSharedFiles.ts';
import './preview.css';

export function createBrowserServices(apiUrl: string): ExpoServices {
  const locale = readNativeLocale();
  return {
    appleSignIn: createBrowserAppleSignIn(),
    barcodeScanner: createBrowserBarcodeScanner(),
    credentialStore: createBrowserCredentialStore(),
    databaseFiles: createBrowserDatabaseFiles(),
    dialogs: createBrowserDialogs(),
    keyValueStore: AsyncStorage,
    // A browser reports no measurement system.
    locale: { ...locale, measurementSystem: locale.regionCode === 'US' ? 'us' : 'metric' },
    mealPhotos: createBrowserMealPhotos(),
    network: createNativeNetwork(apiUrl),
    pdfPrinter: createBrowserPdfPrinter(),
    reminders: createBrowserReminders(),
    sharedFiles: createBrowserSharedFiles(),
    DateTimePicker: BrowserDateTimePicker,
    SheetTextInput: TextInput,
    getNow: () => new Date(),
  };
}
