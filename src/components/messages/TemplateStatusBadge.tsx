import { useTranslation } from 'react-i18next';

import type { MessageTemplate } from '../../api/messages';
import type { Tone } from '../../theme';
import { StatusBadge } from '../ui';

const STATUS_TONES: Record<MessageTemplate['status'], Tone> = {
  ready: 'success',
  needs_mapping: 'warning',
  pending: 'info',
  paused: 'warning',
  rejected: 'danger',
  unsupported: 'neutral',
  unavailable: 'neutral',
};

type Props = { template: MessageTemplate };

/** Only WhatsApp templates have an approval to show. */
export default function TemplateStatusBadge({ template: { channel, status } }: Props) {
  const { t } = useTranslation();

  if (channel === 'email') return null;
  return (
    <StatusBadge label={t(`messages.template_status.${status}`)} tone={STATUS_TONES[status]} />
  );
}
