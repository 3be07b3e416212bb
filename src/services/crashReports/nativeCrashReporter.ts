import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from './crashReporter';

/** Keeps the type and the stack frames. A message can quote a name, a tag code or a token. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`Thrown ${typeof error}`);
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  const redactedError = new Error(error.name);
  redactedError.stack = [`Error: ${error.name}`, ...frames].join('\n');
  return redactedError;
}

export function createNativeCrashReporter(): CrashReporter {
  // This installs Crashlytics's handler for uncaught errors, which would send their messages.
  const crashlytics = getCrashlytics();
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    const reportUncaughtError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      reportUncaughtError(redactError(error), isFatal),
    );
  }
  return { recordError: (error) => recordError(crashlytics, redactError(error)) };
}
