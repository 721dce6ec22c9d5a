import type { ComponentType } from 'react';

import type { AuthBrowser } from './AuthBrowser';
import type { CrashReporter } from './CrashReporter';
import type { DateTimePickerProps } from './DateTimePickerProps';
import type { DocumentPicker } from './DocumentPicker';
import type { FileStorage } from './FileStorage';
import type { ImagePicker } from './ImagePicker';
import type { LayoutDirection } from './LayoutDirection';
import type { Network } from './Network';
import type { Printer } from './Printer';
import type { PushService } from './PushService';
import type { QrScanner } from './QrScanner';
import type { ScanFeedback } from './ScanFeedback';
import type { SecureStorage } from './SecureStorage';
import type { ShareService } from './ShareService';

/** Every device capability that the app uses. The entry point supplies the implementations. */
export interface Services {
  authBrowser: AuthBrowser;
  crashReporter: CrashReporter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  documentPicker: DocumentPicker;
  fileStorage: FileStorage;
  imagePicker: ImagePicker;
  layoutDirection: LayoutDirection;
  network: Network;
  printer: Printer;
  pushService?: PushService;
  qrScanner: QrScanner;
  scanFeedback: ScanFeedback;
  secureStorage: SecureStorage;
  shareService: ShareService;
}
