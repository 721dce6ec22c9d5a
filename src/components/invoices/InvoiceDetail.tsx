import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchInvoiceDocument, type Invoice } from '../../api/invoices';
import DocumentLines from '../documents/DocumentLines';
import { useSharePdf } from '../documents/useSharePdf';
import EInvoiceCard from '../einvoicing/EInvoiceCard';
import { ActionMenu, Button, Footer, RowGroup, Screen, ScreenHeader, SectionHeader } from '../ui';
import BalanceCard from './BalanceCard';
import InvoiceFactsCard from './InvoiceFactsCard';
import InvoicePayments from './InvoicePayments';
import InvoiceRow from './InvoiceRow';
import InvoiceStatusBadge from './InvoiceStatusBadge';
import PaymentSheet from './PaymentSheet';
import RelatedRecords from './RelatedRecords';

type PaymentKind = 'payment' | 'refund';

type Props = { invoice: Invoice; onRefresh: () => Promise<unknown> };

function getDuePaymentKind({ balance, refundDue }: Invoice): PaymentKind | null {
  if (Big(balance).gt(0)) return 'payment';
  return Big(refundDue).gt(0) ? 'refund' : null;
}

export default function InvoiceDetail({ invoice, onRefresh }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openedPaymentKind, setOpenedPaymentKind] = useState<PaymentKind | null>(null);
  const { sharePdf, isSharing } = useSharePdf(invoice.number, () =>
    fetchInvoiceDocument(invoice.id),
  );
  const duePaymentKind = getDuePaymentKind(invoice);

  const headerActions = invoice.kind === 'invoice' && (
    <>
      <InvoiceStatusBadge invoice={invoice} />
      <ActionMenu
        title={invoice.number}
        actions={[
          {
            label: t('invoices.credit_note.issue'),
            icon: 'receipt-text-minus-outline',
            disabledReason:
              invoice.status === 'void' ? t('invoices.credit_note.fully_credited') : undefined,
            onPress: () => navigation.navigate('CreditNoteForm', { invoiceId: invoice.id }),
          },
        ]}
      />
    </>
  );

  const footer = (
    <Footer note={invoice.isShareable ? undefined : t('invoices.detail.not_cleared')}>
      <Button
        variant={duePaymentKind ? 'secondary' : 'primary'}
        icon="share-variant-outline"
        label={t('finance.share_pdf')}
        busy={isSharing}
        disabled={!invoice.isShareable}
        onPress={sharePdf}
      />
      {duePaymentKind && (
        <Button
          label={t(`invoices.${duePaymentKind}.record`)}
          onPress={() => setOpenedPaymentKind(duePaymentKind)}
        />
      )}
    </Footer>
  );

  return (
    <Screen
      scroll
      onRefresh={onRefresh}
      header={
        <ScreenHeader
          title={invoice.number}
          subtitle={t(`invoices.title.${invoice.title}`)}
          actions={headerActions}
        />
      }
      footer={footer}
    >
      <BalanceCard invoice={invoice} />
      <EInvoiceCard invoice={invoice} />
      <InvoiceFactsCard invoice={invoice} />
      <DocumentLines document={invoice} />
      <InvoicePayments payments={invoice.payments} />
      {invoice.creditNotes.length > 0 && (
        <>
          <SectionHeader title={t('invoices.filter.credit_notes')} />
          <RowGroup>
            {invoice.creditNotes.map((creditNote) => (
              <InvoiceRow key={creditNote.id} invoice={creditNote} />
            ))}
          </RowGroup>
        </>
      )}
      <RelatedRecords invoice={invoice} />
      {openedPaymentKind && (
        <PaymentSheet
          invoice={invoice}
          kind={openedPaymentKind}
          onClose={() => setOpenedPaymentKind(null)}
        />
      )}
    </Screen>
  );
}
