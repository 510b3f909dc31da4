import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TextInputComponent } from '../design/index.ts';
import { createNativeAppleSignIn } from './appleSignIn/nativeAppleSignIn.tsx';
import { createNativeBarcodeScanner } from './barcodeScanner/nativeBarcodeScanner.tsx';
import { createNativeCredentialStore } from './credentialStore/nativeCredentialStore.ts';
import { createNativeDatabaseFiles } from './databaseFiles/nativeDatabaseFiles.ts';
import { NativeDateTimePicker } from './dateTimePicker/NativeDateTimePicker.tsx';
import { createNativeDialogs } from './dialogs/nativeDialogs.ts';
import { readNativeLocale } from './locale/nativeLocale.ts';
import { createNativeMealPhotos } from './mealPhotos/nativeMealPhotos.ts';
import { createNativeNetwork } from './network/nativeNetwork.ts';
import { createNativePdfPrinter } from './pdfPrinter/nativePdfPrinter.tsx';
import { createNativeReminders } from './reminders/nativeReminders.ts';
import type { Services } from './Services.ts';
import { createNativeSharedFiles } from './sharedFiles/nativeSharedFiles.ts';

/** The services whose native code ships with the Expo SDK. */
export type ExpoServices = Omit<Services, 'billing' | 'crashReporter' | 'healthStore'>;

export function createExpoServices(apiUrl: string): ExpoServices {
  return {
    appleSignIn: createNativeAppleSignIn(),
    barcodeScanner: createNativeBarcodeScanner(),
    credentialStore: createNativeCredentialStore(),
    databaseFiles: createNativeDatabaseFiles(),
    dialogs: createNativeDialogs(),
    keyValueStore: AsyncStorage,
    locale: readNativeLocale(),
    mealPhotos: createNativeMealPhotos(),
    network: createNativeNetwork(apiUrl),
    pdfPrinter: createNativePdfPrinter(),
    reminders: createNativeReminders(),
    sharedFiles: createNativeSharedFiles(),
    DateTimePicker: NativeDateTimePicker,
    SheetTextInput: BottomSheetTextInput as TextInputComponent,
    getNow: () => new Date(),
  };
}
