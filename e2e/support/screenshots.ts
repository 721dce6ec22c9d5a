import path from 'node:path';

import type { Page } from '@playwright/test';

import type { SeededRole } from '../../dev/seededUsers';
import type { Language } from '../../src/locales';
import { signInAsSeeded, type Account } from './accounts';
import { test as baseTest } from './fixtures';
import { waitUntilIdle } from './pageActivity';
import type { Phone } from './Phone';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

interface ScreenshotFixtures {
  /** The variant's language. */
  language: Language;
  /** Opens the app as a seeded user, by default the owner. */
  openSeededPhone(role?: SeededRole): Promise<{ page: Page; phone: Phone; account: Account }>;
  /** Waits until `page` is idle, then writes `screenshots/<variant>/<name>.png`. */
  capture(page: Page, name: string, options?: CaptureOptions): Promise<void>;
}

interface CaptureOptions {
  /** For guest pages and documents. The app scrolls inside the viewport. */
  fullPage?: boolean;
  /** Skips the wait, to capture a loading state. */
  isImmediate?: boolean;
}

export const test = baseTest.extend<ScreenshotFixtures>({
  language: ({ locale }, provide) => provide(locale === 'ar' ? 'ar' : 'en'),

  openSeededPhone: ({ openPhone }, provide) =>
    provide(async (role = 'owner') => {
      const account = await signInAsSeeded(role);
      const phone = await openPhone(account);
      return { page: phone.page, phone, account };
    }),

  capture: ({}, provide, { project }) =>
    provide(async (page, name, { fullPage, isImmediate } = {}) => {
      await page.mouse.move(0, 0);
      if (!isImmediate) {
        await waitUntilIdle(page);
      }
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`),
        fullPage,
      });
    }),
});
