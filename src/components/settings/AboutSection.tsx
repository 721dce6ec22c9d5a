import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getApiUrl } from '../../api/httpClient';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme';
import { AppText, ListRow, RowGroup, Sheet, SummaryCard, BrandMark } from '../ui';

const MARK_SIZE = 56;

export default function AboutSection() {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { authBrowser, crashReporter } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const version = t('settings.version', { version: Constants.expoConfig?.version ?? '' });

  function openPrivacyPolicy() {
    authBrowser
      .openPage(`${getApiUrl()}/privacy?lang=${language}`)
      .catch(crashReporter.recordError);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="shield-lock-outline"
          title={t('settings.about.privacy')}
          onPress={openPrivacyPolicy}
        />
        <ListRow
          icon="information-outline"
          title={t('settings.about.title')}
          subtitle={version}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <Sheet visible={isOpen} title={t('settings.about.title')} onClose={() => setIsOpen(false)}>
        <SummaryCard>
          <View style={styles.brand}>
            <BrandMark size={MARK_SIZE} />
            <AppText variant="heading" color="onBrand">
              {version}
            </AppText>
          </View>
        </SummaryCard>
        <AppText>{t('settings.about.description')}</AppText>
        <AppText variant="small" color="textSecondary">
          {t('settings.about.credits')}
        </AppText>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ brand: { alignItems: 'center', gap: spacing.sm } });
