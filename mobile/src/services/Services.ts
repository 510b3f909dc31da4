import type { TextInputComponent } from '../design/index.ts';
import type { AppleSignIn } from './appleSignIn/AppleSignIn.ts';
import type { BarcodeScanner } from './barcodeScanner/BarcodeScanner.ts';
import type { Billing } from './billing/Billing.ts';
import type { CrashReporter } from './crashReporter/CrashReporter.ts';
import type { CredentialStore } from './credentialStore/CredentialStore.ts';
import type { DatabaseFiles } from './databaseFiles/DatabaseFiles.ts';
import type { DateTimePicker } from './dateTimePicker/DateTimePicker.ts';
import type { Dialogs } from './dialogs/Dialogs.ts';
import type { HealthStore } from './healthStore/HealthStore.ts';
import type { KeyValueStore } from './keyValueStore/KeyValueStore.ts';
import type { DeviceLocale } from './locale/DeviceLocale.ts';
import type { MealPhotos } from './mealPhotos/MealPhotos.ts';
import type { Network } from './network/Network.ts';
import type { PdfPrinter } from './pdfPrinter/PdfPrinter.ts';
import type { Reminders } from './reminders/Reminders.ts';
import type { SharedFiles } from './sharedFiles/SharedFiles.ts';

/** Everything outside the JavaScript runtime. An entry point passes the implementations. */
export interface Services {
  appleSignIn: AppleSignIn;
  barcodeScanner: BarcodeScanner;
  billing: Billing;
  crashReporter: CrashReporter;
  credentialStore: CredentialStore;
  databaseFiles: DatabaseFiles;
  dialogs: Dialogs;
  healthStore: HealthStore;
  keyValueStore: KeyValueStore;
  locale: DeviceLocale;
  mealPhotos: MealPhotos;
  network: Network;
  pdfPrinter: PdfPrinter;
  reminders: Reminders;
  sharedFiles: SharedFiles;
  DateTimePicker: DateTimePicker;
  SheetTextInput: TextInputComponent;
  getNow: () => Date;
}
