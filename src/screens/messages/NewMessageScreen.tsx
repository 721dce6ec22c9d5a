import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEvent } from '../../api/events';
import {
  useMessagePreview,
  useMessageTemplates,
  useWhatsAppStatus,
  type Channel,
} from '../../api/messages';
import QueryScreen from '../../components/app/QueryScreen';
import AudienceField, { type AudienceChoice } from '../../components/messages/AudienceField';
import ChannelControl from '../../components/messages/ChannelControl';
import MessageBubble from '../../components/messages/MessageBubble';
import RecipientSummary from '../../components/messages/RecipientSummary';
import SendMessageButton from '../../components/messages/SendMessageButton';
import SendTestButton from '../../components/messages/SendTestButton';
import { suggestTemplate } from '../../components/messages/suggestTemplate';
import TemplateSelectField from '../../components/messages/TemplateSelectField';
import { useWhatsAppPrompt } from '../../components/messages/useWhatsAppPrompt';
import {
  Banner,
  EmptyState,
  Field,
  Footer,
  ListSkeleton,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RootScreenProps } from '../../navigation/types';

export default function NewMessageScreen({ route, navigation }: RootScreenProps<'NewMessage'>) {
  const { eventId, audience: initialAudience = 'all' } = route.params;
  const { t } = useTranslation();
  const { language } = useFormatters();
  const isOnline = useIsOnline();
  const eventName = useEvent(eventId).data?.name;
  const templatesQuery = useMessageTemplates();
  const whatsAppPrompt = useWhatsAppPrompt();
  const dailyLimit = useWhatsAppStatus().data?.sender?.dailyLimit ?? Infinity;
  const [channel, setChannel] = useState<Channel>('email');
  const [templateId, setTemplateId] = useState<string>();
  const [audience, setAudience] = useState<AudienceChoice>({ audience: initialAudience });

  const templates = templatesQuery.data?.items.filter((item) => item.channel === channel) ?? [];
  const readyTemplates = templates.filter((item) => item.status === 'ready');
  const template =
    readyTemplates.find((item) => item.id === templateId) ??
    suggestTemplate(readyTemplates, language, initialAudience);
  const hasTickets = audience.audience !== 'rsvp_pending' && audience.audience !== 'rsvp_declined';
  const hasAudience = audience.audience !== 'ticket_type' || !!audience.ticketTypeId;
  const selection = template && hasAudience ? { templateId: template.id, ...audience } : null;
  const previewQuery = useMessagePreview(eventId, selection);
  const preview = selection ? previewQuery.data : undefined;
  const sendCount = preview?.sendCount ?? 0;
  const header = <ScreenHeader title={t('messages.compose.title')} subtitle={eventName} />;

  function renderRecipients() {
    if (!selection) return null;
    if (preview) {
      return <RecipientSummary eventId={eventId} selection={selection} preview={preview} />;
    }
    if (!previewQuery.error) return <ListSkeleton count={2} />;
    return (
      <Banner
        message={previewQuery.error.message}
        action={{ label: t('common.actions.retry'), onPress: previewQuery.refetch }}
      />
    );
  }

  function renderFields() {
    if (channel === 'whatsapp' && whatsAppPrompt) return <EmptyState {...whatsAppPrompt} />;
    if (!template) {
      return (
        <EmptyState
          icon="text-box-outline"
          title={t('messages.compose.no_template')}
          message={t(`messages.templates.empty_message.${channel}`)}
          action={{
            label: t('messages.templates.manage'),
            onPress: () => navigation.navigate('MessageTemplateList', { channel }),
          }}
        />
      );
    }
    return (
      <>
        <TemplateSelectField
          channel={channel}
          templates={templates}
          selected={template}
          onChange={setTemplateId}
        />
        <AudienceField eventId={eventId} value={audience} onChange={setAudience} />
        <Field label={t('messages.preview.title')}>
          <MessageBubble
            content={template}
            hasTickets={hasTickets}
            values={preview?.values ?? (eventName ? { eventName } : null)}
          />
        </Field>
        {renderRecipients()}
        {channel === 'whatsapp' && sendCount > dailyLimit && (
          <Banner
            tone="warning"
            message={t('messages.compose.over_limit', { limit: dailyLimit })}
          />
        )}
      </>
    );
  }

  const footer = template && (
    <Footer note={isOnline ? undefined : t('messages.needs_connection')}>
      <SendTestButton eventId={eventId} template={template} disabled={!isOnline} />
      <SendMessageButton
        eventId={eventId}
        selection={selection}
        sendCount={sendCount}
        disabled={!isOnline || previewQuery.isPlaceholderData}
        onQueued={(message) => navigation.replace('MessageLog', { messageId: message.id })}
      />
    </Footer>
  );

  return (
    <QueryScreen query={templatesQuery} header={header} errorTitle={t('messages.templates.error')}>
      {() => (
        <Screen header={header} footer={footer} scroll onRefresh={templatesQuery.refetch}>
          <ChannelControl value={channel} onChange={setChannel} />
          {renderFields()}
        </Screen>
      )}
    </QueryScreen>
  );
}
