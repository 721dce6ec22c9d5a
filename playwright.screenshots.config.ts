import { defineConfig, type Project } from '@playwright/test';

import { baseConfig } from './e2e/support/baseConfig';

const VARIANTS: Record<string, Project['use']> = {
  en: {},
  ar: { locale: 'ar' },
  dark: { colorScheme: 'dark' },
  'ar-dark': { locale: 'ar', colorScheme: 'dark' },
  '320': { viewport: { width: 320, height: 568 } },
  'ar-320': { locale: 'ar', viewport: { width: 320, height: 568 } },
  '430': { viewport: { width: 430, height: 932 } },
  tablet: { viewport: { width: 820, height: 1180 } },
};

function createProject(name: string): Project {
  if (!(name in VARIANTS)) {
    throw new Error(`VARIANTS accepts ${Object.keys(VARIANTS).join(', ')}, got "${name}".`);
  }
  return { name, use: { deviceScaleFactor: 2, ...VARIANTS[name] } };
}

export default defineConfig(baseConfig, {
  testDir: 'e2e/screenshots',
  testMatch: '*.ts',
  projects: (process.env.VARIANTS ?? 'en,ar,dark').split(',').map(createProject),
});
