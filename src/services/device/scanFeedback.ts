import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

import type { ScanFeedback, ScanFeedbackKind } from '../ScanFeedback';

const HAPTIC_TYPES: Record<ScanFeedbackKind, NotificationFeedbackType> = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  failure: NotificationFeedbackType.Error,
};

const SOUND_ASSETS: Record<ScanFeedbackKind, number> = {
  success: require('../../../assets/sounds/success.wav'),
  warning: require('../../../assets/sounds/warning.wav'),
  failure: require('../../../assets/sounds/failure.wav'),
};

// The result is also on the screen, so a missing vibration or sound must not interrupt a scan.
function ignoreError(): void {}

export function createScanFeedback(): ScanFeedback {
  const players = new Map<ScanFeedbackKind, AudioPlayer>();

  async function playFromStart(kind: ScanFeedbackKind): Promise<void> {
    if (players.size === 0) {
      await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
    }
    const player = players.get(kind) ?? createAudioPlayer(SOUND_ASSETS[kind]);
    players.set(kind, player);
    await player.seekTo(0);
    player.play();
  }

  return {
    playHaptic: (kind) => void notificationAsync(HAPTIC_TYPES[kind]).catch(ignoreError),
    playSound: (kind) => void playFromStart(kind).catch(ignoreError),
  };
}
