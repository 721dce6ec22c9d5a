import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Payment } from '../../api/invoices';
import { useFormatters } from '../../hooks/useFormatters';
import { useWorkspace } from '../../hooks/useSession';
import type { Tone } from '../../theme';
import { joinDetails } from '../../utils/bidi';
import { useWorkspaceMoney } from '../documents/useWorkspaceMoney';
import { ListRow, type IconName } from '../ui';

const KIND_TILES: Record<Payment['kind'], { icon: IconName; tone: Tone }> = {
  payment: { icon: 'cash-check', tone: 'success' },
  refund: { icon: 'cash-refund', tone: 'warning' },
  reversal: { icon: 'undo-variant', tone: 'neutral' },
};

type Props = {
  payment: Payment;
  /** Defaults to the payment's kind. */
  title?: string;
  /** Ends the subtitle. */
  detail: string | null;
  control?: ReactNode;
  onPress?: () => void;
};

export default function PaymentRow({ payment, title, detail, ...rowProps }: Props) {
  const { t } = useTranslation();
  const { timezone } = useWorkspace();
  const { formatShortDate } = useFormatters();
  const { formatAmount } = useWorkspaceMoney();
  const description =
    payment.kind === 'payment'
      ? t(`invoices.method.${payment.method}`)
      : t(`invoices.payment_kind.${payment.kind}`);

  return (
    <ListRow
      {...KIND_TILES[payment.kind]}
      {...rowProps}
      title={title ?? description}
      subtitle={joinDetails([
        formatShortDate(payment.paidAt, timezone),
        title && description,
        detail,
      ])}
      value={formatAmount(payment.amount)}
    />
  );
}
