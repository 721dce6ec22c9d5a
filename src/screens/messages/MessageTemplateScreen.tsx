import { useTranslation } from 'react-i18next';

import { useMessageTemplates } from '../../api/messages';
import QueryScreen from '../../components/app/QueryScreen';
import EmailTemplateForm from '../../components/messages/EmailTemplateForm';
import WhatsAppTemplateForm from '../../components/messages/WhatsAppTemplateForm';
import { EmptyState, Screen, ScreenHeader } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';

export default function MessageTemplateScreen({ route }: RootScreenProps<'MessageTemplate'>) {
  const { templateId } = route.params;
  const { t } = useTranslation();
  const templatesQuery = useMessageTemplates();
  const template = templatesQuery.data?.items.find((item) => item.id === templateId);

  function renderForm() {
    if (template?.whatsapp) {
      return <WhatsAppTemplateForm template={template} whatsapp={template.whatsapp} />;
    }
    if (template || !templateId) return <EmailTemplateForm template={template} />;
    return (
      <Screen header={<ScreenHeader />} scroll>
        <EmptyState icon="text-box-remove-outline" title={t('messages.editor.deleted')} />
      </Screen>
    );
  }

  return (
    <QueryScreen
      query={templatesQuery}
      header={<ScreenHeader />}
      errorTitle={t('messages.templates.error')}
    >
      {renderForm}
    </QueryScreen>
  );
}
