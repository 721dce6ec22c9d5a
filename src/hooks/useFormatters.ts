import { useTranslation } from 'react-i18next';

import { i18n, type Language } from '../locales';
import { createDateFormatters } from '../utils/dateFormatters';
import { createMoneyFormatters } from '../utils/money';
import { formatNumber, formatPercent } from '../utils/numbers';
import { formatPhone } from '../utils/phones';

function createFormatters(language: Language) {
  const t = i18n.getFixedT(language);
  return {
    language,
    formatNumber,
    formatPercent,
    formatPhone,
    ...createMoneyFormatters(t),
    ...createDateFormatters(language, t),
  };
}

type Formatters = ReturnType<typeof createFormatters>;

const formattersByLanguage: Partial<Record<Language, Formatters>> = {};

/** Returns the current language and its number, money, phone and date formatters. */
export function useFormatters(): Formatters {
  const language = useTranslation().i18n.language === 'ar' ? 'ar' : 'en';
  return getFormatters(language);
}

function getFormatters(language: Language): Formatters {
  return (formattersByLanguage[language] ??= createFormatters(language));
}
