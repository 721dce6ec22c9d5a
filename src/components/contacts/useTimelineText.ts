import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import type { TimelineItem } from '../../api/contacts';
import { useFormatters } from '../../hooks/useFormatters';
import { useWorkspace } from '../../hooks/useSession';
import { isolateLtr, isolateText, joinDetails } from '../../utils/bidi';

/** Returns the title and subtitle of a timeline row. */
export function useTimelineText({ kind, text, status, amount, authorName }: TimelineItem) {
  const { t } = useTranslation();
  const { currency } = useWorkspace();
  const { formatMoney } = useFormatters();
  const money = amount && formatMoney(Big(amount).abs(), currency);
  const statusLabels: Record<string, Record<string, string>> = {
    quotation: t('contacts.timeline.quotation_status', { returnObjects: true }),
    message: t('contacts.timeline.message_status', { returnObjects: true }),
    expense: t('expenses.status', { returnObjects: true }),
  };
  const statusLabel = statusLabels[kind]?.[status ?? ''];

  switch (kind) {
    case 'note':
      return {
        title: t('contacts.timeline.kind.note', { name: isolateText(authorName ?? '') }),
        subtitle: isolateText(text),
      };
    case 'event':
      return { title: t('contacts.timeline.kind.event'), subtitle: text };
    case 'expense':
      return { title: text, subtitle: joinDetails([money, statusLabel]) };
    case 'message':
      return { title: statusLabel ?? t('contacts.timeline.kind.message'), subtitle: text };
    default:
      return {
        title: statusLabel ?? t(`contacts.timeline.kind.${kind}`),
        subtitle: joinDetails([isolateLtr(text), money, authorName && isolateText(authorName)]),
      };
  }
}
