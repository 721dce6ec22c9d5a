import type * as Crashlytics from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '../CrashReporter';

const SILENT_REPORTER: CrashReporter = { recordError() {} };

/** Keeps the error's class and stack frames. Its message may quote a guest's name or an email. */
function removeMessage(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`Non-Error value of type ${typeof error}`);
  }
  const report = new Error(error.name);
  const frames = error.stack?.split('\n').filter((line) => /^\s+at /.test(line)) ?? [];
  report.stack = [error.name, ...frames].join('\n');
  return report;
}

/** `isConfigured` is whether this build contains Firebase's native modules and its config file. */
export function createCrashReporter(isConfigured: boolean): CrashReporter {
  if (!isConfigured) {
    return SILENT_REPORTER;
  }
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would throw in a build without the native module
    const firebase: typeof Crashlytics = require('@react-native-firebase/crashlytics');
    // The first call also installs the handlers for uncaught errors and unhandled rejections.
    const crashlytics = firebase.getCrashlytics();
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
