import type { Locator, Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import type { PrintJob } from '../../dev/browser/TestBridge';

const CSS_PIXELS_PER_POINT = 96 / 72;

/** Decodes the QR code in a PNG image, or in an element as it is drawn on the screen. */
export async function decodeQrCode(source: Locator | Buffer): Promise<string> {
  const image = PNG.sync.read(Buffer.isBuffer(source) ? source : await source.screenshot());
  const code = jsQR(new Uint8ClampedArray(image.data), image.width, image.height);
  if (!code) {
    throw new Error(`No QR code found in the ${image.width}x${image.height} image.`);
  }
  return code.data;
}

/** Shows a print job in `page` at its paper size. `page.pdf()` then gives the printed pages. */
export async function renderPrintJob(page: Page, { html, pageSize }: PrintJob): Promise<void> {
  await page.setViewportSize({
    width: Math.round(pageSize.width * CSS_PIXELS_PER_POINT),
    height: Math.round(pageSize.height * CSS_PIXELS_PER_POINT),
  });
  await page.emulateMedia({ media: 'print' });
  await page.setContent(html);
  await page.evaluate(() => document.fonts.ready);
}
