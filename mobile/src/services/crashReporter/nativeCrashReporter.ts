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

  // `getCrashlytics` has installed a global handler that uploads `error.message` unchanged.
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaughtError(redactError(error), isFatal));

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

/** Reports to Crashlytics, or to the device log when Firebase is absent or fails to start. */
export function createNativeCrashReporter({
  hasFirebase,
}: {
  hasFirebase: boolean;
}): CrashReporter {
  try {
    if (hasFirebase) return startCrashlytics();
  } catch (error) {
    logError(error);
  }
  return { recordError: logError };
}
