import type * as Crashlytics from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '../CrashReporter';

const SILENT_REPORTER: CrashReporter = { recordError() {} };

/** Keeps the error's class and stack frames. Its message may quote a guest's name or an email. */
function removeMessage(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`Non-Error value of type ${typeof error}`);
  }
  const report = new Error(error.name);
  const stackLines = error.stack?.replace(error.message, '').split('\n') ?? [];
  const frames = stackLines.filter((line) => /^\s+at /.test(line));
  report.stack = [error.name, ...frames].join('\n');
  return report;
}

/** Crashlytics' handler, and the native crash that follows it, would both report the message. */
function removeMessagesFromUncaughtErrors(): void {
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleError(removeMessage(error), isFatal));
}

/** `isConfigured` is whether this build contains Firebase's native modules and its config file. */
export function createCrashReporter(isConfigured: boolean): CrashReporter {
  if (!isConfigured) {
    return SILENT_REPORTER;
  }
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would throw in a build without the native module
    const firebase: typeof Crashlytics = require('@react-native-firebase/crashlytics');
    // The first call also installs Crashlytics' handler for uncaught errors.
    const crashlytics = firebase.getCrashlytics();
    removeMessagesFromUncaughtErrors();
    return {
      recordError(error) {
        try {
          firebase.recordError(crashlytics, removeMessage(error));
        } catch {
          // A failed report must not cause a second error.
        }
      },
    };
  } catch {
    return SILENT_REPORTER;
  }
}
