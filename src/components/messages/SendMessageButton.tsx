import { useTranslation } from 'react-i18next';

import { useSendMessage, type Message, type MessageSelection } from '../../api/messages';
import { useWorkspace } from '../../hooks/useSession';
import { isolateText } from '../../utils/bidi';
import { Button, useConfirm, useToast } from '../ui';

type Props = {
  eventId: string;
  selection: MessageSelection | null;
  sendCount: number;
  disabled: boolean;
  onQueued: (message: Message) => void;
};

export default function SendMessageButton({
  eventId,
  selection,
  sendCount,
  disabled,
  onQueued,
}: Props) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const workspace = useWorkspace();
  const sendMessage = useSendMessage(eventId);

  async function confirmAndSend() {
    const isConfirmed = await confirm({
      title: t('messages.consent.title', { count: sendCount }),
      message: t('messages.consent.message', { workspace: isolateText(workspace.name) }),
      confirmLabel: t('messages.consent.confirm'),
    });
    if (!isConfirmed || !selection) return;
    sendMessage.mutate(
      { ...selection, consentConfirmed: true },
      { onSuccess: onQueued, onError: (error) => showToast(error.message, 'danger') },
    );
  }

  return (
    <Button
      label={
        sendCount > 0
          ? t('messages.compose.send_to', { count: sendCount })
          : t('messages.compose.send')
      }
      busy={sendMessage.isPending}
      disabled={disabled || sendCount === 0}
      onPress={confirmAndSend}
    />
  );
}
