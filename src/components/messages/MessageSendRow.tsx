import { useTranslation } from 'react-i18next';

import { useResendToGuest, type Channel, type MessageSend } from '../../api/messages';
import { useFormatters } from '../../hooks/useFormatters';
import type { Tone } from '../../theme';
import { isolateLtr, isolateText } from '../../utils/bidi';
import { Avatar, ListRow, StatusBadge, useConfirm, useToast } from '../ui';

const STATUS_TONES: Record<MessageSend['status'], Tone> = {
  queued: 'neutral',
  sending: 'info',
  sent: 'info',
  delivered: 'success',
  failed: 'danger',
  unknown: 'warning',
  skipped: 'neutral',
};

type Props = { send: MessageSend; channel: Channel };

/** Pressing a failed or unconfirmed row offers to send it again. */
export default function MessageSendRow({ send, channel }: Props) {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  const confirm = useConfirm();
  const showToast = useToast();
  const resendToGuest = useResendToGuest();
  const { guestName, status, reason } = send;
  const address = channel === 'email' ? send.email : send.phone && formatPhone(send.phone);
  const lines = [address && isolateLtr(address), reason];

  async function confirmResend() {
    const isConfirmed = await confirm({
      title: t('messages.log.resend_title', { name: isolateText(guestName) }),
      message: status === 'unknown' ? t('messages.log.resend_warning') : (reason ?? ''),
      confirmLabel: t('messages.log.resend'),
    });
    if (!isConfirmed) return;
    resendToGuest.mutate(send.id, { onError: (error) => showToast(error.message, 'danger') });
  }

  return (
    <ListRow
      leading={<Avatar name={guestName} />}
      title={guestName}
      subtitle={lines.filter(Boolean).join('\n')}
      subtitleLines={0}
      trailing={
        <StatusBadge label={t(`messages.send_status.${status}`)} tone={STATUS_TONES[status]} />
      }
      onPress={status === 'failed' || status === 'unknown' ? confirmResend : undefined}
    />
  );
}
