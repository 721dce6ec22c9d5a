import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { layoutDirection } from '../layoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

beforeEach(() => AsyncStorage.clear());

test('forces the new direction and reloads', async () => {
  await layoutDirection.setRtl(true);

  expect(forceRtl).toHaveBeenCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test("left to right overrides the phone's own direction", async () => {
  await layoutDirection.setRtl(false);

  expect(allowRtl).toHaveBeenCalledWith(false);
});

test('does not reload when the direction already matches', async () => {
  await layoutDirection.setRtl(false);

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('does not reload again when a reload failed to apply the direction', async () => {
  await layoutDirection.setRtl(true);
  await layoutDirection.setRtl(true);

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
