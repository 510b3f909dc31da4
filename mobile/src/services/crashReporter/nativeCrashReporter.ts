import type * as CrashlyticsModule from '@react-native-firebase/crashlytics';
import type { CrashReporter } from './CrashReporter.ts';
import { redactError } from './redactError.ts';

function logError(error: unknown): void {
  console.error(redactError(error));
}

function startCrashlytics(): CrashReporter {
  const { getCrashlytics, recordError }: typeof CrashlyticsModule =
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- a build without service files does not link the native module.
    require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();

  return {
    recordError(error) {
      try {
        recordError(crashlytics, redactError(error));
      } catch (reportingError) {
        logError(reportingError);
      }
    },
  };
}

/** Crashlytics and the system's own crash report both upload an uncaught error's message. */
function redactUncaughtErrors(): void {
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaughtError(redactError(error), isFatal));
}

/** Reports to Crashlytics, or to the device log when Firebase is absent or fails to start. */
export function createNativeCrashReporter({
  hasFirebase,
}: {
  hasFirebase: boolean;
}): CrashReporter {
  let crashReporter: CrashReporter = { recordError: logError };
  try {
    if (hasFirebase) crashReporter = startCrashlytics();
  } catch (error) {
    logError(error);
  }
  // Must follow `startCrashlytics`, which installs a global handler of its own.
  redactUncaughtErrors();
  return crashReporter;
}
