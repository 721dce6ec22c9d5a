import type { PageSize } from '../../src/services/Printer';
import type { PushMessage } from '../../src/services/PushService';
import type { CameraPermission } from '../../src/services/QrScanner';
import type { ScanFeedbackKind } from '../../src/services/ScanFeedback';

/** The simulated phone's settings, which survive a reload. */
export interface DeviceState {
  cameraPermission: CameraPermission;
  isMenuHidden: boolean;
  isOffline: boolean;
  isRtl: boolean;
}

export interface PrintJob {
  html: string;
  pageSize: PageSize;
}

export type SharedItem =
  | { kind: 'text'; text: string }
  /** `printJob` is set for a file from `Printer.createPdf`, whose content is then the HTML. */
  | { kind: 'file'; name: string; mimeType: string; base64: string; printJob?: PrintJob };

/** What the app sent to the fakes since the page loaded, oldest first. */
export interface DeviceOutput {
  printJobs: PrintJob[];
  sharedItems: SharedItem[];
  haptics: ScanFeedbackKind[];
  sounds: ScanFeedbackKind[];
  settingsOpenCount: number;
}

/** The browser tests' access to the fakes. */
export interface TestBridge {
  getOutput(): DeviceOutput;
  setDeviceState(state: Partial<DeviceState>): void;
  /** Delivers one camera frame. Returns false when no camera view is mounted. */
  emitCode(code: string): boolean;
  emitPushMessage(message: PushMessage): void;
}

declare global {
  interface Window {
    testBridge: TestBridge;
  }
}
