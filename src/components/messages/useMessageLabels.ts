import { useTranslation } from 'react-i18next';

import type { Message } from '../../api/messages';
import { useFormatters } from '../../hooks/useFormatters';
import type { Tone } from '../../theme';
import { joinDetails } from '../../utils/bidi';

const STATE_TONES = {
  sending: 'info',
  stopped: 'neutral',
  failed: 'danger',
  partly_sent: 'warning',
  sent: 'success',
} satisfies Record<string, Tone>;
const OUTCOMES = ['sent', 'queued', 'failed', 'unknown', 'skipped'] as const;

/** What the card and the log both say about a message. */
export function useMessageLabels(message: Message) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { counts } = message;
  const state = getState(message);

  return {
    details: joinDetails([
      message.ticketTypeName ?? t(`messages.audience.${message.audience}`),
      formatDateTime(message.createdAt),
    ]),
    badge: { label: t(`messages.state.${state}`), tone: STATE_TONES[state] },
    progress: {
      label: t('messages.log.progress'),
      value: counts.sent,
      max: counts.total - counts.skipped,
    },
    outcomes: joinDetails(
      OUTCOMES.map(
        (outcome) =>
          counts[outcome] > 0 && t(`messages.outcome.${outcome}`, { total: counts[outcome] }),
      ),
    ),
  };
}

function getState({ counts, stoppedAt }: Message): keyof typeof STATE_TONES {
  if (counts.queued > 0) return 'sending';
  if (stoppedAt) return 'stopped';
  if (counts.failed + counts.unknown === 0) return 'sent';
  return counts.sent + counts.unknown > 0 ? 'partly_sent' : 'failed';
}
