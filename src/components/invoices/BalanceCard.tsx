import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import type { Invoice } from '../../api/invoices';
import { useWorkspaceMoney } from '../documents/useWorkspaceMoney';
import { AppText, ProgressBar, Row, SummaryCard } from '../ui';

type Props = { invoice: Invoice };

export default function BalanceCard({ invoice }: Props) {
  const { t } = useTranslation();
  const { formatAmount, formatMoney } = useWorkspaceMoney();

  if (invoice.kind === 'credit_note') {
    return (
      <SummaryCard label={t('invoices.balance.credited')} value={formatMoney(invoice.total)}>
        <AppText variant="small" color="onBrandSecondary">
          {invoice.creditReason}
        </AppText>
      </SummaryCard>
    );
  }

  const isRefundDue = Big(invoice.refundDue).gt(0);
  const paidText = t('invoices.balance.paid', { amount: formatAmount(invoice.amountPaid) });
  const totalKey = Big(invoice.amountCredited).gt(0) ? 'total_after_credit' : 'total';

  return (
    <SummaryCard
      label={isRefundDue ? t('invoices.status.refund_due') : t('invoices.balance.due')}
      value={formatMoney(isRefundDue ? invoice.refundDue : invoice.balance)}
    >
      <ProgressBar
        onBrand
        label={paidText}
        value={Number(invoice.amountPaid)}
        max={Number(invoice.payableTotal)}
      />
      <Row spread wrap>
        <AppText variant="small" color="onBrandSecondary">
          {paidText}
        </AppText>
        <AppText variant="small" color="onBrandSecondary">
          {t(`invoices.balance.${totalKey}`, { amount: formatAmount(invoice.payableTotal) })}
        </AppText>
      </Row>
    </SummaryCard>
  );
}
