import { useTranslation } from 'react-i18next';

import { useRetryFailedSends, useStopMessage, type Message } from '../../api/messages';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button, Footer, useConfirm, useToast } from '../ui';

type Props = { message: Message };

export default function MessageLogFooter({ message: { id, counts } }: Props) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const stopMessage = useStopMessage(id);
  const retryFailedSends = useRetryFailedSends(id);
  const onError = (error: Error) => showToast(error.message, 'danger');

  async function confirmStop() {
    const isConfirmed = await confirm({
      title: t('messages.log.stop_title'),
      message: t('messages.log.stop_message'),
      confirmLabel: t('messages.log.stop'),
      destructive: true,
    });
    if (isConfirmed) stopMessage.mutate(undefined, { onError });
  }

  function retryFailed() {
    retryFailedSends.mutate(undefined, {
      onSuccess: () => showToast(t('messages.log.retrying')),
      onError,
    });
  }

  return (
    <Footer note={isOnline ? undefined : t('messages.needs_connection')}>
      {counts.queued > 0 && (
        <Button
          label={t('messages.log.stop')}
          variant="secondary"
          busy={stopMessage.isPending}
          disabled={!isOnline}
          onPress={confirmStop}
        />
      )}
      {counts.failed > 0 && (
        <Button
          label={t('messages.log.retry', { total: counts.failed })}
          icon="refresh"
          busy={retryFailedSends.isPending}
          disabled={!isOnline}
          onPress={retryFailed}
        />
      )}
    </Footer>
  );
}
