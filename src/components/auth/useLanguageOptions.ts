import { useTranslation } from 'react-i18next';

import type { Language } from '../../locales';

const LANGUAGES: Language[] = ['en', 'ar'];

/** Each language is named in itself, so that it can be found from the other one. */
export function useLanguageOptions() {
  const { t } = useTranslation();
  return LANGUAGES.map((value) => ({ value, label: t(`auth.languages.${value}`) }));
}
