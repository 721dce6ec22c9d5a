import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTicketPayment } from '../../api/registration';
import { useFormatters } from '../../hooks/useFormatters';
import { usePermissions } from '../../hooks/usePermissions';
import { useWorkspace } from '../../hooks/useSession';
import { isolateLtr } from '../../utils/bidi';
import { AppText, Banner, Button, Card, LabelValueRow, Row, StatusBadge } from '../ui';
import TicketPaymentSheet from './TicketPaymentSheet';

type Props = { guest: { id: string; paymentDue: boolean } };

/** Renders nothing for a free ticket, or for a member who may not see amounts. */
export default function TicketPaymentCard({ guest }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { currency } = useWorkspace();
  const { canViewFinance } = usePermissions();
  const { data, error, refetch } = useTicketPayment(guest.id, canViewFinance);
  const [isRecording, setIsRecording] = useState(false);

  if (!data) {
    return error && guest.paymentDue ? (
      <Banner
        title={t('registration.payment.title')}
        message={error.message}
        action={{ label: t('common.actions.retry'), onPress: refetch }}
      />
    ) : null;
  }
  const { price, amountDue, invoice } = data;
  const isDue = Number(amountDue) > 0;
  if (!isDue && !invoice) return null;

  return (
    <Card>
      <Row spread>
        <AppText role="heading" variant="heading">
          {t('registration.payment.title')}
        </AppText>
        {isDue && <StatusBadge label={t('registration.payment.due')} tone="warning" />}
        {invoice?.status === 'paid' && (
          <StatusBadge label={t('registration.payment.paid')} tone="success" />
        )}
      </Row>
      <LabelValueRow
        label={t(isDue ? 'registration.payment.amount_due' : 'registration.payment.total')}
        value={formatMoney(isDue ? amountDue : price, currency)}
        emphasized
      />
      {isDue && (
        <Button label={t('registration.payment.record')} onPress={() => setIsRecording(true)} />
      )}
      {invoice && (
        <Button
          variant="secondary"
          icon="file-document-outline"
          label={t('registration.payment.open_invoice', { number: isolateLtr(invoice.number) })}
          onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
        />
      )}
      {isRecording && (
        <TicketPaymentSheet
          guestId={guest.id}
          amountDue={amountDue}
          hasInvoice={!!invoice && invoice.status !== 'void'}
          onClose={() => setIsRecording(false)}
        />
      )}
    </Card>
  );
}
