import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { useIosAnnouncement } from '../useIosAnnouncement';

afterEach(() => jest.restoreAllMocks());

test('queues the message for VoiceOver', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  renderHook(() => useIosAnnouncement('Enter a name'));

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Enter a name',
    { queue: true },
  );
});

test('announces nothing on Android, which has live regions', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  renderHook(() => useIosAnnouncement('Enter a name'));

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).not.toHaveBeenCalled();
});
