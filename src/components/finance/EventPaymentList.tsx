import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePayments } from '../../api/invoices';
import PaymentRow from '../invoices/PaymentRow';
import { PagedList } from '../ui';

// Prevents a line break after the hyphen of a document number.
const WORD_JOINER = '\u2060';

type Props = { eventId: string; header: ReactNode; onRefresh: () => Promise<unknown> };

export default function EventPaymentList({ eventId, header, onRefresh }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const payments = usePayments(eventId);

  return (
    <PagedList
      {...payments}
      header={header}
      onRefresh={() => Promise.all([payments.onRefresh(), onRefresh()])}
      keyExtractor={(payment) => payment.id}
      renderItem={(payment) => (
        <PaymentRow
          payment={payment}
          title={payment.buyerName}
          detail={payment.invoiceNumber.replace('-', `-${WORD_JOINER}`)}
          onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: payment.invoiceId })}
        />
      )}
      empty={{
        compact: true,
        icon: 'cash-check',
        title: t('finance.event.no_payments_title'),
        message: t('finance.event.no_payments_message'),
      }}
    />
  );
}
