import { useTranslation } from 'react-i18next';

import { useMessageTemplates, useRefreshWhatsAppTemplates } from '../../api/messages';
import ChannelControl from '../../components/messages/ChannelControl';
import { CHANNEL_ICONS } from '../../components/messages/channels';
import TemplateStatusBadge from '../../components/messages/TemplateStatusBadge';
import { useWhatsAppPrompt } from '../../components/messages/useWhatsAppPrompt';
import {
  Button,
  FloatingActionButton,
  Footer,
  ListRow,
  ListToolbar,
  PagedList,
  Screen,
  ScreenHeader,
  useToast,
} from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';

export default function MessageTemplateListScreen({
  route,
  navigation,
}: RootScreenProps<'MessageTemplateList'>) {
  const { channel } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const { data, error, isPending, refetch } = useMessageTemplates();
  const whatsAppPrompt = useWhatsAppPrompt();
  const refreshWhatsAppTemplates = useRefreshWhatsAppTemplates();
  const isWhatsApp = channel === 'whatsapp';
  const emptyState = {
    icon: 'text-box-outline' as const,
    title: t('messages.templates.empty_title'),
    message: t(`messages.templates.empty_message.${channel}`),
  };

  function refreshFromWhatsApp() {
    refreshWhatsAppTemplates.mutate(undefined, {
      onSuccess: () => showToast(t('messages.templates.refreshed')),
      onError: (refreshError) => showToast(refreshError.message, 'danger'),
    });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('messages.templates.title')} />}
      floatingAction={
        !isWhatsApp && (
          <FloatingActionButton
            label={t('messages.editor.new_title')}
            onPress={() => navigation.navigate('MessageTemplate', {})}
          />
        )
      }
      footer={
        isWhatsApp &&
        !whatsAppPrompt && (
          <Footer note={t('messages.templates.refresh_note')}>
            <Button
              label={t('messages.templates.refresh')}
              icon="refresh"
              variant="secondary"
              busy={refreshWhatsAppTemplates.isPending}
              onPress={refreshFromWhatsApp}
            />
          </Footer>
        )
      }
    >
      <ListToolbar>
        <ChannelControl
          value={channel}
          onChange={(nextChannel) => navigation.setParams({ channel: nextChannel })}
        />
      </ListToolbar>
      <PagedList
        items={data?.items.filter((template) => template.channel === channel) ?? []}
        isLoading={isPending}
        error={data ? null : error}
        errorTitle={t('messages.templates.error')}
        onRefresh={refetch}
        keyExtractor={(template) => template.id}
        renderItem={(template) => (
          <ListRow
            icon={CHANNEL_ICONS[channel]}
            tone={isWhatsApp ? 'success' : 'primary'}
            title={template.name}
            subtitle={t(`messages.language.${template.language}`)}
            trailing={isWhatsApp && <TemplateStatusBadge template={template} />}
            onPress={() => navigation.navigate('MessageTemplate', { templateId: template.id })}
          />
        )}
        empty={(isWhatsApp && whatsAppPrompt) || emptyState}
      />
    </Screen>
  );
}
