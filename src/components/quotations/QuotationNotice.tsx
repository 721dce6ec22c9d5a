import { useTranslation } from 'react-i18next';

import type { Quotation } from '../../api/quotations';
import { useFormatters } from '../../hooks/useFormatters';
import { useWorkspace } from '../../hooks/useSession';
import { isolateText } from '../../utils/bidi';
import { Banner } from '../ui';

type Props = { quotation: Quotation };

/** Explains the current status, where the badge does not say enough. */
export default function QuotationNotice({ quotation }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { timezone } = useWorkspace();
  const { acceptedByName, answeredAt, approverName, rejectionReason, declineReason, validUntil } =
    quotation;

  switch (quotation.status) {
    case 'draft':
      return rejectionReason ? (
        <Banner tone="warning" title={t('quotations.notice.returned')} message={rejectionReason} />
      ) : null;
    case 'approved':
      return (
        <Banner
          tone="success"
          message={
            approverName
              ? t('quotations.notice.approved_by', { name: isolateText(approverName) })
              : t('quotations.notice.no_approval_needed')
          }
        />
      );
    case 'accepted':
    case 'converted':
      return acceptedByName && answeredAt ? (
        <Banner
          tone="success"
          message={t('quotations.notice.accepted_online', {
            name: isolateText(acceptedByName),
            date: formatDate(answeredAt, timezone),
          })}
        />
      ) : null;
    case 'rejected':
      return (
        <Banner
          tone="warning"
          title={t('quotations.notice.declined')}
          message={declineReason ?? t('quotations.notice.no_reason')}
        />
      );
    case 'expired':
      return (
        <Banner
          tone="warning"
          message={t('quotations.notice.expired', { date: formatDate(validUntil) })}
        />
      );
    default:
      return null;
  }
}
