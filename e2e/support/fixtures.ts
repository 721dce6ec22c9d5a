import { test as baseTest, expect, type BrowserContext } from '@playwright/test';
import type { TFunction } from 'i18next';

import { DEVICE_STATE_KEY, SECURE_STORAGE_PREFIX } from '../../dev/browser/storageKeys';
import type { DeviceState } from '../../dev/browser/TestBridge';
import { initializeI18n, i18n, type Language } from '../../src/locales';
import { SESSION_TOKEN_KEY } from '../../src/stores/sessionStore';
import { createOwner, type Account } from './accounts';
import { trackRequests } from './pageActivity';
import { Phone } from './Phone';
import { PREVIEW_URL } from './urls';

interface PhoneOptions extends Partial<DeviceState> {
  /** The phone's system language. */
  language?: Language;
}

interface Fixtures {
  /** A new user who owns a new, empty Saudi workspace. */
  owner: Account;
  /** Opens the app on a new phone: signed in as `account`, or as a fresh install without one. */
  openPhone(account?: Account, options?: PhoneOptions): Promise<Phone>;
  /** Translates into the language of the `locale` option, which is English by default. */
  t: TFunction;
  /** Fails the test when a page of the context throws an uncaught error. */
  watchPageErrors(context: BrowserContext): void;
}

function createStorageState(account: Account | undefined, deviceState: Partial<DeviceState>) {
  const localStorage = [{ name: DEVICE_STATE_KEY, value: JSON.stringify(deviceState) }];
  if (account) {
    localStorage.push({ name: SECURE_STORAGE_PREFIX + SESSION_TOKEN_KEY, value: account.token });
  }
  return { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] };
}

export const test = baseTest.extend<Fixtures>({
  owner: async ({}, provide) => provide(await createOwner()),

  t: async ({ locale }, provide) => {
    await initializeI18n(locale === 'ar' ? 'ar' : 'en');
    await provide(i18n.t);
  },

  watchPageErrors: async ({}, provide) => {
    const errorStacks: string[] = [];
    await provide((context) => {
      context.on('weberror', (event) =>
        errorStacks.push(event.error().stack ?? event.error().message),
      );
    });
    expect(errorStacks, 'Uncaught page errors').toEqual([]);
  },

  context: async ({ context, watchPageErrors }, provide) => {
    watchPageErrors(context);
    trackRequests(context);
    await provide(context);
  },

  openPhone: async ({ browser, locale, watchPageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (account, { language, ...deviceState } = {}) => {
      const context = await browser.newContext({
        locale: language ?? locale,
        permissions: ['clipboard-read', 'clipboard-write'],
        storageState: createStorageState(account, { isMenuHidden: true, ...deviceState }),
      });
      contexts.push(context);
      watchPageErrors(context);
      trackRequests(context);
      const page = await context.newPage();
      await page.goto('/');
      return new Phone(page);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
