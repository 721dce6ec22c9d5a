import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Footer,
  ListRow,
  RowGroup,
  Screen,
  ScreenHeader,
  SectionHeader,
  SummaryCard,
} from '../ui';

const STEPS = [
  { name: 'app', icon: 'apps' },
  { name: 'token', icon: 'key-outline' },
  { name: 'credentials', icon: 'form-textbox' },
  { name: 'webhook', icon: 'check-all' },
] as const;

export default function WhatsAppSetupGuide() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen
      header={<ScreenHeader title={t('messages.whatsapp.title')} />}
      footer={
        <Footer>
          <Button
            label={t('messages.whatsapp.enter_credentials')}
            onPress={() => navigation.navigate('WhatsAppCredentials')}
          />
        </Footer>
      }
      scroll
    >
      <SummaryCard>
        <AppText variant="subtitle" color="onBrand">
          {t('messages.whatsapp.guide_title')}
        </AppText>
        <AppText color="onBrandSecondary">{t('messages.whatsapp.guide_message')}</AppText>
      </SummaryCard>
      <SectionHeader title={t('messages.whatsapp.steps_title')} />
      <RowGroup>
        {STEPS.map(({ name, icon }, index) => (
          <ListRow
            key={name}
            icon={icon}
            title={`${index + 1}. ${t(`messages.whatsapp.steps.${name}.title`)}`}
            subtitle={t(`messages.whatsapp.steps.${name}.message`)}
            subtitleLines={0}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
