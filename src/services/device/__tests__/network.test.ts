import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNetwork } from '../network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

function emitState(isConnected: boolean, isInternetReachable: boolean | null): void {
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  listener?.({ isConnected, isInternetReachable } as NetInfoState);
}

test('checks reachability against the API', () => {
  createNetwork('https://api.example.com');

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://api.example.com/health',
      useNativeReachability: false,
    }),
  );
});

test.each([
  { isConnected: false, isReachable: false, expected: false },
  { isConnected: true, isReachable: false, expected: false },
  { isConnected: true, isReachable: null, expected: true },
  { isConnected: true, isReachable: true, expected: true },
])(
  'online is $expected when connected is $isConnected and reachable is $isReachable',
  ({ isConnected, isReachable, expected }) => {
    const network = createNetwork('https://api.example.com');

    emitState(isConnected, isReachable);

    expect(network.isOnline()).toBe(expected);
  },
);

test('notifies a listener once per change', () => {
  const listener = jest.fn();
  createNetwork('https://api.example.com').subscribe(listener);

  emitState(false, false);
  emitState(true, null);
  emitState(true, true);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('checks again when the app returns to the foreground', () => {
  createNetwork('https://api.example.com');

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
