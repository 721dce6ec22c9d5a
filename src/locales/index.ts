// Hermes has no Intl.PluralRules; without the polyfill i18next selects the wrong Arabic forms.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { formatNumber } from '../utils/numbers';
import ar from './ar';
import en from './en';

export type Language = 'ar' | 'en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance().use(initReactI18next);

/** Initializes i18next on the first call, and changes the language on later calls. */
export async function initializeI18n(language: Language): Promise<void> {
  if (i18n.isInitialized) {
    await i18n.changeLanguage(language);
    return;
  }
  const initialization = i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { ar: { translation: ar }, en: { translation: en } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  // The built-in `{{count, number}}` format uses Intl, whose digits differ between phones.
  i18n.services.formatter?.add('number', (value: number) => formatNumber(value));
  await initialization;
}
