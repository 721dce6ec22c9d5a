import { create } from 'zustand';

import { DEVICE_STATE_KEY } from './storageKeys';
import type { DeviceOutput, DeviceState } from './TestBridge';

export const useDeviceState = create<DeviceState>(() => ({
  cameraPermission: 'undetermined',
  isMenuHidden: false,
  isOffline: false,
  isRtl: navigator.language.startsWith('ar'),
  ...JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? '{}'),
}));

useDeviceState.subscribe((state) => localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state)));

export const useDeviceOutput = create<DeviceOutput>(() => ({
  printJobs: [],
  sharedItems: [],
  haptics: [],
  sounds: [],
  settingsOpenCount: 0,
}));

type OutputList = Exclude<keyof DeviceOutput, 'settingsOpenCount'>;

export function recordOutput<List extends OutputList>(
  list: List,
  item: DeviceOutput[List][number],
): void {
  useDeviceOutput.setState((output) => ({ [list]: [...output[list], item] }));
}
