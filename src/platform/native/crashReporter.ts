import type { CrashReporter } from '../types';

type CrashlyticsModule = typeof import('@react-native-firebase/crashlytics');

/**
 * Also installs Crashlytics' handlers for uncaught errors. In a build without a Crashlytics
 * file, the import throws on iOS and `getCrashlytics` throws on Android; errors are then logged.
 */
export function createCrashReporter(): CrashReporter {
  try {
    const library: CrashlyticsModule = require('@react-native-firebase/crashlytics');
    const crashlytics = library.getCrashlytics();
    return {
      // Crashlytics ignores a value that is not an Error.
      recordError: error =>
        library.recordError(
          crashlytics,
          error instanceof Error ? error : new Error(String(error)),
        ),
    };
  } catch {
    return { recordError: error => console.warn(error) };
  }
}
