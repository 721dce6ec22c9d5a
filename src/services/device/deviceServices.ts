import type { Services } from '../Services';
import { createAuthBrowser } from './authBrowser';
import DateTimePicker from './DateTimePicker';
import { documentPicker } from './documentPicker';
import { fileStorage } from './fileStorage';
import { imagePicker } from './imagePicker';
import { layoutDirection } from './layoutDirection';
import { createNetwork } from './network';
import { printer } from './printer';
import { qrScanner } from './qrScanner';
import { createScanFeedback } from './scanFeedback';
import { secureStorage } from './secureStorage';
import { shareService } from './shareService';
import { deleteTemporaryFiles } from './temporaryFiles';

/** Starts every service except the crash reporter, which needs a native build with Firebase. */
export function startDeviceServices(apiUrl: string): Omit<Services, 'crashReporter'> {
  deleteTemporaryFiles();
  return {
    authBrowser: createAuthBrowser(),
    DateTimePicker,
    documentPicker,
    fileStorage,
    imagePicker,
    layoutDirection,
    network: createNetwork(apiUrl),
    printer,
    qrScanner,
    scanFeedback: createScanFeedback(),
    secureStorage,
    shareService,
  };
}
