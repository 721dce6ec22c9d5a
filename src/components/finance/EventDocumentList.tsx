import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useInvoices } from '../../api/invoices';
import { useQuotations } from '../../api/quotations';
import InvoiceRow from '../invoices/InvoiceRow';
import QuotationRow from '../quotations/QuotationRow';
import { PagedList } from '../ui';

type Props = { eventId: string; header: ReactNode; onRefresh: () => Promise<unknown> };

/** The event's quotations, then its invoices and credit notes. */
export default function EventDocumentList({ eventId, header, onRefresh }: Props) {
  const { t } = useTranslation();
  const quotations = useQuotations({ eventId });
  const invoices = useInvoices({ eventId });
  const lists = [quotations, invoices];

  return (
    <PagedList
      items={[...quotations.items, ...invoices.items]}
      header={header}
      isLoading={lists.some((list) => list.isLoading)}
      isLoadingMore={lists.some((list) => list.isLoadingMore)}
      error={quotations.error ?? invoices.error}
      onRefresh={() => Promise.all([quotations.onRefresh(), invoices.onRefresh(), onRefresh()])}
      onEndReached={() => lists.forEach((list) => list.onEndReached())}
      keyExtractor={(document) => document.id}
      renderItem={(document) =>
        'kind' in document ? (
          <InvoiceRow invoice={document} />
        ) : (
          <QuotationRow quotation={document} showsEvent={false} />
        )
      }
      empty={{
        compact: true,
        icon: 'file-document-edit-outline',
        title: t('finance.event.no_documents_title'),
        message: t('finance.event.no_documents_message'),
      }}
    />
  );
}
