import { getCrashlytics, recordError, type Crashlytics } from '@react-native-firebase/crashlytics';

import { createCrashReporter } from '../crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

function throwNativeError(): never {
  throw new Error('No Firebase App has been created');
}

test("records an error's class and stack frames without its message", () => {
  createCrashReporter(true).recordError(new TypeError('noura@example.com is not a guest'));

  const report = jest.mocked(recordError).mock.lastCall?.[1];
  expect(report?.message).toBe('TypeError');
  expect(report?.stack).toContain('crashReporter.test.ts');
  expect(report?.stack).not.toContain('noura@example.com');
});

test('does not take a line of the message for a stack frame', () => {
  createCrashReporter(true).recordError(new Error('No guest:\n  at noura@example.com'));

  expect(jest.mocked(recordError).mock.lastCall?.[1].stack).not.toContain('noura@example.com');
});

test("passes an uncaught error to Crashlytics' handler without its message", () => {
  const crashlyticsHandler = jest.fn();
  jest.mocked(getCrashlytics).mockImplementationOnce(() => {
    ErrorUtils.setGlobalHandler(crashlyticsHandler);
    return {} as Crashlytics;
  });
  createCrashReporter(true);

  ErrorUtils.getGlobalHandler()(new TypeError('noura@example.com is not a guest'), true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('TypeError'), true);
});

test('does not start Crashlytics in a build without Firebase', () => {
  createCrashReporter(false).recordError(new Error('failure'));

  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('drops reports when Crashlytics cannot start', () => {
  jest.mocked(getCrashlytics).mockImplementationOnce(throwNativeError);

  createCrashReporter(true).recordError(new Error('failure'));

  expect(recordError).not.toHaveBeenCalled();
});

test('does not throw when recording fails', () => {
  jest.mocked(recordError).mockImplementationOnce(throwNativeError);

  expect(() => createCrashReporter(true).recordError(new Error('failure'))).not.toThrow();
});
