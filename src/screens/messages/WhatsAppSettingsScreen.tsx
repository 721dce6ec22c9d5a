import { useTranslation } from 'react-i18next';

import { useWhatsAppSettings } from '../../api/messages';
import QueryScreen from '../../components/app/QueryScreen';
import WhatsAppConnection from '../../components/messages/WhatsAppConnection';
import WhatsAppSetupGuide from '../../components/messages/WhatsAppSetupGuide';
import { Screen, ScreenHeader } from '../../components/ui';

export default function WhatsAppSettingsScreen() {
  const { t } = useTranslation();
  const settingsQuery = useWhatsAppSettings();
  const header = <ScreenHeader title={t('messages.whatsapp.title')} />;

  return (
    <QueryScreen query={settingsQuery} header={header}>
      {({ account }) =>
        account ? (
          <Screen header={header} scroll onRefresh={settingsQuery.refetch}>
            <WhatsAppConnection account={account} />
          </Screen>
        ) : (
          <WhatsAppSetupGuide />
        )
      }
    </QueryScreen>
  );
}
