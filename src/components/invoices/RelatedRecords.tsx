import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Invoice } from '../../api/invoices';
import { Avatar, ListRow, RowGroup, SectionHeader } from '../ui';

type Props = { invoice: Invoice };

export default function RelatedRecords({ invoice }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clientId, event, quotation, originalInvoice } = invoice;

  if (!clientId && !event && !quotation && !originalInvoice) return null;

  return (
    <>
      <SectionHeader title={t('invoices.detail.related')} />
      <RowGroup>
        {originalInvoice && (
          <ListRow
            icon="receipt-text-outline"
            title={originalInvoice.number}
            subtitle={t('invoices.detail.original_invoice')}
            onPress={() =>
              navigation.dispatch(
                StackActions.push('InvoiceDetail', { invoiceId: originalInvoice.id }),
              )
            }
          />
        )}
        {clientId && (
          <ListRow
            leading={<Avatar name={invoice.buyerName} />}
            title={invoice.buyerName}
            subtitle={t('finance.form.client')}
            onPress={() => navigation.navigate('ContactDetail', { contactId: clientId })}
          />
        )}
        {event && (
          <ListRow
            icon="calendar-star"
            title={event.name}
            subtitle={t('finance.form.event')}
            onPress={() =>
              navigation.navigate('EventHome', { eventId: event.id, screen: 'EventFinance' })
            }
          />
        )}
        {quotation && (
          <ListRow
            icon="file-document-edit-outline"
            title={quotation.number}
            subtitle={t('quotations.detail.subtitle')}
            onPress={() => navigation.navigate('QuotationDetail', { quotationId: quotation.id })}
          />
        )}
      </RowGroup>
    </>
  );
}
