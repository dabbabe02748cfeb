import { getCrashlytics, recordError, setUserId, type Crashlytics } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from './platformServices';

async function callCrashlytics(operation?: (crashlytics: Crashlytics) => unknown): Promise<void> {
  try {
    const crashlytics = getCrashlytics();
    await operation?.(crashlytics);
  } catch {
    // `getCrashlytics` throws in a build without a Firebase configuration. The app works without crash reports.
  }
}

/** Reports crashes and non-fatal errors. The user id is the only user data attached. */
export function createCrashlyticsReporter(): CrashReporter {
  // The first `getCrashlytics` call installs the handlers for uncaught errors.
  void callCrashlytics();
  return {
    setUserId: (userId) => void callCrashlytics((crashlytics) => setUserId(crashlytics, userId ?? '')),
    recordError(error) {
      const reportedError = error instanceof Error ? error : new Error(`a value of type ${typeof error} was thrown`);
      void callCrashlytics((crashlytics) => recordError(crashlytics, reportedError));
    },
  };
}
