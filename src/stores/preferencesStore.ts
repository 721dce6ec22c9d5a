import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '../locales';
import type { ColorScheme } from '../theme';

export type ThemePreference = ColorScheme | 'system';

/** Settings of this phone. They belong to no user, so signing out keeps them. */
interface Preferences {
  /** Null until the user chooses one. */
  language: Language | null;
  theme: ThemePreference;
  /** Identifies this phone on scans, such as "North door". */
  deviceName: string | null;
  /** A key of `BADGE_SIZES`: the stock in this phone's printer. Null is the default size. */
  badgeSize: string | null;
}

export const usePreferencesStore = create<Preferences>()(
  persist(
    (): Preferences => ({ language: null, theme: 'system', deviceName: null, badgeSize: null }),
    {
      name: 'preferences',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);

/** Applies `changes` at once, and resolves when they are in storage. */
export async function savePreferences(changes: Partial<Preferences>): Promise<void> {
  await usePreferencesStore.setState(changes);
}

/** The saved language, else the phone's when it is Arabic, else English. */
export function selectLanguage({ language }: Preferences): Language {
  return language ?? (getLocales()[0]?.languageCode === 'ar' ? 'ar' : 'en');
}
