// This import comes first: it sets the layout direction.
import { DirectionView, fakeLayoutDirection, reloadPage } from './fakeLayoutDirection';

import { maybeCompleteAuthSession } from 'expo-web-browser';

import { createAuthBrowser } from '../../src/services/device/authBrowser';
import type { DevEnvironment } from '../DevEnvironment';
import { emitPushMessage } from '../fakePushService';
import { useDeviceOutput, useDeviceState } from './deviceStores';
import FakeDateTimePicker from './FakeDateTimePicker';
import FakeDeviceControls from './FakeDeviceControls';
import { fakeFileStorage } from './fakeFileStorage';
import { createFakeNetwork } from './fakeNetwork';
import { fakePrinter, fakeScanFeedback, fakeShareService } from './fakeOutputServices';
import { fakeDocumentPicker, fakeImagePicker } from './fakePickers';
import { emitCode, fakeQrScanner } from './fakeQrScanner';
import { fakeSecureStorage } from './fakeSecureStorage';

// In the single sign-on popup, this hands the return URL to the page that opened it.
maybeCompleteAuthSession();

window.testBridge = {
  emitCode,
  emitPushMessage,
  getOutput: useDeviceOutput.getState,
  setDeviceState: useDeviceState.setState,
};

export const environment: DevEnvironment = {
  services: {
    authBrowser: createAuthBrowser(),
    DateTimePicker: FakeDateTimePicker,
    documentPicker: fakeDocumentPicker,
    fileStorage: fakeFileStorage,
    imagePicker: fakeImagePicker,
    layoutDirection: fakeLayoutDirection,
    network: createFakeNetwork(),
    printer: fakePrinter,
    qrScanner: fakeQrScanner,
    scanFeedback: fakeScanFeedback,
    secureStorage: fakeSecureStorage,
    shareService: fakeShareService,
  },
  DirectionView,
  FakeDeviceControls,
  isMenuHidden: useDeviceState.getState().isMenuHidden,
  reloadApp: reloadPage,
};
