import { useTranslation } from 'react-i18next';

import { useInvoice } from '../../api/invoices';
import QueryScreen from '../../components/app/QueryScreen';
import InvoiceDetail from '../../components/invoices/InvoiceDetail';
import { ListSkeleton, ScreenHeader } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';

export default function InvoiceDetailScreen({ route }: RootScreenProps<'InvoiceDetail'>) {
  const { t } = useTranslation();
  const invoiceQuery = useInvoice(route.params.invoiceId);

  return (
    <QueryScreen
      query={invoiceQuery}
      header={<ScreenHeader />}
      skeleton={<ListSkeleton variant="detail" />}
      errorTitle={t('invoices.detail.error')}
    >
      {(invoice) => (
        <InvoiceDetail key={invoice.id} invoice={invoice} onRefresh={invoiceQuery.refetch} />
      )}
    </QueryScreen>
  );
}
