import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLanguage } from '../../hooks/useLanguage';
import {
  savePreferences,
  usePreferencesStore,
  type ThemePreference,
} from '../../stores/preferencesStore';
import { spacing } from '../../theme';
import { useLanguageOptions } from '../auth/useLanguageOptions';
import { Card, Field, SectionHeader, SegmentedControl } from '../ui';

const THEMES: ThemePreference[] = ['system', 'light', 'dark'];

export default function PreferencesSection() {
  const { t } = useTranslation();
  const { language, changeLanguage } = useLanguage();
  const languageOptions = useLanguageOptions();
  const theme = usePreferencesStore((state) => state.theme);

  return (
    <>
      <SectionHeader title={t('settings.preferences.title')} />
      <Card style={styles.card}>
        <Field label={t('settings.preferences.language')}>
          <SegmentedControl
            label={t('settings.preferences.language')}
            options={languageOptions}
            value={language}
            onChange={changeLanguage}
          />
        </Field>
        <Field label={t('settings.preferences.theme')}>
          <SegmentedControl
            label={t('settings.preferences.theme')}
            options={THEMES.map((value) => ({
              value,
              label: t(`settings.preferences.themes.${value}`),
            }))}
            value={theme}
            onChange={(value) => savePreferences({ theme: value })}
          />
        </Field>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
