import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMessage } from '../../api/messages';
import QueryScreen from '../../components/app/QueryScreen';
import MessageLog from '../../components/messages/MessageLog';
import { ScreenHeader } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';

export default function MessageLogScreen({ route }: RootScreenProps<'MessageLog'>) {
  const { t } = useTranslation();
  const messageQuery = useMessage(route.params.messageId, useIsFocused());

  return (
    <QueryScreen
      query={messageQuery}
      header={<ScreenHeader />}
      errorTitle={t('messages.log.error')}
    >
      {(message) => <MessageLog message={message} />}
    </QueryScreen>
  );
}
