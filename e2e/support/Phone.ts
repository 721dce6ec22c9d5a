import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';

import type { DeviceOutput, DeviceState, PrintJob, SharedItem } from '../../dev/browser/TestBridge';
import type { PushMessage } from '../../src/services/PushService';

// The scanner counts the same code again only after it has been out of view for 2 s.
const OUT_OF_VIEW_DURATION_MS = 2_200;

export type SharedFile = Extract<SharedItem, { kind: 'file' }> & { content: Buffer };

/** The app in its own browser context, with the controls of the simulated phone around it. */
export class Phone {
  private lastScannedCode?: string;

  constructor(readonly page: Page) {}

  /** A cold start. Stored data and airplane mode stay as they are. */
  async restartApp(): Promise<void> {
    await this.page.reload();
  }

  /** Airplane mode: the network service reports offline, and every API request fails. */
  setOffline(isOffline: boolean): Promise<void> {
    return this.setDeviceState({ isOffline });
  }

  setCameraPermission(cameraPermission: DeviceState['cameraPermission']): Promise<void> {
    return this.setDeviceState({ cameraPermission });
  }

  /** Presents `code` to the camera as a new scan, even when it repeats the previous one. */
  async scanCode(code: string): Promise<void> {
    if (code === this.lastScannedCode) {
      await this.page.waitForTimeout(OUT_OF_VIEW_DURATION_MS);
    }
    await this.emitCameraFrame(code);
  }

  /** Delivers one frame that shows `code`, as soon as a camera view is mounted. */
  async emitCameraFrame(code: string): Promise<void> {
    await this.page.waitForFunction((frameCode) => window.testBridge.emitCode(frameCode), code);
    this.lastScannedCode = code;
  }

  emitPushMessage(message: PushMessage): Promise<void> {
    return this.page.evaluate((push) => window.testBridge.emitPushMessage(push), message);
  }

  /** Taps `field` and confirms `value` in its picker: `2027-03-01` for a date, `18:30` for a time. */
  async pickDateTime(field: Locator, value: string): Promise<void> {
    await field.click();
    await this.page.getByTestId('date-time-input').fill(value);
    await this.page.getByTestId('date-time-confirm').click();
  }

  /** Taps `button` and answers the document or image picker that it opens. */
  async pickFile(button: Locator, file: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), button.click()]);
    await chooser.setFiles(file);
  }

  getOutput(): Promise<DeviceOutput> {
    return this.page.evaluate(() => window.testBridge.getOutput());
  }

  /** `index` counts the print jobs since the app started. */
  waitForPrintJob(index = 0): Promise<PrintJob> {
    return this.waitForOutput('a print job', (output) => output.printJobs[index]);
  }

  async waitForSharedFile(index = 0): Promise<SharedFile> {
    const file = await this.waitForOutput(
      'a shared file',
      (output) => output.sharedItems.filter((item) => item.kind === 'file')[index],
    );
    return { ...file, content: Buffer.from(file.base64, 'base64') };
  }

  waitForSharedText(index = 0): Promise<string> {
    return this.waitForOutput(
      'shared text',
      (output) => output.sharedItems.filter((item) => item.kind === 'text')[index]?.text,
    );
  }

  private setDeviceState(state: Partial<DeviceState>): Promise<void> {
    return this.page.evaluate((changes) => window.testBridge.setDeviceState(changes), state);
  }

  private async waitForOutput<Item>(
    description: string,
    selectItem: (output: DeviceOutput) => Item | undefined,
  ): Promise<Item> {
    const readItem = async () => selectItem(await this.getOutput());
    await expect.poll(readItem, { message: `Expected ${description}` }).toBeDefined();
    return (await readItem()) as Item;
  }
}
