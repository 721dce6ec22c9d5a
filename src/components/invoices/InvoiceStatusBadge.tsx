import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import type { InvoiceSummary } from '../../api/invoices';
import type { Tone } from '../../theme';
import { StatusBadge } from '../ui';

const STATE_TONES = {
  issued: 'info',
  partially_paid: 'warning',
  paid: 'success',
  void: 'neutral',
  overdue: 'danger',
  refund_due: 'warning',
  credit_note: 'neutral',
} satisfies Record<string, Tone>;

type Props = { invoice: InvoiceSummary };

function getDisplayedState(invoice: InvoiceSummary): keyof typeof STATE_TONES {
  if (invoice.kind === 'credit_note') return 'credit_note';
  if (Big(invoice.refundDue).gt(0)) return 'refund_due';
  return invoice.isOverdue ? 'overdue' : invoice.status;
}

export default function InvoiceStatusBadge({ invoice }: Props) {
  const { t } = useTranslation();
  const state = getDisplayedState(invoice);
  return <StatusBadge label={t(`invoices.status.${state}`)} tone={STATE_TONES[state]} />;
}
