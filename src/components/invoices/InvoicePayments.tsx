import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReversePayment, type Payment } from '../../api/invoices';
import ReasonSheet from '../documents/ReasonSheet';
import { useWorkspaceMoney } from '../documents/useWorkspaceMoney';
import { IconButton, RowGroup, SectionHeader, useToast } from '../ui';
import PaymentRow from './PaymentRow';

type Props = { payments: Payment[] };

export default function InvoicePayments({ payments }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { formatMoney } = useWorkspaceMoney();
  const reversal = useReversePayment();
  const [selectedPayment, setSelectedPayment] = useState<Payment | null>(null);
  const reversedIds = new Set(payments.map((payment) => payment.reversedPaymentId));

  async function reversePayment(paymentId: string, reason: string) {
    await reversal.mutateAsync({ paymentId, reason });
    showToast(t('invoices.reversal.done'));
  }

  if (payments.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('invoices.detail.payments')} />
      <RowGroup>
        {payments.map((payment) => (
          <PaymentRow
            key={payment.id}
            payment={payment}
            detail={reversedIds.has(payment.id) ? t('invoices.reversal.reversed') : payment.note}
            control={
              payment.kind !== 'reversal' &&
              !reversedIds.has(payment.id) && (
                <IconButton
                  icon="undo-variant"
                  color="textSecondary"
                  label={t('invoices.reversal.title', { amount: formatMoney(payment.amount) })}
                  onPress={() => setSelectedPayment(payment)}
                />
              )
            }
          />
        ))}
      </RowGroup>
      {selectedPayment && (
        <ReasonSheet
          title={t('invoices.reversal.title', { amount: formatMoney(selectedPayment.amount) })}
          message={t('invoices.reversal.message')}
          submitLabel={t('invoices.reversal.submit')}
          onSubmit={(reason) => reversePayment(selectedPayment.id, reason)}
          onClose={() => setSelectedPayment(null)}
        />
      )}
    </>
  );
}
