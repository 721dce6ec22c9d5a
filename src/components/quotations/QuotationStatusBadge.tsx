import { useTranslation } from 'react-i18next';

import type { QuotationStatus } from '../../api/quotations';
import type { Tone } from '../../theme';
import { StatusBadge } from '../ui';

const STATUS_TONES: Record<QuotationStatus, Tone> = {
  draft: 'neutral',
  pending_approval: 'warning',
  approved: 'info',
  sent: 'info',
  accepted: 'success',
  rejected: 'danger',
  expired: 'warning',
  converted: 'primary',
};

type Props = { status: QuotationStatus };

export default function QuotationStatusBadge({ status }: Props) {
  const { t } = useTranslation();
  return <StatusBadge label={t(`quotations.status.${status}`)} tone={STATUS_TONES[status]} />;
}
