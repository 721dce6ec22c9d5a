import { sendRequest } from '../api/sendRequest';
import { initializeI18n, type Language } from '../locales';
import { useServices } from '../services/ServicesContext';
import { savePreferences, selectLanguage, usePreferencesStore } from '../stores/preferencesStore';
import { useSessionStore } from '../stores/sessionStore';

const SAVE_LOCALE_TIMEOUT_MS = 2_000;

/** Tells the server which language to write emails in. A failure must not block the switch. */
async function saveAccountLocale(locale: Language): Promise<void> {
  if (useSessionStore.getState().token) {
    await sendRequest('patch', '/me', {
      body: { locale },
      retryCount: 0,
      timeoutMs: SAVE_LOCALE_TIMEOUT_MS,
    }).catch(() => undefined);
  }
}

export function useLanguage() {
  const { layoutDirection } = useServices();
  const language = usePreferencesStore(selectLanguage);

  /** Reloads the app when the direction changes, so nothing may follow it. */
  async function changeLanguage(nextLanguage: Language): Promise<void> {
    if (nextLanguage === language) {
      return;
    }
    await savePreferences({ language: nextLanguage });
    await saveAccountLocale(nextLanguage);
    await initializeI18n(nextLanguage);
    await layoutDirection.setRtl(nextLanguage === 'ar');
  }

  return { language, changeLanguage };
}
