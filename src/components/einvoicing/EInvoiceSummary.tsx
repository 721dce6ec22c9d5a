import { useTranslation } from 'react-i18next';

import { useSubmissionPolling, type EInvoice } from '../../api/einvoicing';
import { useFormatters } from '../../hooks/useFormatters';
import { useWorkspace } from '../../hooks/useSession';
import { AppText, StatusBadge } from '../ui';

const STATUS_TONES = {
  not_submitted: 'neutral',
  pending: 'warning',
  reported: 'success',
  cleared: 'success',
  rejected: 'danger',
} as const;

type Props = { invoiceId: string; einvoice: EInvoice };

export default function EInvoiceSummary({ invoiceId, einvoice }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { timezone } = useWorkspace();
  useSubmissionPolling(invoiceId, einvoice);
  const status = einvoice.submissionStatus ?? 'not_submitted';
  const { acceptedAt } = einvoice;

  return (
    <>
      <StatusBadge label={t(`einvoicing.status.${status}`)} tone={STATUS_TONES[status]} />
      <AppText variant="bodyStrong">{t('einvoicing.title')}</AppText>
      <AppText variant="small" color="textSecondary" aria-live="polite">
        {t(`einvoicing.card.descriptions.${einvoice.delayReason ?? status}`, {
          date: acceptedAt ? formatDate(acceptedAt, timezone) : '',
          time: acceptedAt ? formatTime(acceptedAt, timezone) : '',
        })}
      </AppText>
    </>
  );
}
