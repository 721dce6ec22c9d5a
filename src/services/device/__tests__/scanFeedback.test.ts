import { waitFor } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { notificationAsync } from 'expo-haptics';

import { createScanFeedback } from '../scanFeedback';

const mockPlayer = { seekTo: jest.fn(), play: jest.fn() };

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => mockPlayer),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

test.each([
  ['success', 'success'],
  ['warning', 'warning'],
  ['failure', 'error'],
] as const)('%s vibrates with the %s pattern', (kind, expectedType) => {
  createScanFeedback().playHaptic(kind);

  expect(notificationAsync).toHaveBeenCalledWith(expectedType);
});

test('rewinds and reuses the player of a repeated sound', async () => {
  const feedback = createScanFeedback();

  feedback.playSound('success');
  feedback.playSound('success');

  await waitFor(() => expect(mockPlayer.play).toHaveBeenCalledTimes(2));
  expect(mockPlayer.seekTo.mock.calls).toEqual([[0], [0]]);
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
});
