import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMessages } from '../../api/messages';
import MessageCard from '../../components/messages/MessageCard';
import { FloatingActionButton, PagedList, Screen, SectionHeader } from '../../components/ui';
import { useCurrentEvent } from '../../hooks/useCurrentEvent';

export default function EventMessagesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const eventId = useCurrentEvent().id;
  const messages = useMessages(eventId, useIsFocused());
  const newMessageAction = {
    label: t('messages.compose.title'),
    onPress: () => navigation.navigate('NewMessage', { eventId }),
  };

  return (
    <Screen
      floatingAction={messages.items.length > 0 && <FloatingActionButton {...newMessageAction} />}
    >
      <PagedList
        {...messages}
        variant="cards"
        header={
          <SectionHeader
            title={t('messages.list.title')}
            action={{
              label: t('messages.templates.title'),
              onPress: () => navigation.navigate('MessageTemplateList', { channel: 'email' }),
            }}
          />
        }
        keyExtractor={(message) => message.id}
        renderItem={(message) => (
          <MessageCard
            message={message}
            onPress={() => navigation.navigate('MessageLog', { messageId: message.id })}
          />
        )}
        errorTitle={t('messages.list.error')}
        empty={{
          icon: 'message-text-outline',
          title: t('messages.list.empty_title'),
          message: t('messages.list.empty_message'),
          action: { ...newMessageAction, icon: 'plus' },
        }}
      />
    </Screen>
  );
}
