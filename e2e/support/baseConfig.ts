import { existsSync } from 'node:fs';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { HEADLESS_EXPO_ENVIRONMENT } from '../../scripts/serverEnvironment';
import { API_URL, PREVIEW_URL } from './urls';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const STARTUP_TIMEOUT_MS = 600_000;

/** Without a result, Playwright uses the build from `npx playwright install chromium`. */
function findChromium(): string | undefined {
  const directories: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = directories.flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}

const serverOptions = { reuseExistingServer: !process.env.CI, timeout: STARTUP_TIMEOUT_MS };

/** The settings that the browser tests and the screenshots share. */
export const baseConfig = {
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    // Unlike any workspace's, so that a time shown in the phone's time zone fails a test.
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
        '--no-first-run',
      ],
    },
  },
  webServer: [
    { ...serverOptions, name: 'API', command: 'npm run serve:api', url: `${API_URL}/health` },
    {
      ...serverOptions,
      name: 'Preview',
      command: 'npm run build:preview && npm run serve:preview',
      url: PREVIEW_URL,
      env: HEADLESS_EXPO_ENVIRONMENT,
    },
  ],
} satisfies PlaywrightTestConfig;
