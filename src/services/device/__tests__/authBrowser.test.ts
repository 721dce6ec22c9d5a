import * as Linking from 'expo-linking';
import { openAuthSessionAsync, openBrowserAsync, WebBrowserResultType } from 'expo-web-browser';
import { Platform } from 'react-native';

import { createAuthBrowser } from '../authBrowser';

jest.mock('expo-linking', () => ({
  createURL: (path: string) => `com.tarhab.app://${path}`,
  getLinkingURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
  openBrowserAsync: jest.fn(),
}));
jest.useFakeTimers();

const START_URL = 'https://api.example.com/auth/sso/start';
const RETURN_URL = 'com.tarhab.app://sso?code=abc';

afterEach(() => jest.restoreAllMocks());

test('resolves to the URL that ends the session', async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'success', url: RETURN_URL });

  expect(await createAuthBrowser().openAuthSession(START_URL)).toBe(RETURN_URL);
  expect(openAuthSessionAsync).toHaveBeenCalledWith(START_URL, 'com.tarhab.app://sso');
});

test('resolves to null when the user cancels', async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.CANCEL });

  const result = createAuthBrowser().openAuthSession(START_URL);
  await jest.runAllTimersAsync();

  expect(await result).toBeNull();
});

test('accepts a link that Android delivers just after reporting a dismissal', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.DISMISS });

  const result = createAuthBrowser().openAuthSession(START_URL);
  await jest.advanceTimersByTimeAsync(100);
  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: RETURN_URL });
  await jest.runAllTimersAsync();

  expect(await result).toBe(RETURN_URL);
});

test('returns the return URL that relaunched the app on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(Linking.getLinkingURL).mockReturnValue(RETURN_URL);

  expect(createAuthBrowser().getLaunchUrl()).toBe(RETURN_URL);
});

test('ignores a launch URL that is not a return URL', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(Linking.getLinkingURL).mockReturnValue('com.tarhab.app://events');

  expect(createAuthBrowser().getLaunchUrl()).toBeNull();
});

test('opens a page in the in-app browser', async () => {
  await createAuthBrowser().openPage('https://example.com/privacy');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/privacy');
});
